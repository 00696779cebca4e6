import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import type { EventRow } from '../events/eventTables';

const MAX_SERIES_COUNT = 300;

/** Returns each series' first occurrence that runs between `from` and `until`, soonest first. */
export function findUpcomingEventRows(
  database: Database,
  cityId: string,
  { from, until }: { from: Date; until?: Date },
): Promise<EventRow[]> {
  const occurrences = database
    .selectFrom('events')
    .distinctOn('series_id')
    .selectAll()
    .where('city_id', '=', cityId)
    .where('listed_until', '>', from)
    .where('is_cancelled', '=', false)
    .orderBy('series_id')
    .orderBy('starts_at');
  return database
    .selectFrom((until ? occurrences.where('starts_at', '<', until) : occurrences).as('upcoming'))
    .selectAll()
    .orderBy('starts_at')
    .limit(MAX_SERIES_COUNT)
    .modifyEnd(PREPARED)
    .execute();
}
