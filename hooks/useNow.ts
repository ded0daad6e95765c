import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, refreshed every `intervalMs` and when the app state changes. */
export function useNow(intervalMs: number = 60_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    function refreshTime(): void {
      setNow(new Date());
    }
    const timer = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
