import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheets = create(() => 0);

/** Counts the caller as a sheet for as long as it is mounted. */
export function useCovering(): void {
  useEffect(() => {
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, []);
}

/** Whether a sheet or another screen is in front. Scanners rest then, so that a cart cannot change while it is being paid. */
export function useIsCovered(): boolean {
  const hasSheet = useOpenSheets((count) => count > 0);
  return !useIsFocused() || hasSheet;
}
