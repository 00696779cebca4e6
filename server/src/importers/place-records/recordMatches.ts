import { calculateDistanceMeters } from '@contract/distance';

import {
  listWholeNameKeys,
  MAX_NAME_MATCH_METERS,
  NAME_PREFIX,
  WIKIDATA_PREFIX,
  WIKIPEDIA_PREFIX,
} from './matchKeys';
import { comparePrecedence, getMainName, isEatery, type StoredRecord } from './placeRecord';
import { splitSearchWords } from '../../text/foldText';

/** Evidence that two records describe one place. */
export type RecordMatch = {
  first: StoredRecord;
  second: StoredRecord;
  /** The index of the shared key's prefix in `KEY_PREFIXES`. */
  rank: number;
  distanceMeters: number;
};

const ID_PREFIX = 'id:';

/** Strongest evidence first. */
const KEY_PREFIXES = [ID_PREFIX, WIKIDATA_PREFIX, WIKIPEDIA_PREFIX, NAME_PREFIX];

/** One source lists the branches of a chain separately, so its duplicates must be close. */
const MAX_DUPLICATE_METERS = { eatery: 25, sightByName: 120, sightByReference: 1000 };

/** Two sources often disagree on the position of one place. */
const MAX_CROSS_SOURCE_METERS = {
  eateryByName: 120,
  eateryByShortenedName: 25,
  sightByName: MAX_NAME_MATCH_METERS,
  eateryByReference: 500,
  sightByReference: 20_000,
};

function foldMainName(record: StoredRecord): string {
  return splitSearchWords(getMainName(record) ?? '').join('');
}

function isDuplicate({ first, second, distanceMeters }: RecordMatch, key: string): boolean {
  const isByName = key.startsWith(NAME_PREFIX);
  if (isEatery(first) !== isEatery(second)) return false;
  if (isByName && foldMainName(first) !== foldMainName(second)) return false;
  const { eatery, sightByName, sightByReference } = MAX_DUPLICATE_METERS;
  if (isEatery(first)) {
    const haveDifferentAddresses =
      first.address && second.address && first.address !== second.address;
    return distanceMeters <= eatery && !haveDifferentAddresses;
  }
  return distanceMeters <= (isByName ? sightByName : sightByReference);
}

function isCrossSourceMatch({ first, second, distanceMeters }: RecordMatch, key: string): boolean {
  const isByName = key.startsWith(NAME_PREFIX);
  const { eateryByName, eateryByShortenedName, sightByName, eateryByReference, sightByReference } =
    MAX_CROSS_SOURCE_METERS;
  const hasEatery = isEatery(first) || isEatery(second);
  if (!isByName) return distanceMeters <= (hasEatery ? eateryByReference : sightByReference);
  // A café is often named after the sight beside it.
  if (isEatery(first) !== isEatery(second)) return false;
  if (!hasEatery) return distanceMeters <= sightByName;
  const isWholeName = [first, second].every((record) => listWholeNameKeys(record).includes(key));
  return distanceMeters <= (isWholeName ? eateryByName : eateryByShortenedName);
}

function createMatch(key: string, first: StoredRecord, second: StoredRecord): RecordMatch | null {
  const rank = KEY_PREFIXES.findIndex((prefix) => key.startsWith(prefix));
  const distanceMeters =
    first.position && second.position
      ? calculateDistanceMeters(first.position, second.position)
      : 0;
  const match = { first, second, rank, distanceMeters };
  if (key.startsWith(ID_PREFIX)) return match;
  const isPlausible = first.sourceKind === second.sourceKind ? isDuplicate : isCrossSourceMatch;
  return isPlausible(match, key) ? match : null;
}

function hasRetiredRecord({ first, second }: RecordMatch): boolean {
  return first.isRetired || second.isRetired;
}

function isMixedCategory({ first, second }: RecordMatch): boolean {
  return isEatery(first) !== isEatery(second);
}

function compareMatches(left: RecordMatch, right: RecordMatch): number {
  return (
    Number(hasRetiredRecord(left)) - Number(hasRetiredRecord(right)) ||
    left.rank - right.rank ||
    Number(isMixedCategory(left)) - Number(isMixedCategory(right)) ||
    left.distanceMeters - right.distanceMeters ||
    comparePrecedence(left.first, right.first) ||
    comparePrecedence(left.second, right.second)
  );
}

/**
 * Returns the matches among `records`, best first, whatever the order of `records`. Matches with a
 * retired record come last, so that they never affect those between current records.
 */
export function listMatches(records: StoredRecord[]): RecordMatch[] {
  const recordsByKey = new Map<string, StoredRecord[]>();
  const matches: RecordMatch[] = [];
  for (const record of records.toSorted(comparePrecedence)) {
    for (const key of [ID_PREFIX + record.id, ...record.matchKeys]) {
      const earlierRecords = recordsByKey.get(key) ?? [];
      for (const earlierRecord of earlierRecords) {
        const match = createMatch(key, earlierRecord, record);
        if (match) matches.push(match);
      }
      earlierRecords.push(record);
      recordsByKey.set(key, earlierRecords);
    }
  }
  return matches.sort(compareMatches);
}
