import { sql } from 'kysely';

import type { City } from '@contract/cities';
import type { Language } from '@contract/common';

import type { CityRow } from './cityTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import { createNotFoundError } from '../http/httpError';
import { SOURCE_KINDS } from '../sourceKinds';

export const CITY_SUMMARY_COLUMNS = [
  'id',
  'name',
  'name_ar',
  'country_code',
  'lat',
  'lng',
  'time_zone',
  'place_count',
] as const;

export type CitySummaryRow = Pick<CityRow, (typeof CITY_SUMMARY_COLUMNS)[number]>;

export function findCityRow(database: Database, id: string): Promise<CityRow | undefined> {
  return database.selectFrom('cities').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Throws an error that names `parameterName` if no city has `id`. */
export async function requireCityRow(
  database: Database,
  id: string,
  parameterName: string,
): Promise<CityRow> {
  const city = await findCityRow(database, id);
  if (!city) throw createNotFoundError(parameterName, id, 'city');
  return city;
}

export function findCitySummaryRows(database: Database, ids: string[]): Promise<CitySummaryRow[]> {
  return database
    .selectFrom('cities')
    .select(CITY_SUMMARY_COLUMNS)
    .where(sql<boolean>`id = any(${ids})`)
    .modifyEnd(PREPARED)
    .execute();
}

/** Returns the page of the source with the highest precedence in `language`, else in the other. */
export async function findCityPage(
  database: Database,
  cityId: string,
  language: Language,
): Promise<Pick<City, 'sections' | 'sources'>> {
  const page = await database
    .selectFrom('city_pages')
    .select(['sections', 'sources'])
    .where('city_id', '=', cityId)
    .where(sql<boolean>`sections <> '[]'`)
    .orderBy(sql`lang = ${language}`, 'desc')
    .orderBy(sql`array_position(${SOURCE_KINDS}::text[], source_kind)`)
    .limit(1)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return page ?? { sections: [], sources: [] };
}
