import { basename } from 'node:path';

import { sql } from 'kysely';

import type { Position } from '@contract/common';

import type { PbfFile } from './pbf/pbfFile';
import { createPositionIndex, type PositionIndex } from './positionIndex';
import type { Database } from '../../database/database';
import { hashContent } from '../hashContent';
import { getRecordKey, type PlaceRecord, type StoredRecord } from '../place-records/placeRecord';
import { findOtherRecords } from '../place-records/placeRecordRepository';

/**
 * Finds the places that have left OpenStreetMap. A file does not reliably state the area that it
 * covers, so absence counts only against an earlier extract that has mostly the same places.
 */
type RemovalTracker = {
  /** The `origin` of the records of this file. */
  origin: string;
  /** Call it with each batch of the file's records, before the batch is saved. */
  addRecords: (records: PlaceRecord[]) => Promise<void>;
  findRemovedRecords: () => Promise<StoredRecord[]>;
};

/** Two extracts cover one area when they share this fraction of the smaller one's places. */
const MIN_SHARED_FRACTION = 0.5;

/** A download with the same label that lacks more places than both of these is of a smaller area. */
const MAX_EDITED_FRACTION = 0.05;
const MAX_EDITED_COUNT = 5;

const SURROUNDING_RADIUS_METERS = 3000;
const QUADRANT_COUNT = 4;

/** Returns what two downloads of one extract have in common: the header's box, else the file name. */
function getLabel({ headerBox, filePath }: PbfFile): string {
  return `osm:${hashContent(headerBox ?? basename(filePath))}`;
}

function isSurrounded(center: Position, findNodesNear: PositionIndex): boolean {
  const quadrants = findNodesNear(center, SURROUNDING_RADIUS_METERS).map(
    ({ lat, lng }) => 2 * Number(lat > center.lat) + Number(lng > center.lng),
  );
  return new Set(quadrants).size === QUADRANT_COUNT;
}

export function createRemovalTracker(database: Database, file: PbfFile): RemovalTracker {
  const label = getLabel(file);
  const recordKeys = new Set<string>();
  const sharedCountByOrigin = new Map<string, number>();
  // Ways and relations may reach far beyond an extract, so only nodes show what it covers.
  const nodePositions: Position[] = [];

  async function addRecords(records: PlaceRecord[]): Promise<void> {
    for (const record of records) {
      recordKeys.add(getRecordKey(record));
      if (record.position && record.id.startsWith('osm-n')) nodePositions.push(record.position);
    }
    const { rows } = await sql<{ origin: string; count: number }>`
      select origin, count(*)::int from place_records
      where id = any(${records.map(({ id }) => id)}) and source_kind = 'osm' group by origin
    `.execute(database);
    for (const { origin, count } of rows) {
      sharedCountByOrigin.set(origin, (sharedCountByOrigin.get(origin) ?? 0) + count);
    }
  }

  async function findRemovedRecords(): Promise<StoredRecord[]> {
    const findNodesNear = createPositionIndex(nodePositions);
    const removedRecords: StoredRecord[][] = [];
    for (const [origin, sharedCount] of sharedCountByOrigin) {
      const absentRecords = await findOtherRecords(database, [origin], recordKeys);
      const earlierCount = sharedCount + absentRecords.length;
      if (sharedCount < MIN_SHARED_FRACTION * Math.min(earlierCount, recordKeys.size)) continue;
      const isSameExtract =
        origin.startsWith(label) &&
        absentRecords.length <= Math.max(MAX_EDITED_COUNT, MAX_EDITED_FRACTION * earlierCount);
      const coveredRecords = absentRecords.filter(
        ({ position }) => isSameExtract || (position && isSurrounded(position, findNodesNear)),
      );
      // A file that lacks most of the places in its own area was filtered by tag.
      if (coveredRecords.length <= Math.max(MAX_EDITED_COUNT, sharedCount))
        removedRecords.push(coveredRecords);
    }
    return removedRecords.flat();
  }

  const origin = `${label}:${hashContent(JSON.stringify(file.dataBlobs))}`;
  return { origin, addRecords, findRemovedRecords };
}
