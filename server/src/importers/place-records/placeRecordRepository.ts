import { type Selectable, sql } from 'kysely';

import { upsertRows } from './batches';
import { WIKIPEDIA_PREFIX } from './matchKeys';
import { getRecordKey, type PlaceRecord, type StoredRecord } from './placeRecord';
import type { PlaceRecordTables } from './placeRecordTables';
import type { Database } from '../../database/database';

type RecordRow = Selectable<PlaceRecordTables['place_records']>;

function convertRow({ content, origin, is_retired, match_keys }: RecordRow): StoredRecord {
  return { ...content, origin: origin ?? undefined, isRetired: is_retired, matchKeys: match_keys };
}

/** Returns the fields of `record` that describe the place. */
export function getRecordContent(
  record: PlaceRecord & Partial<StoredRecord>,
): RecordRow['content'] {
  const { origin, isRetired, matchKeys, ...content } = record;
  return content;
}

export async function upsertRecords(database: Database, records: StoredRecord[]): Promise<void> {
  const rows = records.map((record): RecordRow => ({
    id: record.id,
    source_kind: record.sourceKind,
    origin: record.origin ?? null,
    is_retired: record.isRetired,
    match_keys: record.matchKeys,
    content: getRecordContent(record),
  }));
  await upsertRows(database, 'place_records', ['id', 'source_kind'], rows);
}

/** Returns the records of every source kind that have one of `ids`. */
export async function findRecordsByIds(database: Database, ids: string[]): Promise<StoredRecord[]> {
  if (ids.length === 0) return [];
  const rows = await database
    .selectFrom('place_records')
    .selectAll()
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  return rows.map(convertRow);
}

/** Returns the records that have one of `matchKeys`, once for each such key. */
export async function findRecordsByMatchKeys(
  database: Database,
  matchKeys: string[],
): Promise<StoredRecord[]> {
  if (matchKeys.length === 0) return [];
  // One index lookup per key: the && operator takes quadratic time on a long array.
  const { rows } = await sql<RecordRow>`
    select place_records.* from unnest(${matchKeys}::text[]) match_key
    join place_records on match_keys @> array[match_key]
  `.execute(database);
  return rows.map(convertRow);
}

/** Returns the current records of `origins` whose record key is not in `keptKeys`. */
export async function findOtherRecords(
  database: Database,
  origins: string[],
  keptKeys: Set<string>,
): Promise<StoredRecord[]> {
  const rows = await database
    .selectFrom('place_records')
    .select(['id', 'source_kind as sourceKind'])
    .where(sql<boolean>`origin = any(${origins}) and not is_retired`)
    .execute();
  const otherRows = rows.filter((row) => !keptKeys.has(getRecordKey(row)));
  const otherKeys = new Set(otherRows.map(getRecordKey));
  const otherIds = otherRows.map(({ id }) => id);
  const records = await findRecordsByIds(database, otherIds);
  return records.filter((record) => otherKeys.has(getRecordKey(record)));
}

/** Returns those of `titles`, such as `en:Colosseum`, that a record outside Wikipedia refers to. */
export async function findReferencedWikipediaTitles(
  database: Database,
  titles: string[],
): Promise<Set<string>> {
  const matchKeys = titles.map((title) => WIKIPEDIA_PREFIX + title);
  const referencedTitles = new Set(
    (await findRecordsByMatchKeys(database, matchKeys))
      .filter(({ sourceKind, isRetired }) => sourceKind !== 'wikipedia' && !isRetired)
      .flatMap(({ wikipediaTitles = [] }) => wikipediaTitles),
  );
  return new Set(titles.filter((title) => referencedTitles.has(title)));
}
