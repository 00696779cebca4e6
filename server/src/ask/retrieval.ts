import { TZDate } from '@date-fns/tz';

import type { AskRequest } from '@contract/ask';

import { selectAdvice } from './cityAdvice';
import { findDescribedPlaces } from './describedPlaces';
import { findMatchingPlaces } from './matchingPlaces';
import { analyzeQuestion } from './questionAnalysis';
import { createDescriptionQuery, isOpenEnded, selectFilters, selectOrigin } from './searchPlan';
import { findRelevantEvents, findRelevantWalks } from './walksAndEvents';
import { findCityPage } from '../cities/cityRepository';
import type { CityRow } from '../cities/cityTables';
import type { Database } from '../database/database';
import type { EventRow } from '../events/eventTables';
import { createDistinctiveTokenTest, removeStopWords } from '../mentions/commonWords';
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
  const [describedPlaces, matches, walkRows, eventRows] = await Promise.all([
    findDescribedPlaces(database, city.id, createDescriptionQuery(analysis)),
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
      ['match', describedPlaces],
      ['match', matches],
      ['earlierAnswer', analysis.earlierPlaces],
      ['walkOrEvent', walks.flatMap(({ stops }) => stops.slice(0, 1))],
      ['walkOrEvent', events.flatMap(({ venue }) => venue ?? [])],
    ]),
    walks,
    events,
    advice: selectAdvice(
      page.sections,
      tokens.filter(createDistinctiveTokenTest(city)),
      intent.adviceWords,
    ),
  };
}
