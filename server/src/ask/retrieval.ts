import { TZDate } from '@date-fns/tz';

import type { AskRequest } from '@contract/ask';
import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import { selectAdvice } from './cityAdvice';
import { findMatchingPlaces, MAX_DISTANCE_METERS } from './matchingPlaces';
import { ANY_PLACE, ANY_SIGHT } from './placeTopics';
import { analyzeQuestion, type QuestionAnalysis } from './questionAnalysis';
import type { PlaceFilter } from './questionIntent';
import { findRelevantEvents, findRelevantWalks } from './walksAndEvents';
import { findCityPage } from '../cities/cityRepository';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import type { EventRow } from '../events/eventTables';
import { createDistinctiveTokenTest, removeStopWords } from '../mentions/commonWords';
import { isNotablePlace } from '../mentions/nameMatch';
import { tokenizeText } from '../mentions/tokens';
import { findPlaceRows } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';
import type { WalkRow } from '../walks/walkTables';

export type CandidatePlace = {
  row: PlaceRow;
  relation: 'subject' | 'match' | 'earlierAnswer' | 'walkOrEvent';
};

/** Everything that the model may use for one answer, best first. */
export type Candidates = {
  places: CandidatePlace[];
  walks: { row: WalkRow; stops: PlaceRow[] }[];
  events: { row: EventRow; venue?: PlaceRow }[];
  advice: string[];
};

/** Returns whether the question has no recognized topic, as in "what should I do today?". */
function isOpenEnded({ intent, subjects }: QuestionAnalysis): boolean {
  const topicCount = intent.filters.length + intent.amenities.length + intent.adviceWords.size;
  const hasTopic = topicCount > 0 || intent.asksForWalks || intent.asksForEvents;
  return !hasTopic && (subjects.length === 0 || intent.asksNearby);
}

function selectFilters(analysis: QuestionAnalysis): PlaceFilter[] {
  const { intent, subjects } = analysis;
  if (intent.filters.length > 0) return intent.filters;
  if (subjects.length > 0 && !intent.asksNearby) return [];
  if (intent.amenities.some((amenity) => amenity !== 'stepFree')) {
    return [{ topics: [ANY_PLACE], prefersNearest: true }];
  }
  const asksForSights = intent.amenities.length > 0 || isOpenEnded(analysis);
  return asksForSights ? [{ topics: [ANY_SIGHT], prefersNearest: false }] : [];
}

/** Someone who plans a trip from home gets the city's best places, not the nearest to home. */
function selectOrigin(
  { intent, subjects }: QuestionAnalysis,
  { position, placeId }: AskRequest,
  city: CityRow,
): Position | undefined {
  const isInCity = position && calculateDistanceMeters(position, city) <= MAX_DISTANCE_METERS;
  const userPosition = isInCity ? position : undefined;
  const subject = intent.asksNearby || placeId ? subjects.at(0) : subjects.find(isNotablePlace);
  return intent.asksNearUser ? (userPosition ?? subject) : (subject ?? userPosition);
}

/** A place in several groups takes the relation of the first. */
function listDistinctPlaces(groups: [CandidatePlace['relation'], PlaceRow[]][]): CandidatePlace[] {
  const places = groups.flatMap(([relation, rows]) => rows.map((row) => ({ row, relation })));
  return places.filter((place) => place === places.find(({ row }) => row.id === place.row.id));
}

export async function retrieveCandidates(
  database: Database,
  city: CityRow,
  request: AskRequest,
  now: Date,
): Promise<Candidates> {
  const localNow = new TZDate(now, city.time_zone);
  const [analysis, page] = await Promise.all([
    analyzeQuestion(database, city, request, localNow.getDay()),
    findCityPage(database, city.id, request.lang),
  ]);
  const { intent } = analysis;
  const tokens = removeStopWords(tokenizeText(request.text));
  const search = { cityId: city.id, intent, origin: selectOrigin(analysis, request, city), now };
  const [matches, walkRows, eventRows] = await Promise.all([
    findMatchingPlaces(database, search, selectFilters(analysis)),
    intent.asksForWalks || isOpenEnded(analysis)
      ? findRelevantWalks(database, city.id, tokens)
      : [],
    intent.asksForEvents || isOpenEnded(analysis)
      ? findRelevantEvents(database, city.id, { tokens, localNow, dayOffsets: intent.dayOffsets })
      : [],
  ]);

  const rowsById = await findPlaceRows(database, [
    ...walkRows.flatMap((row) => row.stop_place_ids),
    ...eventRows.flatMap((row) => row.venue_place_id ?? []),
  ]);
  const walks = walkRows.map((row) => ({
    row,
    stops: row.stop_place_ids.flatMap((id) => rowsById.get(id) ?? []),
  }));
  const events = eventRows.map((row) => ({ row, venue: rowsById.get(row.venue_place_id ?? '') }));
  return {
    places: listDistinctPlaces([
      ['subject', analysis.subjects],
      ['match', matches],
      ['earlierAnswer', analysis.earlierPlaces],
      ['walkOrEvent', walks.flatMap(({ stops }) => stops.slice(0, 1))],
      ['walkOrEvent', events.flatMap(({ venue }) => venue ?? [])],
    ]),
    walks,
    events,
    advice: selectAdvice(page.sections, [
      ...tokens.filter(createDistinctiveTokenTest(city)),
      ...Array.from(intent.adviceWords, (word) => [word]),
    ]),
  };
}
