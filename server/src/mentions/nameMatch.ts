import { ARTICLES, type Token } from './tokens';
import { listPlaceNames } from '../places/placePresenter';
import type { PlaceRow } from '../places/placeTables';
import { MIN_NOTABLE_PROMINENCE } from '../search/scopes';
import { listSpellings } from '../text/foldText';

/** Consecutive tokens of a text that are all words of one name, in any order. */
export type NameMatch = {
  startIndex: number;
  tokens: Token[];
  /** The share of the name's words that `tokens` holds, up to 1. */
  coverage: number;
};

export type PlaceMention = NameMatch & { place: PlaceRow };

function matchAtIndex(tokens: Token[], startIndex: number, nameWords: string[]): NameMatch {
  const unmatchedWords = new Set(nameWords);
  const wordCount = unmatchedWords.size;
  let endIndex = startIndex;
  while (tokens[endIndex]?.some((form) => unmatchedWords.delete(form))) endIndex += 1;
  const matchedTokens = tokens.slice(startIndex, endIndex);
  return { startIndex, tokens: matchedTokens, coverage: matchedTokens.length / wordCount };
}

/** Returns every whole or partial occurrence of `names` in `tokens`. Callers judge the evidence. */
export function findNameMatches(tokens: Token[], names: string[]): NameMatch[] {
  return [...new Set(names)].flatMap(listSpellings).flatMap((spelling) => {
    const nameWords = spelling.split(' ').filter((word) => !ARTICLES.has(word));
    return tokens.flatMap((token, index) =>
      token.some((form) => nameWords.includes(form)) ? matchAtIndex(tokens, index, nameWords) : [],
    );
  });
}

export function findPlaceMentions(tokens: Token[], places: PlaceRow[]): PlaceMention[] {
  return places.flatMap((place) =>
    findNameMatches(tokens, listPlaceNames(place)).map((match) => ({ ...match, place })),
  );
}

export function isNotablePlace(place: Pick<PlaceRow, 'prominence'>): boolean {
  return place.prominence >= MIN_NOTABLE_PROMINENCE;
}
