import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const NOTHING_TO_RESUME = /^\/(sign-in|set-pin|unlock)?$|^\/\//;

const wanted =
  Platform.OS === 'web' && !NOTHING_TO_RESUME.test(location.pathname) ? [location.pathname + location.search] : [];

/** In a browser, goes on to the page that was being opened or reloaded when the PIN pad stepped in. */
export function useOpenedAddress(): void {
  useEffect(() => {
    const address = wanted.pop();
    if (address) router.navigate(address);
  }, []);
}
