import { colorScheme } from 'nativewind';
import { createContext, useContext, useEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { usePreferences } from '@/services/preferences';
import { palette, type Colors, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

/** For what cannot take a class: SVG, icons and native controls. */
export const useColors = (): Colors => palette[useScheme()];

/** Applies the user's choice of theme, and returns the scheme that results. For the root only. */
export function useAppliedScheme(): Scheme {
  const theme = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  // In a browser, NativeWind's "system" never turns dark.
  const applied = Platform.OS === 'web' ? scheme : theme;
  useEffect(() => colorScheme.set(applied), [applied]);
  return scheme;
}
