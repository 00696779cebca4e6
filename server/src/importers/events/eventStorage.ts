import { sql } from 'kysely';

import type { CalendarImport, EventChanges } from './eventRows';
import type { Database } from '../../database/database';
import type { EventRow } from '../../events/eventTables';

const CONTENT_COLUMNS: (keyof EventRow)[] = [
  'title',
  'title_terms',
  'description',
  'starts_at',
  'ends_at',
  'listed_until',
  'is_all_day',
  'time_zone',
  'venue_place_id',
  'location_text',
  'lat',
  'lng',
  'ticket_url',
];

/** Applies `batch`. Occurrences that ended by `from` stay, so that their IDs keep resolving. */
export async function saveEventChanges(
  database: Database,
  { calendar, from, summary }: CalendarImport,
  batch: EventChanges[],
): Promise<void> {
  const rows = batch.flatMap((changes) => changes.rows);
  const replacedSeriesIds = batch.flatMap((changes) => changes.replacedSeriesIds);
  const removedIds = batch.flatMap((changes) => changes.removedIds);
  const ids = rows.map((row) => row.id);
  const { numAffectedRows: removedCount } = await sql`
    delete from events
    where (series_id = any(${replacedSeriesIds}) or id = any(${removedIds}))
      and listed_until > ${from} and id <> all(${ids})
  `.execute(database);

  const columns = sql.join(CONTENT_COLUMNS.map((column) => sql.id(column)));
  const storedValues = sql.join(CONTENT_COLUMNS.map((column) => sql.id('events', column)));
  const newValues = sql.join(CONTENT_COLUMNS.map((column) => sql.id('excluded', column)));
  // xmax is 0 for a row that the statement inserted.
  const { rows: writtenRows } = await sql<{ is_added: boolean }>`
    insert into events
    select * from json_populate_recordset(null::events, ${JSON.stringify(rows)})
    on conflict (id) do update set (${columns}) = (${newValues})
    where (${storedValues}) is distinct from (${newValues})
    returning xmax = 0 as is_added
  `.execute(database);
  await sql`
    update events set calendar_id = ${calendar.id}
    where id = any(${ids}) and calendar_id is distinct from ${calendar.id}
  `.execute(database);

  const addedCount = writtenRows.filter((row) => row.is_added).length;
  summary.addedCount += addedCount;
  summary.updatedCount += writtenRows.length - addedCount;
  summary.unchangedCount += rows.length - writtenRows.length;
  summary.removedCount += Number(removedCount);
}

/** Removes the occurrences after `from` of events that have left `calendar` since its last import. */
export async function removeUnlistedSeries(
  database: Database,
  { calendar, city, from, summary }: CalendarImport,
): Promise<void> {
  const { numAffectedRows } = await sql`
    delete from events
    where city_id = ${city.id} and listed_until > ${from} and calendar_id = ${calendar.id}
      and series_id <> all(${[...calendar.eventsBySeriesId.keys()]})
  `.execute(database);
  summary.removedCount += Number(numAffectedRows);
}
