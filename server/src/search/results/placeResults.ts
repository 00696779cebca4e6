import { sql } from 'kysely';

import type { PlaceItem } from '@contract/searchItems';

import { rankPlaces } from './placeRanking';
import type { SearchPlan } from '../searchPlan';
import type { PageRequest, SearchResult } from './searchResults';
import type { Database } from '../../database/database';
import { PREPARED } from '../../database/preparedStatements';
import { resolveSchedule } from '../../opening-hours/schedule';
import { getPlaceName, type PlaceSummaryRow } from '../../places/placePresenter';
import type { PlaceRow } from '../../places/placeTables';

type PlaceCardRow = PlaceSummaryRow &
  Pick<
    PlaceRow,
    'amenities' | 'cuisines' | 'opening_hours' | 'time_zone' | 'country_code' | 'wikidata_id'
  > & { has_story: boolean; score: number };

export async function findPlaceResults(
  database: Database,
  plan: SearchPlan,
  page: PageRequest,
): Promise<SearchResult<PlaceItem>[]> {
  // `limit 1` keeps the join a primary key lookup for each ranked row, whatever the estimates.
  const { rows } = await sql<PlaceCardRow>`
    select * from ${rankPlaces(plan, page)} ranked, lateral (
      select city_id, category, lat, lng, local_name, name_en, name_ar, amenities, cuisines,
        opening_hours, time_zone, country_code, wikidata_id, story_source is not null as has_story
      from places where places.id = ranked.id limit 1
    ) place
    order by score desc, id desc ${PREPARED}
  `.execute(database);
  const now = new Date();
  return rows.map((row) => ({
    score: row.score,
    photoSubjectIds: [row.id, row.wikidata_id],
    item: {
      kind: 'place',
      id: row.id,
      name: getPlaceName(row, plan.language),
      cityId: row.city_id,
      photo: null,
      amenities: row.amenities,
      lat: row.lat,
      lng: row.lng,
      category: row.category,
      cuisines: row.cuisines,
      hasStory: row.has_story,
      ...resolveSchedule(row, now),
    },
  }));
}
