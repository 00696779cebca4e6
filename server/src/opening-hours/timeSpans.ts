import { minutesInDay } from 'date-fns/constants';
import { getTimes } from 'suncalc';

import { parseClockMinutes } from '@contract/openState';

import { convertToInstant, convertToLocalTime } from './localTime';
import type { PlaceRow } from '../places/placeTables';

const SUN_EVENTS = ['dawn', 'sunrise', 'sunset', 'dusk'] as const;

/** Minutes after `sunEvent`, or after midnight if there is none. */
type TimeOfDay = { sunEvent?: (typeof SUN_EVENTS)[number]; offsetMinutes: number };

/** `18:00+` has no `end`; it and `18:00-23:00+` are open-ended. */
export type TimeSpan = { start: TimeOfDay; end?: TimeOfDay; isOpenEnded: boolean };

/** Minutes from local midnight. `end` is exclusive, and above 1440 when it crosses midnight. */
export type MinuteRange = { start: number; end: number };

type Location = Pick<PlaceRow, 'time_zone' | 'lat' | 'lng'>;

const SUN_EVENT_SOURCE = `(?:${SUN_EVENTS.join('|')})`;
const SUN_TIME_SOURCE = String.raw`${SUN_EVENT_SOURCE}|\(${SUN_EVENT_SOURCE} ?[+-] ?\d\d:\d\d\)`;
const START_SOURCE = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d|${SUN_TIME_SOURCE}`;
const END_SOURCE = String.raw`(?:[0-3]?\d|4[0-7]):[0-5]\d|${SUN_TIME_SOURCE}`;
const SPAN_SOURCE = String.raw`(?<!\d)(${START_SOURCE})(?:-(${END_SOURCE})\+?|\+)`;
const SPAN_PATTERN = new RegExp(SPAN_SOURCE, 'g');

export const TIME_SPANS_SOURCE = `24/7|${SPAN_SOURCE}(?:, ?${SPAN_SOURCE})*`;

function parseTimeOfDay(text: string): TimeOfDay {
  const minutes = parseClockMinutes((/\d+:\d\d/.exec(text)?.[0] ?? '0:00').padStart(5, '0'));
  return {
    sunEvent: SUN_EVENTS.find((sunEvent) => text.includes(sunEvent)),
    offsetMinutes: text.includes('-') ? -minutes : minutes,
  };
}

/** Parses `text` that matches `TIME_SPANS_SOURCE`. */
export function parseTimeSpans(text: string): TimeSpan[] {
  const matches = text.replace('24/7', '00:00-24:00').matchAll(SPAN_PATTERN);
  return [...matches].map(([span, start, end]) => ({
    start: parseTimeOfDay(start),
    end: end ? parseTimeOfDay(end) : undefined,
    isOpenEnded: span.endsWith('+'),
  }));
}

export function hasSunEvent({ start, end }: TimeSpan): boolean {
  return Boolean(start.sunEvent ?? end?.sunEvent);
}

function resolveMinute(time: TimeOfDay, location: Location, epochDay: number): number | null {
  if (!time.sunEvent) return time.offsetMinutes;
  const noon = convertToInstant({ epochDay, minute: minutesInDay / 2 }, location.time_zone);
  const instant = getTimes(noon, location.lat, location.lng)[time.sunEvent];
  if (!instant) return null;
  const minute = convertToLocalTime(instant, location.time_zone).minute + time.offsetMinutes;
  return (minute + minutesInDay) % minutesInDay;
}

/** Returns null if `span` has no end, or names a sun event that does not occur on `epochDay`. */
export function resolveTimeSpan(
  span: TimeSpan,
  location: Location,
  epochDay: number,
): MinuteRange | null {
  if (!span.end) return null;
  const start = resolveMinute(span.start, location, epochDay);
  const end = resolveMinute(span.end, location, epochDay);
  if (start === null || end === null) return null;
  if (end > start) return { start, end };
  // In winter `17:00-sunset` is empty: it does not last until the next day's sunset.
  const isEmpty = span.end.sunEvent !== undefined && end >= minutesInDay / 2;
  return { start, end: isEmpty ? start : end + minutesInDay };
}
