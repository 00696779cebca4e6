import type { Language } from '@contract/common';

/** How prompts name each language. */
export const LANGUAGE_NAMES = { en: 'English', ar: 'Arabic' } as const;
export type LanguageName = (typeof LANGUAGE_NAMES)[Language];

const SCRIPT_PATTERNS = { en: /\p{Script=Latin}/u, ar: /\p{Script=Arabic}/u };

/** About a fifth of English prose, and rare in other languages of the Latin script. */
const ENGLISH_WORD_PATTERN = /^(the|and|of|to|is|it|its|for|with|that|this|from|by|you|were)$/i;
const MIN_ENGLISH_WORD_SHARE = 0.05;
const MIN_SAMPLE_WORD_COUNT = 20;

function calculateMatchShare(words: string[], pattern: RegExp): number {
  return words.filter((word) => pattern.test(word)).length / Math.max(1, words.length);
}

/** Returns whether most of `text` is in `language`. Names in another script are expected. */
export function isWrittenIn(text: string, language: Language): boolean {
  const words = text.match(/[\p{L}\p{M}]+/gu) ?? [];
  if (calculateMatchShare(words, SCRIPT_PATTERNS[language]) < 0.5) return false;
  if (language === 'ar' || words.length < MIN_SAMPLE_WORD_COUNT) return true;
  return calculateMatchShare(words, ENGLISH_WORD_PATTERN) >= MIN_ENGLISH_WORD_SHARE;
}
