import type { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { sortByRelevance } from './relevance';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import type { EventRow } from '../events/eventTables';
import type { Token } from '../mentions/tokens';
import { findUpcomingEventRows } from '../mentions/upcomingEvents';
import type { WalkRow } from '../walks/walkTables';

const MAX_WALK_COUNT = 3;
const MAX_EVENT_COUNT = 4;

function joinTitles({ title }: WalkRow | EventRow): string {
  return Object.values(title).join(' ');
}

export async function findRelevantWalks(
  database: Database,
  cityId: string,
  tokens: Token[],
): Promise<WalkRow[]> {
  const walks = await database
    .selectFrom('walks')
    .selectAll()
    .where('city_id', '=', cityId)
    .where('is_listed', '=', true)
    .orderBy('prominence', 'desc')
    .modifyEnd(PREPARED)
    .execute();
  return sortByRelevance(walks, tokens, joinTitles).slice(0, MAX_WALK_COUNT);
}

function getPeriod(localNow: TZDate, dayOffsets: number[]): { from: Date; until?: Date } {
  if (dayOffsets.length === 0) return { from: new Date(localNow) };
  const firstDay = addDays(startOfDay(localNow), Math.min(...dayOffsets));
  return {
    from: new Date(firstDay > localNow ? firstDay : localNow),
    until: new Date(addDays(startOfDay(localNow), Math.max(...dayOffsets) + 1)),
  };
}

/** Returns events on the days `dayOffsets` from `localNow`, or on any coming day if it is empty. */
export async function findRelevantEvents(
  database: Database,
  cityId: string,
  { tokens, localNow, dayOffsets }: { tokens: Token[]; localNow: TZDate; dayOffsets: number[] },
): Promise<EventRow[]> {
  const events = await findUpcomingEventRows(database, cityId, getPeriod(localNow, dayOffsets));
  return sortByRelevance(events, tokens, joinTitles).slice(0, MAX_EVENT_COUNT);
}
