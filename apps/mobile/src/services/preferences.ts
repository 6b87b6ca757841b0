import { languages, type Language } from '@crm/core/money';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: Language;
  isSetupHidden?: boolean;
}

const deviceLanguage = () => languages.find((language) => language === getLocales()[0]?.languageCode) ?? 'en';

/** They belong to the phone, not to a user. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: deviceLanguage() }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
