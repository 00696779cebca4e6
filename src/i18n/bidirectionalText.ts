import { getLanguage } from './formatMessage';

const FIRST_STRONG_ISOLATE = '\u2068';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Matches a letter that runs against the direction of the language. */
const OPPOSITE_LETTER_PATTERNS = {
  en: /[\u0590-\u08ff]/,
  ar: /[A-Za-z\u00c0-\u052f\u0900-\u1fff\u3040-\ud7af]/,
};

/** Keeps a name in another script from reordering the sentence around it. */
export function isolateText(text: string): string {
  return OPPOSITE_LETTER_PATTERNS[getLanguage()].test(text)
    ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}

/** Keeps the groups of a phone number or a counter in order within Arabic text. */
export function isolateLeftToRight(text: string): string {
  return getLanguage() === 'ar' ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Joins the parts that are present into a line such as `Landmark · 120 m`. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}
