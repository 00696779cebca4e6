import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { indexCityNames } from '../../search/nameIndex';
import { SOURCE_KINDS, type SourceKind } from '../../sourceKinds';

/** Sets or clears the Arabic name that one source gives a city. The city shows it by precedence. */
export async function saveArabicCityName(
  database: Database,
  { cityId, sourceKind, name }: { cityId: string; sourceKind: SourceKind; name?: string },
): Promise<void> {
  await database
    .deleteFrom('city_names')
    .where('city_id', '=', cityId)
    .where('source_kind', '=', sourceKind)
    .execute();
  if (name) {
    await database
      .insertInto('city_names')
      .values({ city_id: cityId, source_kind: sourceKind, name_ar: name })
      .execute();
  }
  const preferredName = database
    .selectFrom('city_names')
    .select('name_ar')
    .where('city_id', '=', cityId)
    .orderBy(sql`array_position(${SOURCE_KINDS}::text[], source_kind)`)
    .limit(1);
  await database
    .updateTable('cities')
    .set({ name_ar: preferredName })
    .where('id', '=', cityId)
    .execute();
  await indexCityNames(database, [cityId]);
}
