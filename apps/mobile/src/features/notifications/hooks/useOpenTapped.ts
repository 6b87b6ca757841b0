import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Tapped } from '../push/types';
import { markReadInPassing } from './useFeed';

const useTap = create<{ tapped?: Tapped }>(() => ({}));

export const rememberTap = (tapped: Tapped | undefined): void => useTap.setState({ tapped });

function followAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** For the unlocked app. A tap waits until then, because coming to the front may ask for the PIN first. */
export function useOpenTapped(): void {
  const { tapped } = useTap();
  const isInFront = useSyncExternalStore(followAppState, () => AppState.currentState === 'active');
  useEffect(() => {
    if (!tapped || !isInFront) return;
    rememberTap(undefined);
    markReadInPassing({ ids: [tapped.id] });
    router.push(tapped.href);
  }, [tapped, isInFront]);
}
