import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';

import { MANIFEST_COLUMNS } from './photoManifest';
import { requireCityRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';

/**
 * Returns a CSV manifest to fill in, for the `limit` most prominent places of `cityId` that have no
 * photo. The import ignores its `name` and `image_name` columns.
 */
export async function createMissingPhotoManifest(
  database: Database,
  { cityId, limit }: { cityId: string; limit: number },
): Promise<string> {
  await requireCityRow(database, cityId, '--city');
  const places = await database
    .selectFrom('places')
    .select((builder) => [
      'id',
      builder.fn.coalesce('name_en', 'local_name').as('name'),
      'image_name',
    ])
    .where('city_id', '=', cityId)
    .where('is_listed', '=', true)
    .where(
      sql<boolean>`not exists (select from photos where subject_id in (places.id, places.wikidata_id))`,
    )
    .orderBy('prominence', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  return stringify(places, {
    header: true,
    columns: [...MANIFEST_COLUMNS, 'name', 'image_name'],
    // Spreadsheets need the BOM to read UTF-8, and would evaluate a name that starts with "=".
    bom: true,
    escape_formulas: true,
  });
}
