import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import type { DateWithTimeZone, RRule } from 'node-ical';

import { type CalendarEvent, getInstant } from './calendarEvent';
import { SkippedRecordError } from '../skippedRecordError';

export const HORIZON_DAYS = 366;
const MAX_SERIES_OCCURRENCES = 400;
/** Counted from DTSTART: 27 years of a daily rule. */
const MAX_RULE_DATES = 10_000;

/** `timeZone` is the city's. */
export type ImportWindow = { from: Date; timeZone: string };

export type Occurrence = {
  /** The original start, which a move keeps. Empty for an event that does not recur. */
  key: string;
  event: CalendarEvent;
  startsAt: Date;
  endsAt: Date | null;
  listedUntil: Date;
  isAllDay: boolean;
};

function addLocalDays(instant: Date, dayCount: number, timeZone: string): Date {
  return new Date(startOfDay(addDays(new TZDate(instant, timeZone), dayCount)).getTime());
}

function formatDayKey(date: DateWithTimeZone, timeZone: string): string {
  return lightFormat(date.dateOnly ? date : new TZDate(date, timeZone), 'yyyyMMdd');
}

/** Returns the key of the occurrence of `event` that originally starts at `date`. */
function formatOccurrenceKey(
  event: CalendarEvent,
  date: DateWithTimeZone,
  timeZone: string,
): string {
  if (!event.start.dateOnly && !date.dateOnly) return date.toISOString().replace(/[-:]|\.\d+/g, '');
  // Exchange names an all-day occurrence by its midnight in the calendar's zone.
  return formatDayKey(date, date.tz && date.tz !== 'Etc/UTC' ? date.tz : timeZone);
}

function createOccurrence(
  event: CalendarEvent,
  date: DateWithTimeZone,
  key: string,
  timeZone: string,
): Occurrence {
  const startsAt = getInstant(date, timeZone);
  const durationMs = (event.end ?? event.start).getTime() - event.start.getTime();
  const isAllDay = date.dateOnly === true;
  let endsAt = durationMs > 0 ? new Date(startsAt.getTime() + durationMs) : null;
  if (isAllDay) {
    endsAt = addLocalDays(
      startsAt,
      Math.max(1, Math.round(durationMs / millisecondsInDay)),
      timeZone,
    );
  }
  const listedUntil = endsAt ?? addLocalDays(startsAt, 1, timeZone);
  return { key, event, startsAt, endsAt, listedUntil, isAllDay };
}

/**
 * Returns the dates of `rule` from `firstDate` to `lastDate`. It iterates from DTSTART because
 * `rule.between` cannot stop at a count.
 */
function expandRule(rule: RRule, firstDate: Date, lastDate: Date): Date[] {
  if (rule.options.freq === 'SECONDLY' || rule.options.freq === 'MINUTELY') {
    throw new SkippedRecordError('RRULE repeats more often than hourly');
  }
  const dates: Date[] = [];
  try {
    rule.all((date, index) => {
      if (index >= MAX_RULE_DATES) throw new RangeError(`index exceeds ${MAX_RULE_DATES}`);
      if (date >= firstDate && date <= lastDate) dates.push(date);
      return date <= lastDate && dates.length < MAX_SERIES_OCCURRENCES;
    });
  } catch (cause) {
    throw new SkippedRecordError(`RRULE needs more than ${MAX_RULE_DATES} iterations`, { cause });
  }
  return dates;
}

/** Returns the start dates from DTSTART, RRULE and RDATE, without those in EXDATE. */
function listStartDates(event: CalendarEvent, { from, timeZone }: ImportWindow): Date[] {
  const horizon = addLocalDays(from, HORIZON_DAYS, timeZone);
  const durationMs = Math.max(0, (event.end ?? event.start).getTime() - event.start.getTime());
  // The two-day margins cover all-day dates, which are in the zone of the process.
  const ruleDates = event.rrule
    ? expandRule(event.rrule, addDays(from.getTime() - durationMs, -2), addDays(horizon, 2))
    : [];
  const excludedDates = Object.values(event.exdate ?? {});
  const excludedKeys = new Set(
    excludedDates.map((date) => formatOccurrenceKey(event, date, timeZone)),
  );
  const hasExcludedDays = excludedDates.some((date) => date.dateOnly);
  return [
    event.start,
    ...ruleDates.filter((date) => getInstant(date, timeZone) < horizon),
    ...event.additionalDates,
  ].filter(
    (date) =>
      !excludedKeys.has(formatOccurrenceKey(event, date, timeZone)) &&
      !(hasExcludedDays && excludedKeys.has(formatDayKey(date, timeZone))),
  );
}

function sortBySequence(events: CalendarEvent[]): CalendarEvent[] {
  return events.toSorted((left, right) => (left.sequence ?? 0) - (right.sequence ?? 0));
}

/** Returns the latest revision of the events that have no RECURRENCE-ID. */
export function listBaseEvents(events: CalendarEvent[]): CalendarEvent[] {
  const revisions = sortBySequence(events.filter((event) => !event.recurrenceid));
  return revisions.filter((event) => event.sequence === revisions.at(-1)?.sequence);
}

/**
 * Returns the occurrences of `events`, which share one UID, that have not ended by `window.from`,
 * in order. An event with a RECURRENCE-ID replaces the occurrence that it names.
 */
export function listOccurrences(events: CalendarEvent[], window: ImportWindow): Occurrence[] {
  const { from, timeZone } = window;
  const baseEvents = listBaseEvents(events);
  const hasSeveralStarts = new Set(baseEvents.map(({ start }) => start.getTime())).size > 1;
  const isRecurring =
    hasSeveralStarts ||
    events.some((event) => event.rrule || event.recurrenceid || event.additionalDates.length > 0);

  const occurrenceByKey = new Map<string, Occurrence>();
  for (const event of baseEvents) {
    for (const date of listStartDates(event, window)) {
      const key = isRecurring ? formatOccurrenceKey(event, date, timeZone) : '';
      occurrenceByKey.set(key, createOccurrence(event, date, key, timeZone));
    }
  }
  for (const override of sortBySequence(events)) {
    if (!override.recurrenceid) continue;
    const key = formatOccurrenceKey(baseEvents[0] ?? override, override.recurrenceid, timeZone);
    const event = { ...baseEvents[0], ...override };
    if (baseEvents[0]?.status === 'CANCELLED') event.status = 'CANCELLED';
    occurrenceByKey.set(key, createOccurrence(event, override.start, key, timeZone));
  }
  return [...occurrenceByKey.values()]
    .filter(({ listedUntil }) => listedUntil > from)
    .sort((left, right) => left.startsAt.getTime() - right.startsAt.getTime())
    .slice(0, MAX_SERIES_OCCURRENCES);
}
