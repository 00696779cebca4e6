import { formatMessage } from '@/i18n/formatMessage';

import type { Units } from './preferences';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

function roundToTen(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

/** One decimal below 10, none from there. */
function roundLargeUnit(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

export function formatDistance(meters: number, units: Units): string {
  if (units === 'mi') {
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1
      ? formatMessage('common.units.feet', { value: roundToTen(meters / METERS_PER_FOOT) })
      : formatMessage('common.units.miles', { value: roundLargeUnit(miles) });
  }
  return roundToTen(meters) < 1000
    ? formatMessage('common.units.meters', { value: roundToTen(meters) })
    : formatMessage('common.units.kilometers', { value: roundLargeUnit(meters / 1000) });
}

/** Rounds `totalMinutes` to a whole number, and to at least 1. */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.max(1, Math.round(totalMinutes));
  const hours = formatMessage('common.units.hours', { count: Math.floor(roundedMinutes / 60) });
  const minutes = formatMessage('common.units.minutes', { count: roundedMinutes % 60 });
  if (roundedMinutes < 60) return minutes;
  if (roundedMinutes % 60 === 0) return hours;
  return formatMessage('common.units.hoursAndMinutes', { hours, minutes });
}
