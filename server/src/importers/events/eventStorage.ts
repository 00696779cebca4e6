import { type RawBuilder, sql } from 'kysely';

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
  'is_cancelled',
  'time_zone',
  'venue_place_id',
  'location_text',
  'lat',
  'lng',
  'ticket_url',
];

/** Cancels the occurrences after `from` that meet `condition`. Their IDs keep resolving. */
async function cancelOccurrences(
  database: Database,
  { from, summary }: CalendarImport,
  condition: RawBuilder<boolean>,
): Promise<void> {
  const { numAffectedRows } = await sql`
    update events set is_cancelled = true, description = '{}', ticket_url = null
    where ${condition} and listed_until > ${from} and not is_cancelled
  `.execute(database);
  summary.removedCount += Number(numAffectedRows);
}

/** Deletes the series and occurrences in `privateIds`, so that no link shows their titles. */
async function deletePrivateEvents(
  database: Database,
  { summary }: CalendarImport,
  privateIds: string[],
): Promise<void> {
  const { numAffectedRows } = await sql`
    delete from events where series_id = any(${privateIds}) or id = any(${privateIds})
  `.execute(database);
  summary.removedCount += Number(numAffectedRows);
}

export async function saveEventChanges(
  database: Database,
  calendarImport: CalendarImport,
  batch: EventChanges[],
): Promise<void> {
  const { calendar, summary } = calendarImport;
  const rows = batch.flatMap((changes) => changes.rows);
  const replacedSeriesIds = batch.flatMap((changes) => changes.replacedSeriesIds);
  const cancelledIds = batch.flatMap((changes) => changes.cancelledIds);
  const privateIds = batch.flatMap((changes) => changes.privateIds);
  const ids = rows.map((row) => row.id);
  await deletePrivateEvents(database, calendarImport, privateIds);
  await cancelOccurrences(
    database,
    calendarImport,
    sql`(series_id = any(${replacedSeriesIds}) or id = any(${cancelledIds})) and id <> all(${ids})`,
  );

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
}

/** Cancels the events that have left the calendar since its last import. */
export async function cancelUnlistedSeries(
  database: Database,
  calendarImport: CalendarImport,
): Promise<void> {
  const { calendar, city } = calendarImport;
  const seriesIds = [...calendar.eventsBySeriesId.keys()];
  await cancelOccurrences(
    database,
    calendarImport,
    sql`city_id = ${city.id} and calendar_id = ${calendar.id} and series_id <> all(${seriesIds})`,
  );
}
