import ru from 'dayjs/locale/ru.js';
import uz from 'dayjs/locale/uz-latn.js';
import type { Language } from '../money/index.ts';
import { calendar, type Day } from './zones.ts';

const LOCALES = { en: 'en', ru, uz };

/** Month names come from dayjs, because Intl lacks Uzbek ones on many devices. */
export const formatDay = (day: Day, language: Language, pattern: string): string =>
  calendar(day).locale(LOCALES[language]).format(pattern);
