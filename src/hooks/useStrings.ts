import { createContext, use } from 'react';

import { type AppStrings, ENGLISH_STRINGS } from '../i18n/appEnglish';
import { THAI_STRINGS } from '../i18n/appThai';
import type { Language } from '../i18n/language';

const STRINGS: Readonly<Record<Language, AppStrings>> = { en: ENGLISH_STRINGS, th: THAI_STRINGS };

export const LanguageContext = createContext<Language>('en');

export function useStrings(): AppStrings {
  return STRINGS[use(LanguageContext)];
}
