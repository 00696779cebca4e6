import { isDeepStrictEqual } from 'node:util';

import { splitIntoBatches } from './batches';
import { listMatchKeys } from './matchKeys';
import { getRecordKey, type PlaceRecord, type StoredRecord } from './placeRecord';
import {
  findOtherRecords,
  findRecordsByIds,
  findRecordsByMatchKeys,
  getRecordContent,
  upsertRecords,
} from './placeRecordRepository';
import { rebuildPlaces } from './rebuildPlaces';
import type { Database } from '../../database/database';
import { countSkipped, type ImportSummary } from '../importSummary';

function indexByKey<Item extends PlaceRecord>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Returns those of `values` that are not in `visited`, and adds them to it. */
function takeUnvisited(values: string[], visited: Set<string>): string[] {
  const unvisitedValues = [...new Set(values)].filter((value) => !visited.has(value));
  for (const value of unvisitedValues) visited.add(value);
  return unvisitedValues;
}

/** Returns the stored records that a chain of shared IDs or match keys connects to `records`. */
async function findConnectedRecords(
  database: Database,
  records: StoredRecord[],
): Promise<StoredRecord[]> {
  const visitedIds = new Set<string>();
  const visitedKeys = new Set<string>();
  const levels: StoredRecord[][] = [];
  let frontier = records;
  while (frontier.length > 0) {
    const ids = frontier.map(({ id }) => id);
    const keys = frontier.flatMap(({ matchKeys }) => matchKeys);
    frontier = [
      ...(await findRecordsByIds(database, takeUnvisited(ids, visitedIds))),
      ...(await findRecordsByMatchKeys(database, takeUnvisited(keys, visitedKeys))),
    ];
    levels.push(frontier);
  }
  return levels.flat();
}

/**
 * Stores `changedRecords` and decides identity anew for every record connected to them or to their
 * previous versions. The result thus depends on the stored records, not on the order of imports.
 */
async function applyChanges(
  database: Database,
  changedRecords: StoredRecord[],
  previousVersions: StoredRecord[] = [],
): Promise<void> {
  if (changedRecords.length === 0) return;
  const storedRecords = await findConnectedRecords(database, [
    ...changedRecords,
    ...previousVersions,
  ]);
  await upsertRecords(database, changedRecords);
  await rebuildPlaces(database, [...indexByKey([...storedRecords, ...changedRecords]).values()]);
}

function haveSameContent(stored: StoredRecord, record: PlaceRecord): boolean {
  // Storing a record as JSON drops its undefined fields.
  const content: unknown = JSON.parse(JSON.stringify(getRecordContent(record)));
  return isDeepStrictEqual(getRecordContent(stored), content);
}

async function saveBatch(
  database: Database,
  records: PlaceRecord[],
  summary: ImportSummary,
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const previousByKey = indexByKey(await findRecordsByIds(database, ids));
  const changedRecords: StoredRecord[] = [];
  const previousVersions: StoredRecord[] = [];
  const movedRecords: StoredRecord[] = [];
  for (const record of records) {
    const previous = previousByKey.get(getRecordKey(record));
    if (previous && !previous.isRetired && haveSameContent(previous, record)) {
      summary.unchangedCount += 1;
      if (previous.origin !== record.origin)
        movedRecords.push({ ...previous, origin: record.origin });
      continue;
    }
    summary[previous && !previous.isRetired ? 'updatedCount' : 'addedCount'] += 1;
    changedRecords.push({ ...record, isRetired: false, matchKeys: listMatchKeys(record) });
    if (previous) previousVersions.push(previous);
  }
  await upsertRecords(database, movedRecords);
  await applyChanges(database, changedRecords, previousVersions);
}

/** Upserts `records` and rebuilds their places. Call it inside `runImport`. */
export async function savePlaceRecords(
  database: Database,
  records: PlaceRecord[],
  summary: ImportSummary,
): Promise<void> {
  const recordByKey = indexByKey(records);
  const duplicateCount = records.length - recordByKey.size;
  if (duplicateCount > 0) countSkipped(summary, 'duplicate ID', duplicateCount);
  for await (const batch of splitIntoBatches(recordByKey.values())) {
    await saveBatch(database, batch, summary);
  }
}

/** Withdraws what `records` gave their places. A place that has no other source leaves search. */
export async function retirePlaceRecords(
  database: Database,
  records: StoredRecord[],
  summary: ImportSummary,
): Promise<void> {
  const retiredRecords = records.map((record) => ({ ...record, isRetired: true }));
  for await (const batch of splitIntoBatches(retiredRecords)) await applyChanges(database, batch);
  summary.removedCount += records.length;
}

/** Saves `records` as the whole content of `origins`, and retires the other records of `origins`. */
export async function replacePlaceRecords(
  database: Database,
  { origins, records }: { origins: string[]; records: PlaceRecord[] },
  summary: ImportSummary,
): Promise<void> {
  await savePlaceRecords(database, records, summary);
  const keptKeys = new Set(records.map(getRecordKey));
  await retirePlaceRecords(database, await findOtherRecords(database, origins, keptKeys), summary);
}
