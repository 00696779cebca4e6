import { type Amenity, amenitySchema } from '@contract/common';

import {
  ANY_FOOD,
  ANY_SIGHT,
  ANY_WORSHIP,
  CUISINES,
  DIETS,
  FOOD_TOPICS,
  type PlaceTopic,
  SIGHT_TOPICS,
  WORSHIP_TOPICS,
} from './placeTopics';
import { ADVICE_KEYWORDS, AMENITY_KEYWORDS, KEYWORDS, WEEKDAY_KEYWORDS } from './questionKeywords';
import { hasTokenIn, type Token, tokenizeText } from '../mentions/tokens';

/** Matches the places that belong to every one of `topics`. */
export type PlaceFilter = { topics: PlaceTopic[]; prefersNearest: boolean };

export type QuestionIntent = {
  filters: PlaceFilter[];
  amenities: Amenity[];
  adviceWords: Set<string>;
  /** The days that the question names, counted from today. */
  dayOffsets: number[];
  asksNearby: boolean;
  asksNearUser: boolean;
  asksOpenNow: boolean;
  asksForWalks: boolean;
  asksForEvents: boolean;
  isAboutLater: boolean;
  refersToEarlierPlace: boolean;
};

/** Folded phrases that mean something other than their words, each with a keyword that says it. */
const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/\b((is|are) there|there (is|are)|walk (to|from))\b|هل هناك/g, ''],
  [/\b(get|have|grab|for) drink\b(?! water)/g, 'drinks'],
  [/\bto tip\b|\b(i|we) tip\b/g, 'tipping'],
  [/\b(get|getting) around\b/g, 'transport'],
  [/\b(close (to|by)|(next|closest|nearest) to|walking distance)\b/g, 'near'],
  [/\b(near|around) (me|us)\b/g, 'here'],
  [/\b(whats|what is|going|anything) on\b/g, 'events'],
  [/\b(i|we|to) park\b|\bcar park\b/g, 'parking'],
  [/(دوره|دورات) (ال)?مياه/g, 'restroom'],
];

export function replacePhrases(tokens: Token[]): Token[] {
  let text = tokens.map(([word]) => word).join(' ');
  for (const [phrase, keyword] of PHRASE_REPLACEMENTS) text = text.replace(phrase, keyword);
  return tokenizeText(text);
}

function listFilters(tokens: Token[], asksForAdvice: boolean): PlaceFilter[] {
  function findTopics(topics: PlaceTopic[]): PlaceTopic[] {
    return topics.filter((topic) => hasTokenIn(tokens, topic.keywords));
  }
  const sightTopicLists = [
    ...findTopics([...SIGHT_TOPICS, ANY_WORSHIP]).map((topic) => [topic]),
    ...findTopics(WORSHIP_TOPICS).map((topic) => [topic, ANY_WORSHIP]),
  ];
  if (sightTopicLists.length === 0 && hasTokenIn(tokens, ANY_SIGHT.keywords)) {
    sightTopicLists.push([ANY_SIGHT]);
  }

  const diets = findTopics(DIETS);
  const asksForFood = diets.length > 0 || hasTokenIn(tokens, ANY_FOOD.keywords);
  // "Italian" is a cuisine in "any good Italian?", but not in "Italian art" or "speak Italian".
  const canNameCuisine = asksForFood || (sightTopicLists.length === 0 && !asksForAdvice);
  const foodTopics = findTopics(canNameCuisine ? [...FOOD_TOPICS, ...CUISINES] : FOOD_TOPICS);
  if (foodTopics.length === 0 && asksForFood) foodTopics.push(ANY_FOOD);

  return [
    ...foodTopics.map((topic) => ({ topics: [topic, ...diets], prefersNearest: true })),
    ...sightTopicLists.map((topics) => ({ topics, prefersNearest: false })),
  ];
}

function listDayOffsets(tokens: Token[], currentWeekday: number): number[] {
  const relativeDayKeywords = [KEYWORDS.today, KEYWORDS.tomorrow];
  return [0, 1, 2, 3, 4, 5, 6].filter(
    (offset) =>
      hasTokenIn(tokens, WEEKDAY_KEYWORDS[(currentWeekday + offset) % 7]) ||
      hasTokenIn(tokens, relativeDayKeywords[offset] ?? new Set()),
  );
}

/** Reads what a question asks for. `questionTokens` must not hold the names of places. */
export function readIntent(questionTokens: Token[], currentWeekday: number): QuestionIntent {
  const tokens = replacePhrases(questionTokens);
  const amenities = amenitySchema.options.filter((amenity) =>
    hasTokenIn(tokens, AMENITY_KEYWORDS[amenity]),
  );
  const adviceWords = new Set(
    ADVICE_KEYWORDS.filter((words) => hasTokenIn(tokens, words)).flatMap((words) => [...words]),
  );
  const dayOffsets = listDayOffsets(tokens, currentWeekday);
  const isAboutLater =
    dayOffsets.some((offset) => offset > 0) || hasTokenIn(tokens, KEYWORDS.later);
  const asksNearUser = hasTokenIn(tokens, KEYWORDS.nearUser);
  return {
    filters: listFilters(tokens, adviceWords.size > 0),
    amenities,
    adviceWords,
    dayOffsets,
    asksNearby: asksNearUser || hasTokenIn(tokens, KEYWORDS.near),
    asksNearUser,
    asksOpenNow:
      hasTokenIn(tokens, KEYWORDS.now) || (!isAboutLater && hasTokenIn(tokens, KEYWORDS.open)),
    asksForWalks: hasTokenIn(tokens, KEYWORDS.walk),
    asksForEvents: hasTokenIn(tokens, KEYWORDS.event),
    isAboutLater,
    refersToEarlierPlace: hasTokenIn(tokens, KEYWORDS.reference),
  };
}
