import { getLanguage } from '@/i18n/formatMessage';
import { formatClockMinutes } from '@contract/openState';

/** Arabic keeps Latin digits and the Gregorian calendar, to match tickets and street signs. */
const LOCALES = { en: 'en-GB', ar: 'ar-u-nu-latn-ca-gregory' };

/** Formats the calendar date that the getters of `date` give, which for a `TZDate` is in its zone. */
function formatCalendarDate(date: Date, options: Intl.DateTimeFormatOptions): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toLocaleDateString(LOCALES[getLanguage()], { ...options, timeZone: 'UTC' });
}

/** `Sat 16 Jan` */
export function formatShortDate(date: Date): string {
  return formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** `16 January 2027` */
export function formatLongDate(date: Date): string {
  return formatCalendarDate(date, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** `January 2027` */
export function formatMonth(date: Date): string {
  return formatCalendarDate(date, { month: 'long', year: 'numeric' });
}

/** `S` */
export function formatWeekdayInitial(date: Date): string {
  return formatCalendarDate(date, { weekday: 'narrow' });
}

/** `day` 0 is Sunday, as 1 January 2023 was. */
export function formatWeekday(day: number): string {
  return formatCalendarDate(new Date(2023, 0, 1 + day), { weekday: 'long' });
}

/** `19:30` */
export function formatClockTime(date: Date): string {
  return formatClockMinutes(date.getHours() * 60 + date.getMinutes());
}
