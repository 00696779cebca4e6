import { sql } from 'kysely';

import { findGazetteerArabicName } from './cityNames';
import { type GazetteerCity, readGeoNames } from './geoNames';
import type { Database } from '../../database/database';
import { indexCityNames } from '../../search/nameIndex';
import type { ProgressListener } from '../importSummary';
import { splitIntoBatches, upsertRows } from '../place-records/batches';
import { runImport } from '../place-records/runImport';

type GazetteerOptions = {
  cities?: Iterable<GazetteerCity> | AsyncIterable<GazetteerCity>;
  onProgress?: ProgressListener;
};

const PROGRESS_INTERVAL = 20_000;

/** Fills an empty `cities` table, by default from GeoNames. Returns the number of added cities. */
export function loadGazetteer(
  database: Database,
  { cities = readGeoNames(), onProgress }: GazetteerOptions = {},
): Promise<number> {
  return runImport(database, async (transaction) => {
    if (await transaction.selectFrom('cities').select('id').limit(1).executeTakeFirst()) return 0;
    let cityCount = 0;
    for await (const batch of splitIntoBatches(cities)) {
      const cityIds = batch.map(({ id }) => id);
      const rows = batch.map((city) => ({ ...city, name_ar: findGazetteerArabicName(city) }));
      await upsertRows(transaction, 'cities', ['id'], rows);
      await indexCityNames(transaction, cityIds);
      cityCount += batch.length;
      if (cityCount % PROGRESS_INTERVAL === 0)
        onProgress?.(`gazetteer: ${cityCount} cities loaded`);
    }
    await sql`analyze cities, search_city_names`.execute(transaction);
    return cityCount;
  });
}
