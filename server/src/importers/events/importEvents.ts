import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { findRawValue, readCalendarFile } from './calendarFile';
import { type CalendarImport, createSeriesChanges, type EventChanges } from './eventRows';
import { cancelUnlistedSeries, saveEventChanges } from './eventStorage';
import { createVenueFinder } from './venueFinder';
import { requireCityRow } from '../../cities/cityRepository';
import type { Database } from '../../database/database';
import {
  countSkipped,
  createImportSummary,
  type ImportSummary,
  type ProgressListener,
} from '../importSummary';
import { getSkipReason } from '../skippedRecordError';

type EventImportOptions = {
  cityId: string;
  /** The first local day to import, as YYYY-MM-DD or as an instant within it. Defaults to today. */
  from?: string | Date;
  /** Whether an event's https URL sells its tickets. */
  hasTicketLinks: boolean;
  onProgress?: ProgressListener;
};

const BATCH_ROW_COUNT = 400;
const PROGRESS_SERIES_INTERVAL = 2000;

async function importCalendar(
  database: Database,
  calendarImport: CalendarImport,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileName, eventsBySeriesId } = calendarImport.calendar;
  const batch: EventChanges[] = [];
  let batchRowCount = 0;
  let seriesCount = 0;
  for (const [seriesId, eventProperties] of eventsBySeriesId) {
    try {
      const changes = await createSeriesChanges(calendarImport, seriesId, eventProperties);
      batch.push(changes);
      batchRowCount += changes.rows.length;
    } catch (error) {
      // An invalid event keeps the occurrences that an earlier import stored.
      const reason = getSkipReason(error);
      countSkipped(calendarImport.summary, reason);
      onProgress?.(
        `${fileName}: "${findRawValue(eventProperties[0], 'SUMMARY')}" skipped: ${reason}`,
      );
    }
    if (batchRowCount >= BATCH_ROW_COUNT) {
      await saveEventChanges(database, calendarImport, batch.splice(0));
      batchRowCount = 0;
    }
    seriesCount++;
    if (seriesCount % PROGRESS_SERIES_INTERVAL === 0) {
      onProgress?.(`${fileName}: ${seriesCount} of ${eventsBySeriesId.size} events read`);
    }
  }
  await saveEventChanges(database, calendarImport, batch);
  await cancelUnlistedSeries(database, calendarImport);
}

/** Imports iCalendar files in one transaction. The summary counts occurrences. */
export async function importEvents(
  database: Database,
  { cityId, from = new Date(), hasTicketLinks, onProgress }: EventImportOptions,
  filePaths: string[],
): Promise<ImportSummary> {
  const city = await requireCityRow(database, cityId, '--city');
  const inCityZone = { in: tz(city.time_zone) };
  const firstDay = startOfDay(
    typeof from === 'string' ? parseISO(from, inCityZone) : from,
    inCityZone,
  );

  return database.transaction().execute(async (transaction) => {
    const settings = {
      city,
      from: new Date(firstDay.getTime()),
      hasTicketLinks,
      findVenue: createVenueFinder(transaction, city),
      summary: createImportSummary(),
    };
    for (const filePath of filePaths) {
      const calendar = await readCalendarFile(filePath, cityId);
      await importCalendar(transaction, { ...settings, calendar }, onProgress);
    }
    return settings.summary;
  });
}
