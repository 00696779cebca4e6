import type { EventTime } from '@contract/events';
import { getTimeZoneFields } from '@contract/zonedDate';

import type { EventRow } from './eventTables';

export function getEventTime(
  row: Pick<EventRow, 'starts_at' | 'ends_at' | 'is_all_day' | 'time_zone'>,
): EventTime {
  return {
    startsAt: row.starts_at.toISOString(),
    endsAt: row.ends_at?.toISOString() ?? null,
    isAllDay: row.is_all_day,
    ...getTimeZoneFields(row.time_zone, row.starts_at),
  };
}
