import { join } from 'node:path';

import { connectDatabase, type Database } from '../../server/src/database/database';
import { migrateDatabase } from '../../server/src/database/migrate';
import { importEvents } from '../../server/src/importers/events/importEvents';
import { loadGazetteer } from '../../server/src/importers/gazetteer/loadGazetteer';
import { importGuides } from '../../server/src/importers/guide/importGuides';
import { importPhotos } from '../../server/src/importers/photos/importPhotos';
import { createValhallaRoutePlanner } from '../../server/src/routing/valhallaRoutePlanner';
import { addFakeRouteFallback } from '../fakes/server/fakeRoutePlanner';

const SAMPLE_CITIES = [
  { cityId: '3169070', fileStem: 'rome' },
  { cityId: '360630', fileStem: 'cairo' },
];

function getSamplePath(fileName: string): string {
  return join(__dirname, '../sample-data', fileName);
}

async function importSampleCities(database: Database, dataDirectory: string): Promise<void> {
  const routePlanner = addFakeRouteFallback(createValhallaRoutePlanner(dataDirectory));
  for (const { cityId, fileStem } of SAMPLE_CITIES) {
    await importGuides({ database, routePlanner }, [getSamplePath(`${fileStem}.yaml`)]);
    await importEvents(database, { cityId, hasTicketLinks: true }, [
      getSamplePath(`${fileStem}.ics`),
    ]);
  }
  await importPhotos({ database, dataDirectory }, [getSamplePath('photos.csv')]);
}

/** Migrates the database and loads the gazetteer and the sample cities. Repeating it is safe. */
export async function loadSampleData(databaseUrl: string, dataDirectory: string): Promise<void> {
  const database = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    await loadGazetteer(database);
    await importSampleCities(database, dataDirectory);
  } finally {
    await database.destroy();
  }
}
