import type { AskRequest } from '@contract/ask';
import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import type { DescriptionQuery } from './describedPlaces';
import { MAX_DISTANCE_METERS } from './matchingPlaces';
import { ANY_PLACE, ANY_SIGHT } from './placeTopics';
import type { QuestionAnalysis } from './questionAnalysis';
import type { PlaceFilter } from './questionIntent';
import type { CityRow } from '../cities/cityTables';
import { isNotablePlace } from '../mentions/nameMatch';
import { splitSearchWords } from '../text/foldText';

const MAX_UNKNOWN_WORD_COUNT = 12;

/** Returns whether the question has no recognized topic, as in "what should I do today?". */
export function isOpenEnded({ intent, subjects }: QuestionAnalysis): boolean {
  const topicCount = intent.filters.length + intent.amenities.length + intent.adviceWords.size;
  const hasTopic = topicCount > 0 || intent.asksForWalks || intent.asksForEvents;
  return !hasTopic && (subjects.length === 0 || intent.asksNearby);
}

function selectKeywordFilters(analysis: QuestionAnalysis): PlaceFilter[] {
  const { intent, subjects } = analysis;
  if (intent.filters.length > 0) return intent.filters;
  if (subjects.length > 0 && !intent.asksNearby) return [];
  if (intent.amenities.some((amenity) => amenity !== 'stepFree')) {
    return [{ topics: [ANY_PLACE], prefersNearest: true }];
  }
  const asksForSights = intent.amenities.length > 0 || isOpenEnded(analysis);
  return asksForSights ? [{ topics: [ANY_SIGHT], prefersNearest: false }] : [];
}

/** An unknown word may be a rare cuisine or, in a question with no topic, part of a name. */
export function selectFilters(analysis: QuestionAnalysis): PlaceFilter[] {
  const filters = selectKeywordFilters(analysis);
  const words = analysis.unknownWords.flatMap(splitSearchWords).slice(0, MAX_UNKNOWN_WORD_COUNT);
  if (words.length === 0 || filters.length === 0) return filters;
  const terms = [...words.map((word) => `#${word}`), ...(isOpenEnded(analysis) ? words : [])];
  const topic = { terms, keywords: new Set(words) };
  const topics = isOpenEnded(analysis) ? [topic] : [topic, ...filters[0].topics];
  return [{ ...filters[0], topics }, ...filters];
}

/** Where keywords find places too, only a description that has every word ranks above those. */
export function createDescriptionQuery(analysis: QuestionAnalysis): DescriptionQuery {
  const { contentTokens: tokens, unknownWords, subjects, intent } = analysis;
  return {
    tokens,
    minTokenCount: isOpenEnded(analysis) ? Math.ceil(tokens.length / 2) : tokens.length,
    unknownWords: subjects.length > 0 || intent.asksNearby ? [] : unknownWords,
  };
}

/** Someone who plans a trip from home gets the city's best places, not the nearest to home. */
export function selectOrigin(
  { intent, subjects }: QuestionAnalysis,
  { position, placeId }: AskRequest,
  city: CityRow,
): Position | undefined {
  const isInCity = position && calculateDistanceMeters(position, city) <= MAX_DISTANCE_METERS;
  const userPosition = isInCity ? position : undefined;
  const subject = intent.asksNearby || placeId ? subjects.at(0) : subjects.find(isNotablePlace);
  return intent.asksNearUser ? (userPosition ?? subject) : (subject ?? userPosition);
}
