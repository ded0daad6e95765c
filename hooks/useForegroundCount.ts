import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts the app's returns to the foreground. As a dependency, it repeats an effect on each. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        setForegroundCount((count) => count + 1);
      }
    });
    return () => subscription.remove();
  }, []);

  return foregroundCount;
}
