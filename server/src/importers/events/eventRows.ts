import { type CalendarEvent, parseCalendarEvent } from './calendarEvent';
import type { CalendarFile } from './calendarFile';
import { type EventContent, readEventContent } from './eventContent';
import { HORIZON_DAYS, listBaseEvents, listOccurrences, type Occurrence } from './occurrences';
import type { VenueFinder } from './venueFinder';
import type { CityRow } from '../../cities/cityTables';
import type { EventRow } from '../../events/eventTables';
import { formatTitleTerms } from '../../search/titleTerms';
import { countSkipped, type ImportSummary } from '../importSummary';

export type CalendarImport = {
  calendar: CalendarFile;
  city: CityRow;
  from: Date;
  hasTicketLinks: boolean;
  findVenue: VenueFinder;
  summary: ImportSummary;
};

/** The rows to store, and the stored rows that they supersede. */
export type EventChanges = {
  rows: EventRow[];
  /** Series that keep only the occurrences in `rows`. */
  replacedSeriesIds: string[];
  /** Occurrences that are cancelled or lack a title. */
  cancelledIds: string[];
  /** Series and occurrences that are marked private. */
  privateIds: string[];
};

function getOccurrenceId(seriesId: string, { key }: Occurrence): string {
  return key ? `${seriesId}-${key}` : seriesId;
}

function isPrivate(event: CalendarEvent): boolean {
  return event.class === 'PRIVATE' || event.class === 'CONFIDENTIAL';
}

function findSkipReason(
  calendar: CalendarFile,
  event: CalendarEvent,
  { title }: EventContent,
): string | undefined {
  if (calendar.isCancellation || event.status === 'CANCELLED') return 'cancelled';
  if (isPrivate(event)) return 'marked private';
  return (title.en ?? title.ar) ? undefined : 'SUMMARY is missing';
}

async function createEventRow(
  { calendar, city, hasTicketLinks, findVenue }: CalendarImport,
  seriesId: string,
  occurrence: Occurrence,
  content: EventContent,
): Promise<EventRow> {
  const venue = await findVenue(content.location, content.position);
  const position = venue ?? content.position;
  return {
    id: getOccurrenceId(seriesId, occurrence),
    series_id: seriesId,
    calendar_id: calendar.id,
    city_id: city.id,
    title: content.title,
    title_terms: formatTitleTerms(content.title, 'event'),
    description: content.description,
    starts_at: occurrence.startsAt,
    ends_at: occurrence.endsAt,
    listed_until: occurrence.listedUntil,
    is_all_day: occurrence.isAllDay,
    is_cancelled: false,
    // An all-day event runs between midnights in the city's zone.
    time_zone: venue && !occurrence.isAllDay ? venue.time_zone : city.time_zone,
    venue_place_id: venue?.id ?? null,
    location_text: content.location || null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    ticket_url: hasTicketLinks ? content.httpsUrl : null,
  };
}

/**
 * Returns a row for each current occurrence of the series whose VEVENTs have `eventProperties`.
 * Throws a `SkippedRecordError` if one of them is invalid.
 */
export async function createSeriesChanges(
  calendarImport: CalendarImport,
  seriesId: string,
  eventProperties: string[],
): Promise<EventChanges> {
  const { calendar, city, from, summary } = calendarImport;
  const events = eventProperties.map((properties) =>
    parseCalendarEvent(properties, city.time_zone),
  );
  const occurrences = listOccurrences(events, { from, timeZone: city.time_zone });
  if (occurrences.length === 0) {
    countSkipped(
      summary,
      `ended before --from (default: today), or next recurs over ${HORIZON_DAYS} days later`,
    );
  }

  const baseEvents = listBaseEvents(events);
  // A file with only RECURRENCE-ID events amends a series that another file defines.
  const isWholeSeries = baseEvents.length > 0;
  const changes: EventChanges = {
    rows: [],
    replacedSeriesIds: isWholeSeries ? [seriesId] : [],
    cancelledIds: [],
    privateIds: isWholeSeries && baseEvents.every(isPrivate) ? [seriesId] : [],
  };
  const contentByEvent = new Map<CalendarEvent, EventContent>();
  for (const occurrence of occurrences) {
    const content = contentByEvent.get(occurrence.event) ?? readEventContent(occurrence.event);
    contentByEvent.set(occurrence.event, content);
    const skipReason = findSkipReason(calendar, occurrence.event, content);
    if (skipReason) {
      countSkipped(summary, skipReason);
      const skippedIds = isPrivate(occurrence.event) ? changes.privateIds : changes.cancelledIds;
      skippedIds.push(getOccurrenceId(seriesId, occurrence));
    } else {
      changes.rows.push(await createEventRow(calendarImport, seriesId, occurrence, content));
    }
  }
  return changes;
}
