import type { EventRow } from './eventTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';

export function findEventRow(database: Database, id: string): Promise<EventRow | undefined> {
  return database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/** `id` is the ID of an occurrence or of its series. */
export async function findEventSeriesId(
  database: Database,
  id: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('events')
    .select('series_id')
    .where((builder) => builder('id', '=', id).or('series_id', '=', id))
    .limit(1)
    .executeTakeFirst();
  return row?.series_id;
}
