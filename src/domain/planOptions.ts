import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatMessage, getLanguage } from '@/i18n/formatMessage';
import type { Position, TimeZoneFields } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import { MAX_ROUTE_METERS } from '@contract/limits';
import { formatClockMinutes } from '@contract/openState';
import type { Place } from '@contract/places';
import type { PlanRequest } from '@contract/walks';
import { convertToZonedDate } from '@contract/zonedDate';

import { formatShortDate } from './dates';

const DEFAULT_START_MINUTE = 9 * 60;

/** From this minute of the day, the default date is tomorrow. */
const LATE_START_MINUTE = 15 * 60;

/** A date and a time on the city's clock. */
export type CityTime = {
  /** Only its year, month and day have a meaning. */
  date: Date;
  /** Counted from midnight. */
  minute: number;
};

export type StartPoint =
  | { kind: 'firstStop' }
  | { kind: 'myPosition'; position: Position }
  | { kind: 'place'; position: Place };

export type PlanOptions = CityTime & { start: StartPoint; isStepFree: boolean };

export function getCityTime(instant: Date, zone: TimeZoneFields): CityTime {
  const zonedDate = convertToZonedDate(instant, zone);
  return {
    date: new Date(zonedDate.getFullYear(), zonedDate.getMonth(), zonedDate.getDate()),
    minute: zonedDate.getHours() * 60 + zonedDate.getMinutes(),
  };
}

function convertToTimestamp({ date, minute }: CityTime, zone: TimeZoneFields): number {
  const { timeZone } = convertToZonedDate(date, zone);
  const hour = Math.floor(minute / 60);
  return new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    hour,
    minute % 60,
    timeZone,
  ).getTime();
}

export function hasTimePassed(time: CityTime, cityNow: CityTime): boolean {
  const dayOffset = differenceInCalendarDays(time.date, cityNow.date);
  return dayOffset < 0 || (dayOffset === 0 && time.minute <= cityNow.minute);
}

export function createDefaultOptions(cityNow: CityTime): PlanOptions {
  return {
    date: addDays(cityNow.date, cityNow.minute < LATE_START_MINUTE ? 0 : 1),
    minute: DEFAULT_START_MINUTE,
    start: { kind: 'firstStop' },
    isStepFree: false,
  };
}

/** The server refuses a start position that is beyond walking range of every place. */
export function canStartFrom(position: Position, places: Position[]): boolean {
  return places.some((place) => calculateDistanceMeters(position, place) <= MAX_ROUTE_METERS);
}

/** Replaces a start point that a change of `places` has put out of range. */
export function resolveStartPoint(start: StartPoint, places: Position[]): StartPoint {
  return start.kind === 'firstStop' || canStartFrom(start.position, places)
    ? start
    : { kind: 'firstStop' };
}

/** `places` are in one city. A start time that has passed there means `now`. */
export function createPlanRequest(places: Place[], options: PlanOptions, now: Date): PlanRequest {
  const { start } = options;
  return {
    placeIds: places.map(({ id }) => id),
    startsAt: new Date(
      Math.max(convertToTimestamp(options, places[0]), now.getTime()),
    ).toISOString(),
    startPosition:
      start.kind === 'firstStop' ? undefined : { lat: start.position.lat, lng: start.position.lng },
    stepFree: options.isStepFree,
    lang: getLanguage(),
  };
}

export function describeStartDate({ date }: CityTime, cityNow: CityTime): string {
  const dayOffset = differenceInCalendarDays(date, cityNow.date);
  if (dayOffset > 1) return formatShortDate(date);
  return formatMessage(dayOffset === 1 ? 'plan.options.tomorrow' : 'plan.options.today');
}

export function describeStartTime(time: CityTime, cityNow: CityTime): string {
  return hasTimePassed(time, cityNow)
    ? formatMessage('plan.options.now')
    : formatClockMinutes(time.minute);
}

export function describeStartPoint(start: StartPoint): string {
  return start.kind === 'place' ? start.position.name : formatMessage(`plan.options.${start.kind}`);
}
