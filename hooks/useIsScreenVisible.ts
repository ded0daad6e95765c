import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** `true` while the app lock covers the screens. */
export const IsAppLockedContext = createContext(false);

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

/** Returns whether the screen is focused, with the app unlocked and in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const isLocked = use(IsAppLockedContext);
  return isFocused && isActive && !isLocked;
}
