import { TZDate, tzOffset } from '@date-fns/tz';

import type { TimeZoneFields } from './common';

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns `timeZone` with its offset at `instant`. */
export function getTimeZoneFields(timeZone: string, instant: Date): TimeZoneFields {
  return { timeZone, utcOffsetMinutes: Math.round(tzOffset(timeZone, instant)) };
}

/**
 * Returns `instant` with its getters in `zone.timeZone`. A phone whose time zone database lacks
 * that zone uses `zone.utcOffsetMinutes`.
 */
export function convertToZonedDate(instant: Date, zone: TimeZoneFields): TZDate {
  const isKnownZone = !Number.isNaN(tzOffset(zone.timeZone, instant));
  return new TZDate(instant, isKnownZone ? zone.timeZone : formatUtcOffset(zone.utcOffsetMinutes));
}
