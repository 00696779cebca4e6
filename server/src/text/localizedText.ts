import type { Language } from '@contract/common';

import type { Localized } from '../places/placeTables';

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'ar' : 'en';
}

/** Returns the value for `language`, else the value for the other language. */
export function getLocalizedValue<Value>(
  values: Localized<Value>,
  language: Language,
): Value | undefined {
  return values[language] ?? values[getOtherLanguage(language)];
}

export function hasArabicLetter(text: string): boolean {
  return /(?=\p{L})\p{Script=Arabic}/u.test(text);
}
