import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { Tables } from '../../database/tables';

const BATCH_SIZE = 2000;

export async function* splitIntoBatches<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** Upserts `rows`, which all have the same columns, as one JSON parameter. */
export async function upsertRows<Row extends object>(
  database: Database,
  tableName: keyof Tables,
  keyColumns: (keyof Row & string)[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const table = sql.table(tableName);
  const columnNames = Object.keys(rows[0]);
  const columns = sql.join(columnNames.map((name) => sql.id(name)));
  await sql`
    insert into ${table} (${columns})
    select ${columns} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)})
    on conflict (${sql.join(keyColumns.map((name) => sql.id(name)))}) do update
    set (${columns}) = row(${sql.join(columnNames.map((name) => sql.id('excluded', name)))})
  `.execute(database);
}
