import type { Language } from '@crm/core/money';
import { Segments, type Option } from '@/components/ui';
import { usePreferences } from '@/services/preferences';

// Each in its own language, so that it can be found from any of them.
const LANGUAGES: Option<Language>[] = [
  { value: 'uz', label: 'Oʻzbekcha' },
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice() {
  const chosen = usePreferences((preferences) => preferences.language);
  return <Segments options={LANGUAGES} value={chosen} onChange={(language) => usePreferences.setState({ language })} />;
}
