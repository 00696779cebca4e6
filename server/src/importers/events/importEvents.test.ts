import { beforeEach, expect, test } from 'vitest';

import { importEvents } from './importEvents';
import { formatCalendar } from '../../../../dev/testing/server/calendarFixtures';
import { insertCity, insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import {
  createScratchDirectory,
  writeScratchFile,
} from '../../../../dev/testing/server/scratchFiles';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';

const OPTIONS = { cityId: ROME.id, from: '2027-03-01', hasTicketLinks: false };
const CONCERT = ['UID:concert', 'SUMMARY:Concert', 'DTSTART:20270305T200000'];
const WEEKLY_CONCERT = [...CONCERT, 'RRULE:FREQ=WEEKLY;COUNT=3'];
const FAIR = ['UID:fair', 'SUMMARY:Fair', 'DTSTART:20270401'];

const { database } = await createTestDatabase();
let directory;

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database);
  directory = createScratchDirectory();
});

function importText(text, options = {}, fileName = 'events.ics') {
  return importEvents(database, { ...OPTIONS, ...options }, [
    writeScratchFile(fileName, text, directory),
  ]);
}

function importCalendar(...events) {
  return importText(formatCalendar(...events));
}

function listRows({ isCancelled = false } = {}) {
  return database
    .selectFrom('events')
    .selectAll()
    .where('is_cancelled', '=', isCancelled)
    .orderBy('starts_at')
    .execute();
}

/** Returns the day of the month of each row, cancelled or not. */
async function listStoredDays() {
  const rows = await database.selectFrom('events').selectAll().orderBy('starts_at').execute();
  return rows.map((row) => row.starts_at.getUTCDate());
}

test('stores an event without a UID once when it is imported twice', async () => {
  await importText(formatCalendar(CONCERT.slice(1)), {}, 'first.ics');
  const summary = await importText(formatCalendar(CONCERT.slice(1)), {}, 'second.ics');
  expect(summary).toMatchObject({ addedCount: 0, unchangedCount: 1 });
  expect(await listRows()).toHaveLength(1);
});

test('keeps the ID of a rescheduled event', async () => {
  await importCalendar(CONCERT);
  const [{ id }] = await listRows();
  await importCalendar(['UID:concert', 'SUMMARY:Concert', 'DTSTART:20270309T200000']);
  expect(await listRows()).toMatchObject([{ id, starts_at: new Date('2027-03-09T19:00Z') }]);
});

test('a re-import moves a rescheduled occurrence', async () => {
  await importCalendar(WEEKLY_CONCERT);
  await importCalendar(WEEKLY_CONCERT, [
    'UID:concert',
    'RECURRENCE-ID:20270312T200000',
    'DTSTART:20270313T200000',
  ]);
  expect((await listRows()).map((row) => row.starts_at.getUTCDate())).toEqual([5, 13, 19]);
});

test('a re-import cancels an excluded occurrence', async () => {
  await importCalendar(WEEKLY_CONCERT);
  await importCalendar([...WEEKLY_CONCERT, 'EXDATE:20270319T200000']);
  expect((await listRows()).map((row) => row.starts_at.getUTCDate())).toEqual([5, 12]);
});

test('the summary counts each occurrence of a cancelled series as removed', async () => {
  await importCalendar(WEEKLY_CONCERT);
  expect((await importCalendar([...WEEKLY_CONCERT, 'STATUS:CANCELLED'])).removedCount).toBe(3);
});

test('a cancelled event keeps its ID', async () => {
  await importCalendar(CONCERT);
  const [{ id }] = await listRows();
  await importCalendar([...CONCERT, 'STATUS:CANCELLED']);
  expect(await listRows({ isCancelled: true })).toMatchObject([{ id }]);
});

test('a cancelled event loses its ticket link', async () => {
  const event = [...CONCERT, 'URL:https://example.com/tickets'];
  await importText(formatCalendar(event), { hasTicketLinks: true });
  await importText(formatCalendar([...event, 'STATUS:CANCELLED']), { hasTicketLinks: true });
  expect(await listRows({ isCancelled: true })).toMatchObject([{ ticket_url: null }]);
});

test('a re-import restores an event that is scheduled again', async () => {
  await importCalendar(CONCERT);
  await importCalendar([...CONCERT, 'STATUS:CANCELLED']);
  await importCalendar(CONCERT);
  expect(await listRows()).toHaveLength(1);
});

test('a re-import deletes a series that has become private, ended occurrences included', async () => {
  await importCalendar(WEEKLY_CONCERT);
  await importText(formatCalendar([...WEEKLY_CONCERT, 'CLASS:PRIVATE']), { from: '2027-03-10' });
  expect(await listStoredDays()).toEqual([]);
});

test('a re-import deletes only the occurrence that has become private', async () => {
  await importCalendar(WEEKLY_CONCERT);
  await importCalendar(WEEKLY_CONCERT, [
    ...CONCERT,
    'RECURRENCE-ID:20270305T200000',
    'CLASS:PRIVATE',
  ]);
  expect(await listStoredDays()).toEqual([12, 19]);
});

test('a superseded private revision deletes nothing', async () => {
  await importCalendar(WEEKLY_CONCERT);
  const calendar = formatCalendar(
    [...WEEKLY_CONCERT, 'SEQUENCE:1', 'CLASS:PRIVATE'],
    [...WEEKLY_CONCERT, 'SEQUENCE:2'],
  );
  await importText(calendar, { from: '2027-03-10' });
  expect(await listStoredDays()).toEqual([5, 12, 19]);
});

test('a file that cancels one occurrence keeps the others', async () => {
  await importCalendar(WEEKLY_CONCERT);
  const cancellation = formatCalendar([...CONCERT, 'RECURRENCE-ID:20270305T200000']);
  await importText(cancellation.replace('VERSION:2.0', 'METHOD:CANCEL'), {}, 'cancel.ics');
  expect((await listRows()).map((row) => row.starts_at.getUTCDate())).toEqual([12, 19]);
});

test('a re-import cancels an event that has left the file', async () => {
  await importCalendar(CONCERT, FAIR);
  await importCalendar(FAIR);
  expect(await listRows()).toMatchObject([{ title: { en: 'Fair' } }]);
});

test('keeps the events of another file', async () => {
  await importCalendar(CONCERT);
  await importText(formatCalendar(FAIR), {}, 'other.ics');
  expect(await listRows()).toHaveLength(2);
});

test('keeps ended occurrences, so that their IDs resolve', async () => {
  await importCalendar(WEEKLY_CONCERT);
  await importText(formatCalendar(WEEKLY_CONCERT), { from: '2027-03-15' });
  expect(await listRows()).toHaveLength(3);
});

test.each([
  [false, null],
  [true, 'https://example.com/tickets'],
])('with hasTicketLinks %s the ticket URL is %s', async (hasTicketLinks, expectedUrl) => {
  await importText(formatCalendar([...CONCERT, 'URL:https://example.com/tickets']), {
    hasTicketLinks,
  });
  expect(await listRows()).toMatchObject([{ ticket_url: expectedUrl }]);
});

test('takes the position of the linked venue', async () => {
  await insertPlace(database, { id: 'osm-w1', name_en: 'Opera House', lat: 41.9, lng: 12.5 });
  await importCalendar([...CONCERT, 'LOCATION:Opera House\\, Rome']);
  expect(await listRows()).toMatchObject([{ venue_place_id: 'osm-w1', lat: 41.9, lng: 12.5 }]);
});

test.each([
  ['a BOM', (text) => `\ufeff${text}`],
  ['LF', (text) => text.replaceAll('\r\n', '\n')],
  ['CR', (text) => text.replaceAll('\r\n', '\r')],
  ['a folded line', (text) => text.replace('SUMMARY:Con', 'SUMMARY:Con\r\n ')],
  ['no END:VEVENT', (text) => text.replace('END:VEVENT', '')],
  ['a second calendar', (text) => text + formatCalendar()],
  [
    'an alarm',
    (text) => text.replace('END:VEVENT', 'BEGIN:VALARM\nDESCRIPTION:Soon\nEND:VALARM\n$&'),
  ],
])('reads the same event from a file with %s', async (_form, rewrite) => {
  await importCalendar(CONCERT);
  expect((await importText(rewrite(formatCalendar(CONCERT)))).unchangedCount).toBe(1);
});

test.each([
  ['RRULE repeats more often than hourly', [...CONCERT, 'RRULE:FREQ=SECONDLY']],
  ['a date or RRULE is invalid', [...CONCERT, 'RRULE:FREQ=SOMETIMES']],
  ['DTSTART is not an iCalendar date', ['SUMMARY:Concert', 'DTSTART:20270231T200000']],
  [
    'EXRULE, RANGE and a second RRULE are not supported',
    [...WEEKLY_CONCERT, 'EXRULE:FREQ=MONTHLY'],
  ],
  ['DTSTART is missing', ['SUMMARY:Concert']],
  ['SUMMARY is missing', ['DTSTART:20270305']],
  ['marked private', [...CONCERT, 'CLASS:PRIVATE']],
])('skips an event and continues: %s', async (expectedReason, event) => {
  expect(await importCalendar(event, FAIR)).toMatchObject({
    addedCount: 1,
    skippedCountByReason: new Map([[expectedReason, 1]]),
  });
});

test.each([
  ['<html></html>', /bad\.ics: not an iCalendar file/],
  [formatCalendar(FAIR).slice(0, -20), /bad\.ics: truncated/],
])('changes nothing when a later file is invalid (%#)', async (text, expectedMessage) => {
  const filePaths = [
    writeScratchFile('good.ics', formatCalendar(CONCERT)),
    writeScratchFile('bad.ics', text),
  ];
  await expect(importEvents(database, OPTIONS, filePaths)).rejects.toThrow(expectedMessage);
  expect(await listRows()).toEqual([]);
});

test('refuses an unknown city', async () => {
  await expect(importText('', { cityId: '1' })).rejects.toThrow('--city: no city has the ID 1');
});
