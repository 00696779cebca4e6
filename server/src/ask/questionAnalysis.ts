import type { AskRequest } from '@contract/ask';
import { MAX_QUESTION_LENGTH } from '@contract/limits';

import { createNameTokenTest, extractNamedPlaces } from './namedPlaces';
import { DIETS } from './placeTopics';
import { type QuestionIntent, readIntent } from './questionIntent';
import { AMENITY_KEYWORDS, WEEKDAY_KEYWORDS } from './questionKeywords';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { removeStopWords } from '../mentions/commonWords';
import { createWordSet, hasTokenIn, isTokenIn, type Token, tokenizeText } from '../mentions/tokens';
import { findPlaceRows } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';

const MAX_EARLIER_PLACE_COUNT = 4;

/** Words that narrow a search without saying what it is for. */
const REFINEMENT_KEYWORDS = [
  ...DIETS.map(({ keywords }) => keywords),
  ...Object.values(AMENITY_KEYWORDS),
  ...WEEKDAY_KEYWORDS,
];

/** Words with which a question that has no keyword starts a new topic: "what should I see?" */
const SIGHTSEEING_VERBS = createWordSet('see visit do ازور نزور زيارة ارى اشاهد افعل');

export type QuestionAnalysis = {
  intent: QuestionIntent;
  /** The places that the question names, carries or points at. */
  subjects: PlaceRow[];
  /** The places of the latest answer that had any. */
  earlierPlaces: PlaceRow[];
  /** Words that are neither keywords nor names, such as `currywurst`. */
  unknownWords: string[];
  /** The words of the question without names of places and stop words. */
  contentTokens: Token[];
};

/** "Any vegan ones?" and "what about tomorrow?" only refine the question before them. */
function isRefinement(tokens: Token[]): boolean {
  return (
    !hasTokenIn(tokens, SIGHTSEEING_VERBS) &&
    removeStopWords(tokens).every((token) =>
      REFINEMENT_KEYWORDS.some((words) => isTokenIn(token, words)),
    )
  );
}

async function findContextPlaces(
  database: Database,
  { placeId, history }: AskRequest,
): Promise<{ carriedPlace?: PlaceRow; earlierPlaces: PlaceRow[] }> {
  const earlierIds = history.findLast(({ placeRefs }) => placeRefs?.length)?.placeRefs ?? [];
  const rowsById = await findPlaceRows(database, placeId ? [placeId, ...earlierIds] : earlierIds);
  if (placeId && !rowsById.has(placeId)) throw createNotFoundError('placeId', placeId, 'place');
  return {
    carriedPlace: placeId ? rowsById.get(placeId) : undefined,
    earlierPlaces: earlierIds
      .flatMap((id) => rowsById.get(id) ?? [])
      .slice(0, MAX_EARLIER_PLACE_COUNT),
  };
}

/** Reads a question in the light of its conversation. */
export async function analyzeQuestion(
  database: Database,
  city: CityRow,
  request: AskRequest,
  currentWeekday: number,
): Promise<QuestionAnalysis> {
  const [{ namedPlaces, otherTokens }, { carriedPlace, earlierPlaces }] = await Promise.all([
    extractNamedPlaces(database, city, tokenizeText(request.text)),
    findContextPlaces(database, request),
  ]);
  const intent = readIntent(otherTokens, currentWeekday);
  const subjects = carriedPlace ? [...namedPlaces, carriedPlace] : namedPlaces;
  const unknownWords = otherTokens.filter(createNameTokenTest(city)).flat();
  const contentTokens = removeStopWords(otherTokens);
  const analysis = { intent, subjects, earlierPlaces, unknownWords, contentTokens };
  if (subjects.length === 0 && intent.refersToEarlierPlace) {
    return { ...analysis, subjects: earlierPlaces.slice(0, 1) };
  }

  const refinedQuestion = request.history
    .filter(({ role }) => role === 'user')
    .map(({ text }) => tokenizeText(text.slice(0, MAX_QUESTION_LENGTH)))
    .findLast((tokens) => !isRefinement(tokens));
  const isAboutSubject = subjects.length > 0 && !intent.asksNearby;
  if (!refinedQuestion || isAboutSubject || !isRefinement(otherTokens)) return analysis;

  const refined = await extractNamedPlaces(database, city, refinedQuestion);
  const combinedIntent = readIntent([...refined.otherTokens, ...otherTokens], currentWeekday);
  return {
    ...analysis,
    intent: {
      ...combinedIntent,
      asksNearUser: subjects.length === 0 && combinedIntent.asksNearUser,
      dayOffsets: intent.dayOffsets.length > 0 ? intent.dayOffsets : combinedIntent.dayOffsets,
    },
    subjects: subjects.length > 0 ? subjects : refined.namedPlaces,
  };
}
