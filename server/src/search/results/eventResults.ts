import { type RawBuilder, sql } from 'kysely';

import type { Language } from '@contract/common';
import type { EventItem } from '@contract/searchItems';

import { selectDistance } from '../geography';
import { isInArea, type SearchPlan } from '../searchPlan';
import { isAfterKey, type PageRequest, type SearchResult } from './searchResults';
import type { Database } from '../../database/database';
import { PREPARED } from '../../database/preparedStatements';
import { getEventTime } from '../../events/eventPresenter';
import type { EventRow } from '../../events/eventTables';
import { getPlaceName } from '../../places/placePresenter';
import { selectPlaceId } from '../../places/placeRepository';
import type { PlaceRow } from '../../places/placeTables';
import { getLocalizedValue } from '../../text/localizedText';
import { matchesTitle } from '../matching/titleMatches';

type Venue = Pick<
  PlaceRow,
  'id' | 'wikidata_id' | 'local_name' | 'name_en' | 'name_ar' | 'amenities'
>;

type EventCardRow = Omit<
  EventRow,
  'description' | 'listed_until' | 'is_cancelled' | 'venue_place_id' | 'ticket_url'
> & {
  score: number;
  venue: Venue | null;
};

const LOCATION = sql`point(lng, lat)`;
const FROM_VENUE = sql`from places where places.id = ${selectPlaceId('venue_place_id')}`;

/** Below the score of any distance on Earth. */
const NO_POSITION_SCORE = -1e9;

function selectScore({ distanceOrigin }: SearchPlan): RawBuilder<number> {
  if (!distanceOrigin) return sql`-date_part('epoch', starts_at)`;
  return sql`case when lat is null then ${sql.lit(NO_POSITION_SCORE)}
    else -${selectDistance(LOCATION, distanceOrigin)} end`;
}

/** An event with no position is near every position in its city. */
function isUpcomingInArea({ area, startedAt }: SearchPlan): RawBuilder<boolean> {
  const isInSameCity =
    area.kind === 'nearby' ? sql`city_id = ${area.cityId ?? null} and lat is null` : sql`false`;
  return sql`listed_until > ${startedAt} and not is_cancelled
    and (${isInArea(area, LOCATION)} or ${isInSameCity})`;
}

function createEventResult(row: EventCardRow, language: Language): SearchResult<EventItem> {
  const { venue } = row;
  return {
    score: row.score,
    photoSubjectIds: [row.id, row.series_id, ...(venue ? [venue.id, venue.wikidata_id] : [])],
    item: {
      kind: 'event',
      id: row.id,
      name: getLocalizedValue(row.title, language) ?? '',
      cityId: row.city_id,
      photo: null,
      amenities: venue?.amenities ?? [],
      lat: row.lat,
      lng: row.lng,
      venueName: venue ? getPlaceName(venue, language) : row.location_text,
      ...getEventTime(row),
    },
  };
}

/** Lists every occurrence under the event category by date, else the next one of each series. */
export async function findEventResults(
  database: Database,
  plan: SearchPlan,
  page: PageRequest,
): Promise<SearchResult<EventItem>[]> {
  const score = selectScore(plan);
  const conditions = [isAfterKey(score, page)];
  if (plan.amenities.length > 0) {
    conditions.push(sql`(select amenities ${FROM_VENUE}) @> ${plan.amenities}`);
  }
  const isCalendar =
    plan.category === 'event' && !plan.distanceOrigin && plan.area.kind !== 'viewport';
  const cardKey = sql.ref(isCalendar ? 'id' : 'series_id');
  const { rows } = await sql<EventCardRow>`
    select id, series_id, city_id, title, starts_at, ends_at, is_all_day, time_zone, location_text,
      lat, lng, ${score} as score, (
        select to_json(venue)
        from (select id, wikidata_id, local_name, name_en, name_ar, amenities ${FROM_VENUE}) venue
      ) as venue
    from (
      select distinct on (${cardKey}) * from events
      where ${isUpcomingInArea(plan)} and ${matchesTitle(plan)}
      order by ${cardKey}, starts_at, id
    ) events
    where ${sql.join(conditions, sql` and `)}
    order by score desc, id desc limit ${page.limit} ${PREPARED}
  `.execute(database);
  return rows.map((row) => createEventResult(row, plan.language));
}
