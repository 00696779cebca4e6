import { type RawBuilder, sql } from 'kysely';

import { FAMOUS_SCOPES, MIN_NOTABLE_PROMINENCE } from '../scopes';
import type { TextSearch } from '../searchPlan';
import { correctSearchText, removeTags, type SearchText } from './searchText';
import { isOneLongWord, MATCHES_TEXT, selectRelevance, selectScopes } from './textMatches';
import { CITY_SUMMARY_COLUMNS, type CitySummaryRow } from '../../cities/cityRepository';
import type { CityRow } from '../../cities/cityTables';
import type { Database } from '../../database/database';
import { PREPARED } from '../../database/preparedStatements';
import type { PlaceSummaryRow } from '../../places/placePresenter';

const MAX_CITY_COUNT = 3;
export const MAX_PLACE_COUNT = 8;

/** The number of matches that are ranked in each world scope below the famous ones. */
const MAX_CANDIDATE_COUNT = 100;

/** A shorter prefix matches only the primary names of cities. */
const MIN_ANY_CITY_PREFIX_LENGTH = 4;
const MAX_CITY_NAME_COUNT = 50;
const WHOLE_CITY_NAME_BONUS = 100;
const LAST_CHARACTER = '\u{10ffff}';

type Scopes = Pick<TextSearch, 'cityIds' | 'worldScopes'>;

export type PlaceMatch = PlaceSummaryRow & {
  city: Pick<CityRow, 'name' | 'name_ar'>;
  prominence: number;
  relevance: number;
};

export type CityMatch = CitySummaryRow &
  Pick<CityRow, 'population'> & { is_whole_name: boolean; is_primary_prefix: boolean };

export type NameMatches = {
  /** The text that matched: the given object, or a copy with corrections. */
  text: SearchText;
  cities: CityMatch[];
  places: PlaceMatch[];
};

function selectCities({ phrase, cityNameCorrections }: SearchText): RawBuilder<unknown> {
  const name = phrase.replaceAll(' ', '');
  const lastName = name + LAST_CHARACTER;
  return sql`
    select city.*, is_whole_name, is_primary_prefix from (
      select city_id, bool_or(name = ${name}) as is_whole_name,
        bool_or(is_primary_prefix) as is_primary_prefix,
        max(weight + (name = ${name})::int * ${sql.lit(WHOLE_CITY_NAME_BONUS)}) as score
      from (
        select city_id, name, weight, true as is_primary_prefix from search_city_names
        where is_primary and name between ${name} and ${lastName}
        union all (
          select city_id, name, weight, false from search_city_names
          where name between ${name}
            and ${name.length < MIN_ANY_CITY_PREFIX_LENGTH ? name : lastName}
          order by name, weight desc limit ${sql.lit(MAX_CITY_NAME_COUNT)}
        ) union all
        select city_id, name, weight, false from search_city_names
        where name = any(${cityNameCorrections})
      ) names
      group by city_id order by score desc, city_id limit ${sql.lit(MAX_CITY_COUNT)}
    ) best, lateral (
      select ${sql.raw(CITY_SUMMARY_COLUMNS.join())}, population
      from cities where id = city_id limit 1
    ) city`;
}

/**
 * Local matches are followed by the famous scopes alone. With none, each world scope is read
 * until the list is full. `materialized` keeps each scope a lookup in the text index: given a limit
 * or a join, the planner would scan the table.
 */
function selectPlaces(text: SearchText, { cityIds, worldScopes }: Scopes): RawBuilder<unknown> {
  const limit = sql.lit(MAX_PLACE_COUNT);
  const isFamousScope = sql`scope_number <= ${sql.lit(FAMOUS_SCOPES.length)}`;
  const matches = sql`
    with matches as materialized (
      select id, city_id, ${selectRelevance(text)} as relevance
      from search_places where ${MATCHES_TEXT}
    ) select * from matches`;
  return sql`
    with local_matches as (
      select id, relevance from ${selectScopes(text, cityIds)}, lateral (${matches}) matches
      order by relevance desc, id desc limit ${limit}
    )
    select * from (
      select * from local_matches union all
      select id, relevance from ${selectScopes(removeTags(text), worldScopes)}, lateral (
        select * from (
          ${matches} where city_id <> all(${cityIds})
          limit case when not ${isFamousScope} then ${sql.lit(MAX_CANDIDATE_COUNT)} end
        ) candidates
        order by relevance desc, id desc limit ${limit}
      ) matches
      where ${isFamousScope} or not exists (select from local_matches)
      limit ${limit}
    ) best, lateral (
      select city_id, category, lat, lng, local_name, name_en, name_ar, prominence,
        (select city from (select name, name_ar from cities where id = city_id) city) as city
      from places where id = best.id limit 1
    ) place`;
}

async function queryNames(
  database: Database,
  text: SearchText,
  scopes: Scopes,
): Promise<NameMatches> {
  const { rows } = await sql<Omit<NameMatches, 'text'>>`
    select
      (select coalesce(json_agg(cities), '[]') from (${selectCities(text)}) cities) as cities,
      (select coalesce(json_agg(places), '[]') from (${selectPlaces(text, scopes)}) places) as places
    ${PREPARED}
  `.execute(database);
  return { text, ...rows[0] };
}

/** A long word may be a misspelt sight even where a minor place has that very spelling. */
function mayHaveTypo({ text, cities, places }: NameMatches): boolean {
  const namedCities = cities.filter((city) => city.is_whole_name || city.is_primary_prefix);
  if (namedCities.some((city) => city.place_count > 0)) return false;
  if (places.length === 0) return true;
  if (places.length === MAX_PLACE_COUNT) return false;
  return isOneLongWord(text) && places.every((place) => place.prominence < MIN_NOTABLE_PROMINENCE);
}

/** Returns the best few cities and places for `text`, with typos corrected if that finds better. */
export async function findNameMatches(
  database: Database,
  text: SearchText,
  scopes: Scopes,
): Promise<NameMatches> {
  const typed = await queryNames(database, text, scopes);
  const correctedText = mayHaveTypo(typed) && (await correctSearchText(database, text));
  if (!correctedText) return typed;
  const corrected = await queryNames(database, correctedText, scopes);
  if (typed.places.length === 0) return corrected;
  return corrected.places[0]?.relevance > typed.places[0].relevance ? corrected : typed;
}
