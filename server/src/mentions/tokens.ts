import { foldText } from '../text/foldText';

/** The folded forms that one written word may stand for. The first is the word as written. */
export type Token = string[];

/** Words that spellings of one name add or drop freely. */
export const ARTICLES = createWordSet(
  'the a an of and al el la le les il lo di de del della dei der die das des du von',
);

/** Arabic joins "and", "with", "to" and the article to the following word. */
const PREFIX_PATTERNS = [/^[وف](?=...)/, /^[وف]?(بال|لل|ال)(?=..)/, /^[وف]?[بل](?=...)/];

/** English plurals and possessives, and Arabic accusative and feminine adjective endings. */
const SUFFIX_PATTERN = /(?<=...)((?<=ch|sh|s)es|s|ا|(?<=ي)ه)$/;

function splitFoldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}\p{Mc}]+/gu) ?? [];
}

export function createWordSet(words: string): Set<string> {
  return new Set(splitFoldedWords(words));
}

/** Splits running English or Arabic text into tokens, without `ARTICLES`. */
export function tokenizeText(text: string): Token[] {
  return splitFoldedWords(text)
    .filter((word) => !ARTICLES.has(word))
    .map((word) => {
      const stems = [word, ...PREFIX_PATTERNS.map((pattern) => word.replace(pattern, ''))];
      return [...new Set(stems.flatMap((stem) => [stem, stem.replace(SUFFIX_PATTERN, '')]))];
    });
}

export function isTokenIn(token: Token, words: Set<string>): boolean {
  return token.some((form) => words.has(form));
}

export function hasTokenIn(tokens: Token[], words: Set<string>): boolean {
  return tokens.some((token) => isTokenIn(token, words));
}

export function countTokensIn(tokens: Token[], words: Set<string>): number {
  return tokens.filter((token) => isTokenIn(token, words)).length;
}
