import { isDeepStrictEqual } from 'node:util';

import { findTag } from './placeTags';
import type { Database } from '../../database/database';
import { splitSearchWords } from '../../text/foldText';
import { findCorrections } from '../typoCorrection';

const MAX_TERM_COUNT = 8;
/** After a query finds nothing, any of its words of this length may be unfinished. */
const MIN_INNER_PREFIX_LENGTH = 4;
const STOP_WORDS = new Set(splitSearchWords('the of in and at near me el al في'));

/** One word of a query. A result matches every term, each in any of the ways listed here. */
export type SearchTerm = {
  word: string;
  isPrefix: boolean;
  tags: string[];
  corrections: string[];
};

export type SearchText = {
  /** All search words of the query, joined by spaces. */
  phrase: string;
  terms: SearchTerm[];
  /** Corrections of `phrase` without its spaces, which is the form of an indexed city name. */
  cityNameCorrections: string[];
};

/** The last of `words` may be unfinished, so it is a prefix at any length. */
export function createSearchText(words: string[]): SearchText {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  const termWords = contentWords.length > 0 ? contentWords : words;
  return {
    phrase: words.join(' '),
    terms: termWords.slice(0, MAX_TERM_COUNT).map((word) => ({
      word,
      isPrefix: word === words.at(-1),
      tags: [...new Set([word, findTag(word) ?? word])],
      corrections: [],
    })),
    cityNameCorrections: [],
  };
}

/** True for a query such as `italian restaurant`, which asks for a kind of place, not a name. */
export function isTagQuery({ terms }: SearchText): boolean {
  return terms.every(({ word }) => findTag(word));
}

export function removeTags(text: SearchText): SearchText {
  return { ...text, terms: text.terms.map((term) => ({ ...term, tags: [] })) };
}

/** Returns a copy of `text` that tolerates typos, or undefined if that would match no more. */
export async function correctSearchText(
  database: Database,
  text: SearchText,
): Promise<SearchText | undefined> {
  if (isTagQuery(text)) return undefined;
  const words = text.terms.map(({ word }) => word).filter((word) => !findTag(word));
  const cityName = text.phrase.replaceAll(' ', '');
  const correctionsByWord = await findCorrections(database, [...new Set([...words, cityName])]);
  const correctedText = {
    phrase: text.phrase,
    terms: text.terms.map((term) => ({
      ...term,
      isPrefix: term.isPrefix || term.word.length >= MIN_INNER_PREFIX_LENGTH,
      corrections: correctionsByWord.get(term.word) ?? [],
    })),
    cityNameCorrections: correctionsByWord.get(cityName) ?? [],
  };
  return isDeepStrictEqual(correctedText, text) ? undefined : correctedText;
}
