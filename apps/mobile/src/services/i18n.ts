import { errorCatalog, Refusal } from '@crm/core/contract';
import { formatMoney, languages, type Language } from '@crm/core/money';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { errorTexts, texts } from '@/locales';
import { usePreferences } from './preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof texts]: Record<keyof (typeof texts)[Area], string> } };
  }
}

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

const resourcesIn = (column: number) => ({
  translation: mapValues<Record<string, readonly string[]>, object>(texts, (area) =>
    mapValues(area, (row) => row[column]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  resources: Object.fromEntries(languages.map((language, column) => [language, resourcesIn(column)])),
  initAsync: false,
  // React renders text as text.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('money', (amount: string, language) => formatMoney(amount, language as Language));
usePreferences.subscribe(({ language }) => void i18n.changeLanguage(language));

/** What to tell the user about an error. A refusal's English is its own message. */
export function errorText(error: unknown): string {
  if (!(error instanceof Refusal))
    return i18n.t('common.unexpected', { detail: error instanceof Error ? error.message : '' });
  if (error.code === 'offline') return i18n.t('common.noConnection');
  const { language } = usePreferences.getState();
  const template =
    language === 'en'
      ? error.params && errorCatalog.get(error.code)?.message
      : errorTexts[error.code]?.[language === 'ru' ? 0 : 1];
  return template ? i18n.services.interpolator.interpolate(template, error.params ?? {}, language, {}) : error.message;
}
