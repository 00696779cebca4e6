import { sql } from 'kysely';

import type { CityRow } from '../../cities/cityTables';
import type { Database } from '../../database/database';
import { indexCityNames } from '../../search/nameIndex';
import { SOURCE_KINDS, type SourceKind } from '../../sourceKinds';

/** A smaller town's only name in Arabic script is often Persian or Urdu. */
const MIN_NAMED_POPULATION = 100_000;

/** Without the alef maksura, which is also how Uyghur writes a vowel. */
const ARABIC_ALPHABET_PATTERN = /^[ء-غف-وي ]+$/;

/** GeoNames gives alternate names no language, so a city with several candidates gets none. */
export function findGazetteerArabicName(
  city: Pick<CityRow, 'alternate_names' | 'population'>,
): string | null {
  if (city.population < MIN_NAMED_POPULATION) return null;
  const names = city.alternate_names.filter((name) => ARABIC_ALPHABET_PATTERN.test(name));
  return names.length === 1 ? names[0] : null;
}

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
  const city = await database
    .selectFrom('cities')
    .select(['alternate_names', 'population'])
    .where('id', '=', cityId)
    .executeTakeFirstOrThrow();
  const preferredName = database
    .selectFrom('city_names')
    .select('name_ar')
    .where('city_id', '=', cityId)
    .orderBy(sql`array_position(${SOURCE_KINDS}::text[], source_kind)`)
    .limit(1);
  await database
    .updateTable('cities')
    .set({ name_ar: sql`coalesce(${preferredName}, ${findGazetteerArabicName(city)})` })
    .where('id', '=', cityId)
    .execute();
  await indexCityNames(database, [cityId]);
}
