import { basename } from 'node:path';

import { hashContent } from '../hashContent';
import { readTextFile } from '../readTextFile';

export type CalendarFile = {
  /** Equal for two versions of one calendar: the same path and the same calendar name. */
  id: string;
  fileName: string;
  /** True for METHOD:CANCEL, which cancels every event in the file. */
  isCancellation: boolean;
  /** The unfolded properties of each VEVENT, grouped by UID. */
  eventsBySeriesId: Map<string, string[]>;
};

const MAX_CALENDAR_BYTES = 20_000_000;

export function findRawValue(properties: string, name: string): string {
  return new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)$`, 'm').exec(properties)?.[1].trim() ?? '';
}

/** An event without a UID is identified by its title, location and start. */
function createSeriesId(cityId: string, properties: string): string {
  const key =
    findRawValue(properties, 'UID') ||
    ['SUMMARY', 'LOCATION', 'DTSTART'].map((name) => findRawValue(properties, name)).join('\n');
  return `event-${hashContent(`${cityId}\n${key}`)}`;
}

function unfoldLines(text: string): string[] {
  return text
    .replace(/[\r\n]+[ \t]/g, '')
    .replace(/[\0\u2028\u2029]/g, ' ')
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/^[a-z-]+/i, (name) => name.toUpperCase()))
    .filter(Boolean);
}

/**
 * Returns the properties of each VEVENT, without those of nested components such as VALARM. An event
 * counts from its BEGIN line, because some exports omit END:VEVENT.
 */
function splitEvents(lines: string[]): string[] {
  const events: string[][] = [];
  const componentStack: string[][] = [];
  for (const line of lines) {
    if (line.startsWith('BEGIN:')) {
      const properties: string[] = [];
      componentStack.push(properties);
      if (line.toUpperCase() === 'BEGIN:VEVENT') events.push(properties);
    } else if (line.startsWith('END:')) {
      componentStack.pop();
    } else {
      componentStack.at(-1)?.push(line);
    }
  }
  return events.map((properties) => properties.join('\n'));
}

/** Splits an iCalendar file into events, so that one invalid event does not fail the others. */
export async function readCalendarFile(filePath: string, cityId: string): Promise<CalendarFile> {
  const lines = unfoldLines(await readTextFile(filePath, MAX_CALENDAR_BYTES));
  const lastDelimiter = lines.findLast((line) => /^(BEGIN|END):VCALENDAR$/i.test(line));
  if (!lastDelimiter)
    throw new Error(`${filePath}: not an iCalendar file, BEGIN:VCALENDAR is missing`);
  if (!lastDelimiter.startsWith('END'))
    throw new Error(`${filePath}: truncated, END:VCALENDAR is missing`);

  const eventsBySeriesId = new Map<string, string[]>();
  for (const properties of splitEvents(lines)) {
    const seriesId = createSeriesId(cityId, properties);
    const events = eventsBySeriesId.get(seriesId) ?? [];
    events.push(properties);
    eventsBySeriesId.set(seriesId, events);
  }
  const nameLine = lines.find((line) => line.startsWith('X-WR-CALNAME')) ?? '';
  return {
    id: hashContent(`${cityId}\n${filePath}\n${nameLine}`),
    fileName: basename(filePath),
    isCancellation: lines.includes('METHOD:CANCEL'),
    eventsBySeriesId,
  };
}
