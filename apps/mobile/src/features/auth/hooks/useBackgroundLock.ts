import { useEffect } from 'react';
import { AppState } from 'react-native';
import { lock } from '../actions';

const LOCK_AFTER_MS = 5 * 60_000;

export function useBackgroundLock(): void {
  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      const awayMs = Date.now() - leftAt;
      leftAt = undefined;
      // Setting the clock back must not keep the app open.
      if (awayMs >= LOCK_AFTER_MS || awayMs < 0) lock();
    });
    return () => subscription.remove();
  }, []);
}
