/** Letters that Unicode decomposition leaves alone, with the spelling that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ج',
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;
/** Accents, Arabic vowel signs, direction marks and the Arabic tatweel. */
const IGNORED_CHARACTERS = /[\p{Mn}\p{Cf}\u0640]/gu;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_ARTICLE = /^(ال)+(?=.)/;
const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{Mc}]{0,59}/gu;

/** Returns `text` without differences of case, accents, apostrophes, spacing and Arabic spelling. */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the folded words of `text`, without the Arabic article, at most 60 characters each. */
export function splitSearchWords(text: string): string[] {
  return (foldText(text).match(WORDS) ?? []).map((word) => word.replace(ARABIC_ARTICLE, ''));
}

/**
 * Returns the distinct ways to type `name`, each as its search words joined by spaces:
 * `Sant'Angelo` gives `santangelo` and `sant angelo`, and `St Peter` also gives `saint peter`.
 */
export function listSpellings(name: string): string[] {
  const variants = new Set([
    name,
    name.replace(APOSTROPHES, ' '),
    name.replaceAll('-', ''),
    name.replace(/\bSt\b/, 'Saint'),
    name.replace(/\bSaint\b/, 'St'),
  ]);
  const spellings = [...variants].map((variant) => splitSearchWords(variant).join(' '));
  return [...new Set(spellings)].filter(Boolean);
}
