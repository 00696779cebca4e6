import type { Position } from '@contract/common';
import { convertToRadians, EARTH_RADIUS_METERS } from '@contract/distance';

import { ROME } from './placeFixtures';
import type { Database } from '../../../server/src/database/database';
import {
  createImportSummary,
  type ImportSummary,
} from '../../../server/src/importers/importSummary';
import { listMatchKeys } from '../../../server/src/importers/place-records/matchKeys';
import type {
  PlaceRecord,
  StoredRecord,
} from '../../../server/src/importers/place-records/placeRecord';
import { runImport } from '../../../server/src/importers/place-records/runImport';
import { replacePlaceRecords } from '../../../server/src/importers/place-records/savePlaceRecords';
import type { SourceKind } from '../../../server/src/sourceKinds';

/** Returns the position at the given offset from the center of Rome. */
export function offsetFromRome(northMeters: number, eastMeters = 0): Position {
  const metersPerDegree = convertToRadians(EARTH_RADIUS_METERS);
  return {
    lat: ROME.lat + northMeters / metersPerDegree,
    lng: ROME.lng + eastMeters / metersPerDegree / Math.cos(convertToRadians(ROME.lat)),
  };
}

/** Returns a record, by default of a landmark named Old Tower in the center of Rome. */
export function createRecord(
  sourceKind: SourceKind,
  id: string,
  overrides: Partial<StoredRecord> = {},
): StoredRecord {
  const record: PlaceRecord = {
    sourceKind,
    id,
    origin: sourceKind,
    source: { name: sourceKind, url: null, licence: null, isModelWritten: false },
    position: offsetFromRome(0),
    category: 'landmark',
    names: { en: 'Old Tower' },
    ...overrides,
  };
  return { isRetired: false, ...record, matchKeys: listMatchKeys(record) };
}

/** Saves `records` in an import of their own, and retires the other records of `origins`. */
export function importRecords(
  database: Database,
  records: PlaceRecord[],
  origins: string[] = [],
): Promise<ImportSummary> {
  return runImport(database, async (transaction) => {
    const summary = createImportSummary();
    await replacePlaceRecords(transaction, { origins, records }, summary);
    return summary;
  });
}

export async function listSearchableIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('search_places').select('id').orderBy('id').execute();
  return rows.map(({ id }) => id);
}
