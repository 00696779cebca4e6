import { TZDate } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type DateWithTimeZone, sync as ical, type VEvent } from 'node-ical';

import { SkippedRecordError } from '../skippedRecordError';

/** A VEVENT with its RDATE values, which node-ical leaves as text. */
export type CalendarEvent = VEvent & { additionalDates: DateWithTimeZone[] };

/** Captures the name, the parameters and the comma-separated values of a date property. */
const DATE_LINE_PATTERN = /^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID)(;.*)?:([^:\n]+)$/gm;
const DATE_VALUE_PATTERN = /^\d{8}(T\d{6}Z?)?$/;
/** node-ical ignores these forms, which would give wrong dates. */
const UNSUPPORTED_RECURRENCE_PATTERN = /^EXRULE[:;]|^RECURRENCE-ID.*;RANGE=|^RRULE[^]*^RRULE/m;

const resolvedZoneByTzid = new Map<string, string | undefined>();

function parseComponent(properties: string): VEvent {
  const components = ical.parseICS(`BEGIN:VEVENT\n${properties}\nEND:VEVENT`);
  return Object.values(components)[0] as VEvent;
}

function isKnownTimeZone(timeZone: string | undefined): boolean {
  try {
    return timeZone !== undefined && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Returns the IANA zone of an IANA name, a Windows name or a path that ends in an IANA name. */
function resolveTzid(tzid: string): string | undefined {
  // node-ical answers Outlook's unnamed zones with the zone of the process, and BST with Dhaka.
  if (/^(tzone:|Customized Time Zone|\(no TZ|[A-Z]ST$)/.test(tzid)) return undefined;
  if (!resolvedZoneByTzid.has(tzid)) {
    const { start } = parseComponent(`DTSTART;TZID="${tzid}":20000101T120000`);
    const pathSuffix = tzid.split('/').slice(-2).join('/');
    resolvedZoneByTzid.set(tzid, [start.tz, pathSuffix].find(isKnownTimeZone));
  }
  return resolvedZoneByTzid.get(tzid);
}

/**
 * Gives each date its own line and each local time an IANA zone. node-ical would read a floating
 * time, or one in an unknown zone, in the zone of the process.
 */
function normalizeDateLines(properties: string, defaultTimeZone: string): string {
  return properties.replace(
    DATE_LINE_PATTERN,
    (_line, name: string, parameters = '', list: string) => {
      const tzid = /TZID="?([^";]+)/.exec(parameters)?.[1];
      const timeZone = (tzid && resolveTzid(tzid)) || defaultTimeZone;
      // A PERIOD value is `start/end`.
      const values = list.split(',').map((value) => value.split('/')[0].trim());
      if (!values.every((value) => DATE_VALUE_PATTERN.test(value) && isValid(parseISO(value)))) {
        throw new SkippedRecordError(`${name} is not an iCalendar date`);
      }
      return values
        .map((value) => `${name}${/T\d{6}$/.test(value) ? `;TZID=${timeZone}` : ''}:${value}`)
        .join('\n');
    },
  );
}

/**
 * Exports end an all-day rule at a local day boundary written in UTC, of which node-ical keeps the
 * UTC date. A UTC day boundary already names the intended date.
 */
function normalizeAllDayUntil(properties: string, timeZone: string): string {
  if (!/^DTSTART:\d{8}$/m.test(properties)) return properties;
  return properties.replace(/(?<=[:;]UNTIL=)\d{8}T(?!000000|235959)\d{6}Z/, (until) =>
    lightFormat(new TZDate(parseISO(until), timeZone), 'yyyyMMdd'),
  );
}

/** Without BYMONTHDAY, node-ical moves a monthly rule on the 31st to the 28th after February. */
function addImpliedMonthDay(properties: string): string {
  const [, month, day] = /^DTSTART.*:\d{4}(\d\d)(\d\d)/m.exec(properties) ?? [];
  return properties.replace(/^RRULE.*FREQ=(MONTHLY|YEARLY).*$/m, (rule, frequency: string) => {
    if (/BY\w*DAY|BYWEEKNO/.test(rule)) return rule;
    const isMonthImplied = frequency === 'YEARLY' && !rule.includes('BYMONTH');
    return `${rule};BYMONTHDAY=${day}${isMonthImplied ? `;BYMONTH=${month}` : ''}`;
  });
}

/** Parses the unfolded `properties` of one VEVENT. Floating times are read in `defaultTimeZone`. */
export function parseCalendarEvent(properties: string, defaultTimeZone: string): CalendarEvent {
  if (!/^DTSTART.*:\d/m.test(properties)) throw new SkippedRecordError('DTSTART is missing');
  if (UNSUPPORTED_RECURRENCE_PATTERN.test(properties)) {
    throw new SkippedRecordError('EXRULE, RANGE and a second RRULE are not supported');
  }
  try {
    const zonedProperties = normalizeDateLines(properties, defaultTimeZone);
    const normalizedProperties = addImpliedMonthDay(
      normalizeAllDayUntil(zonedProperties, defaultTimeZone),
    );
    const additionalDates = [...normalizedProperties.matchAll(/^RDATE(.*:\d.*)$/gm)].map(
      ([, parametersAndValue]) => parseComponent(`DTSTART${parametersAndValue}`).start,
    );
    return Object.assign(parseComponent(normalizedProperties), { additionalDates });
  } catch (cause) {
    if (cause instanceof SkippedRecordError) throw cause;
    throw new SkippedRecordError('a date or RRULE is invalid', { cause });
  }
}

/**
 * Returns the instant of a parsed date. A date without a time, which node-ical gives as midnight in
 * the zone of the process, becomes midnight in `timeZone`.
 */
export function getInstant(date: DateWithTimeZone, timeZone: string): Date {
  if (!date.dateOnly) return new Date(date.getTime());
  return new Date(
    new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), timeZone).getTime(),
  );
}
