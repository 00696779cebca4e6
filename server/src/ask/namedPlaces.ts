import { ANY_FOOD } from './placeTopics';
import { ALL_KEYWORDS } from './questionKeywords';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import { createDistinctiveTokenTest, removeStopWords } from '../mentions/commonWords';
import { findPlaceMentions, isNotablePlace, type PlaceMention } from '../mentions/nameMatch';
import { hasTokenIn, isTokenIn, type Token } from '../mentions/tokens';
import type { PlaceRow } from '../places/placeTables';
import { findPlaceRowsByWords } from '../search/placeLookup';
import { findCorrections } from '../search/typoCorrection';
import { splitSearchWords } from '../text/foldText';

const MAX_NAMED_PLACE_COUNT = 3;
const LOOKUP_LIMIT = 15;

/** A shorter word is more often an ordinary word than a misspelt name. */
const MIN_CORRECTED_WORD_LENGTH = 7;

type TokenTest = (token: Token) => boolean;

/** Returns a test for whether a token may be part of a name: not a common word, nor a keyword. */
export function createNameTokenTest(city: CityRow): TokenTest {
  const isDistinctive = createDistinctiveTokenTest(city);
  return (token) => isDistinctive(token) && !isTokenIn(token, ALL_KEYWORDS);
}

async function addCorrections(
  database: Database,
  tokens: Token[],
  isNameToken: TokenTest,
): Promise<Token[]> {
  const words = tokens.map((token) => {
    const [word = ''] = splitSearchWords(token[0]);
    return isNameToken(token) && word.length >= MIN_CORRECTED_WORD_LENGTH ? word : '';
  });
  const corrections = await findCorrections(database, words);
  return tokens.map((token, index) => [...token, ...(corrections.get(words[index]) ?? [])]);
}

/**
 * An ordinary place needs its whole name. A notable one may be shortened ("Trevi", "TV tower"), or
 * consist of keywords alone ("Egyptian Museum").
 */
function isConvincingMention(mention: PlaceMention, isNameToken: TokenTest): boolean {
  const { place, tokens, coverage } = mention;
  if (tokens.some(isNameToken)) return coverage >= (isNotablePlace(place) ? 0.5 : 1);
  if (!isNotablePlace(place)) return false;
  if (coverage === 1) return tokens.length > 1;
  return coverage > 0.5 && removeStopWords(tokens).length > 1 && !hasTokenIn(tokens, ALL_KEYWORDS);
}

/** "Roman food" is not short for the Roman Forum. */
function isFoodAdjective(
  { startIndex, tokens, coverage }: PlaceMention,
  allTokens: Token[],
): boolean {
  return coverage < 1 && isTokenIn(allTokens[startIndex + tokens.length] ?? [], ANY_FOOD.keywords);
}

function hasTokenIndex({ startIndex, tokens }: PlaceMention, index: number): boolean {
  return index >= startIndex && index < startIndex + tokens.length;
}

/** Of mentions that share words, keeps the longest, and then the most prominent. */
function selectBestMentions(mentions: PlaceMention[]): PlaceMention[] {
  const rankedMentions = mentions.toSorted(
    (first, second) =>
      second.tokens.length - first.tokens.length ||
      second.place.prominence - first.place.prominence,
  );
  const selectedMentions: PlaceMention[] = [];
  for (const mention of rankedMentions) {
    const isRedundant = selectedMentions.some(
      (other) =>
        other.place.id === mention.place.id ||
        hasTokenIndex(other, mention.startIndex) ||
        hasTokenIndex(mention, other.startIndex),
    );
    if (!isRedundant) selectedMentions.push(mention);
  }
  return selectedMentions.slice(0, MAX_NAMED_PLACE_COUNT);
}

/** Splits a question into the places of `city` that it names, best first, and its other tokens. */
export async function extractNamedPlaces(
  database: Database,
  city: CityRow,
  questionTokens: Token[],
): Promise<{ namedPlaces: PlaceRow[]; otherTokens: Token[] }> {
  const isNameToken = createNameTokenTest(city);
  const tokens = await addCorrections(database, questionTokens, isNameToken);
  const places = await findPlaceRowsByWords(database, {
    cityId: city.id,
    words: removeStopWords(tokens).flat(),
    limit: LOOKUP_LIMIT,
  });
  // Some eatery's name is one letter from most words, so only notable places match a correction.
  const allMentions = places.flatMap((place) =>
    findPlaceMentions(isNotablePlace(place) ? tokens : questionTokens, [place]),
  );
  const mentions = selectBestMentions(
    allMentions.filter(
      (mention) => isConvincingMention(mention, isNameToken) && !isFoodAdjective(mention, tokens),
    ),
  );
  return {
    namedPlaces: mentions.map(({ place }) => place),
    otherTokens: questionTokens.filter(
      (_, index) => !mentions.some((mention) => hasTokenIndex(mention, index)),
    ),
  };
}
