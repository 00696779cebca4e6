import { formatMessage } from '@/i18n/formatMessage';
import type { OpenState, StateChange } from '@contract/openState';
import type { OpeningInterval, Schedule } from '@contract/places';

import { formatWeekday } from './dates';

/** A closing time up to this hour of the next day still reads as tonight's. */
const LATE_NIGHT_END = '06:00';

function describeClosing({ day, time, dayOffset }: StateChange): string {
  const isTonight = dayOffset === 0 || (dayOffset === 1 && time <= LATE_NIGHT_END);
  return isTonight
    ? formatMessage('hours.closesAt', { time })
    : formatMessage('hours.closesOn', { day: formatWeekday(day), time });
}

function describeOpening({ day, time, dayOffset }: StateChange): string {
  if (dayOffset === 0) return formatMessage('hours.opensAt', { time });
  if (dayOffset === 1) return formatMessage('hours.opensTomorrow', { time });
  return formatMessage('hours.opensOn', { day: formatWeekday(day), time });
}

/** Returns a phrase such as `Closes 16:30`, where the next change is known. */
export function describeNextChange(state: OpenState): string | undefined {
  if (state.status === 'open') {
    return state.nextChange ? describeClosing(state.nextChange) : formatMessage('hours.allDay');
  }
  if (state.status === 'closed' && state.nextChange) return describeOpening(state.nextChange);
  return undefined;
}

function describeInterval({ open, close }: OpeningInterval): string {
  const isAllDay = open === '00:00' && close === '24:00';
  return isAllDay
    ? formatMessage('hours.allDay')
    : formatMessage('hours.interval', { open, close });
}

/** Returns the intervals that start on `day`, one on each line. */
export function describeDayHours(schedule: Schedule, day: number): string {
  const intervals = schedule.hours?.filter((interval) => interval.day === day) ?? [];
  if (intervals.length > 0) return intervals.map(describeInterval).join('\n');
  return formatMessage(schedule.hoursUnknownDays.includes(day) ? 'hours.unknown' : 'hours.closed');
}
