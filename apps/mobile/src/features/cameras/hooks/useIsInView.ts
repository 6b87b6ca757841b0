import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(changed: () => void) {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

/** Video costs mobile data, so it runs only while its screen is on top and the app is in front. */
export function useIsInView(): boolean {
  const isInFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
