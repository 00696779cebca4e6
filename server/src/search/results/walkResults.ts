import { type RawBuilder, sql } from 'kysely';

import type { Amenity } from '@contract/common';
import type { WalkItem } from '@contract/searchItems';

import { selectDistance } from '../geography';
import { isInArea, type SearchPlan } from '../searchPlan';
import { isAfterKey, type PageRequest, type SearchResult } from './searchResults';
import type { Database } from '../../database/database';
import { PREPARED } from '../../database/preparedStatements';
import { selectPlaceId } from '../../places/placeRepository';
import { getLocalizedValue } from '../../text/localizedText';
import type { WalkRow } from '../../walks/walkTables';
import { matchesTitle } from '../matching/titleMatches';

type WalkCardRow = Pick<
  WalkRow,
  'id' | 'city_id' | 'title' | 'lat' | 'lng' | 'total_meters' | 'total_minutes'
> & {
  score: number;
  stop_count: number;
  amenities: Amenity[];
  photo_subject_ids: (string | null)[];
};

const LOCATION = sql`point(lng, lat)`;

const STOPS = sql`unnest(stop_place_ids) with ordinality stops (stop_id, stop_number)
  join places on places.id = ${selectPlaceId('stop_id')}`;

/** The amenities of every stop. Step-free also needs step-free legs. */
const AMENITIES = sql`array(
  select amenity from ${STOPS}, unnest(places.amenities) amenity
  where amenity <> 'stepFree' or has_step_free_legs
  group by amenity having count(*) = cardinality(stop_place_ids) order by amenity
)`;

function selectScore({ area, distanceOrigin }: SearchPlan): RawBuilder<number> {
  const origin = area.kind === 'nearby' ? area.position : distanceOrigin;
  return origin ? sql`-${selectDistance(LOCATION, origin)}` : sql`prominence`;
}

export async function findWalkResults(
  database: Database,
  plan: SearchPlan,
  page: PageRequest,
): Promise<SearchResult<WalkItem>[]> {
  const score = selectScore(plan);
  const conditions = [
    sql`is_listed`,
    isInArea(plan.area, LOCATION),
    matchesTitle(plan),
    isAfterKey(score, page),
  ];
  if (plan.amenities.length > 0) conditions.push(sql`${AMENITIES} @> ${plan.amenities}`);
  const { rows } = await sql<WalkCardRow>`
    select id, city_id, title, lat, lng, total_meters, total_minutes, ${score} as score,
      cardinality(stop_place_ids) as stop_count, ${AMENITIES} as amenities,
      array(
        select unnest(array[places.id, wikidata_id]) from ${STOPS} order by stop_number
      ) as photo_subject_ids
    from walks where ${sql.join(conditions, sql` and `)}
    order by score desc, id desc limit ${page.limit} ${PREPARED}
  `.execute(database);
  return rows.map((row) => ({
    score: row.score,
    photoSubjectIds: row.photo_subject_ids,
    item: {
      kind: 'walk',
      id: row.id,
      name: getLocalizedValue(row.title, plan.language) ?? '',
      cityId: row.city_id,
      photo: null,
      amenities: row.amenities,
      lat: row.lat,
      lng: row.lng,
      stopCount: row.stop_count,
      totalMeters: row.total_meters,
      totalMinutes: row.total_minutes,
    },
  }));
}
