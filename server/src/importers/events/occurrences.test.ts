import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { parseCalendarEvent } from './calendarEvent';
import { listOccurrences } from './occurrences';

const WINDOW = { from: new Date('2027-03-01T00:00:00+01:00'), timeZone: 'Europe/Rome' };

function expandEvents(...events) {
  return listOccurrences(
    events.map((properties) => parseCalendarEvent(properties.join('\n'), WINDOW.timeZone)),
    WINDOW,
  );
}

/** Returns UTC start times, without seconds. */
function listStarts(...events) {
  return expandEvents(...events).map(({ startsAt }) => startsAt.toISOString().slice(0, 16));
}

describe.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])('with TZ=%s', (processZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', processZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test.each([
    ['a floating time in the city', ':20270701T200000', '2027-07-01T18:00'],
    ['UTC', ':20270701T200000Z', '2027-07-01T20:00'],
    ['an IANA zone', ';TZID=America/Chicago:20270701T120000', '2027-07-01T17:00'],
    ['a Windows zone', ';TZID="Tokyo Standard Time":20270701T200000', '2027-07-01T11:00'],
    [
      'a Windows display name',
      ';TZID="(UTC+09:00) Osaka, Sapporo, Tokyo":20270701T200000',
      '2027-07-01T11:00',
    ],
    [
      "an ambiguous abbreviation as the city's zone",
      ';TZID=BST:20270701T200000',
      '2027-07-01T18:00',
    ],
    ['a prefixed zone', ';TZID=/example.org/2005_1/Asia/Tokyo:20270701T200000', '2027-07-01T11:00'],
    ["an unknown zone as the city's", ';TZID=Local:20270701T200000', '2027-07-01T18:00'],
    [
      "an unnamed zone as the city's",
      ';TZID=Customized Time Zone:20270701T200000',
      '2027-07-01T18:00',
    ],
  ])('reads %s', (_form, parametersAndValue, expectedStart) => {
    expect(listStarts([`DTSTART${parametersAndValue}`])).toEqual([expectedStart]);
  });

  test('runs an all-day event between local midnights across a clock change', () => {
    expect(
      expandEvents(['DTSTART;VALUE=DATE:20270313', 'DTEND;VALUE=DATE:20270330']),
    ).toMatchObject([
      {
        isAllDay: true,
        startsAt: new Date('2027-03-13T00:00+01:00'),
        endsAt: new Date('2027-03-30T00:00+02:00'),
      },
    ]);
  });

  test('keeps the local time of a rule across a clock change', () => {
    expect(listStarts(['DTSTART:20270326T200000', 'RRULE:FREQ=WEEKLY;COUNT=2'])).toEqual([
      '2027-03-26T19:00',
      '2027-04-02T18:00',
    ]);
  });

  test('gives a moved date once, and neither the original nor an excluded date', () => {
    const series = [
      'DTSTART:20270305T200000',
      'RRULE:FREQ=WEEKLY;COUNT=3',
      'EXDATE:20270319T200000',
    ];
    const override = ['RECURRENCE-ID:20270312T200000', 'DTSTART:20270313T180000'];
    expect(listStarts(override, series)).toEqual(['2027-03-05T19:00', '2027-03-13T17:00']);
  });

  test('moves an all-day occurrence that RECURRENCE-ID names by a time', () => {
    const series = ['DTSTART;VALUE=DATE:20270701', 'RRULE:FREQ=WEEKLY;COUNT=2'];
    const override = [
      'RECURRENCE-ID;TZID=W. Europe Standard Time:20270708T000000',
      'DTSTART;VALUE=DATE:20270709',
    ];
    expect(listStarts(series, override)).toEqual(['2027-06-30T22:00', '2027-07-08T22:00']);
  });

  test('includes the last day of an all-day rule whose UNTIL is its midnight in UTC', () => {
    const series = ['DTSTART;VALUE=DATE:20270701', 'RRULE:FREQ=WEEKLY;UNTIL=20270707T220000Z'];
    expect(listStarts(series)).toEqual(['2027-06-30T22:00', '2027-07-07T22:00']);
  });

  test('excludes the whole days in a date-only EXDATE list', () => {
    const series = [
      'DTSTART:20270305T003000',
      'RRULE:FREQ=DAILY;COUNT=3',
      'EXDATE;VALUE=DATE:20270305,20270307',
    ];
    expect(listStarts(series)).toEqual(['2027-03-05T23:30']);
  });

  test('ends an unbounded rule at the horizon', () => {
    expect(expandEvents(['DTSTART;VALUE=DATE:20270101', 'RRULE:FREQ=DAILY'])).toHaveLength(366);
  });
});

test('adds RDATE values without repeating DTSTART', () => {
  expect(listStarts(['DTSTART:20270305T200000', 'RDATE:20270305T200000,20270309T100000'])).toEqual([
    '2027-03-05T19:00',
    '2027-03-09T09:00',
  ]);
});

test('skips the months without a 31st in a monthly rule', () => {
  expect(listStarts(['DTSTART:20260131T120000Z', 'RRULE:FREQ=MONTHLY']).slice(0, 2)).toEqual([
    '2027-03-31T12:00',
    '2027-05-31T12:00',
  ]);
});

test('includes an occurrence that moved in from before the window', () => {
  const override = ['RECURRENCE-ID:20270205T200000', 'DTSTART:20270305T200000'];
  expect(listStarts(['DTSTART:20270205T200000', 'RRULE:FREQ=DAILY;COUNT=2'], override)).toEqual([
    '2027-03-05T19:00',
  ]);
});

test('includes an event that is in progress at the start of the window', () => {
  expect(expandEvents(['DTSTART:20270101T100000', 'DURATION:P10W'])).toHaveLength(1);
});

test('lists an event without an end until local midnight', () => {
  expect(expandEvents(['DTSTART:20270305T200000'])).toMatchObject([
    { endsAt: null, listedUntil: new Date('2027-03-06T00:00+01:00') },
  ]);
});

test('takes the revision with the highest SEQUENCE', () => {
  expect(
    listStarts(
      ['SEQUENCE:2', 'DTSTART:20270306T200000'],
      ['SEQUENCE:1', 'DTSTART:20270305T200000'],
    ),
  ).toEqual(['2027-03-06T19:00']);
});

test('caps an hourly rule at 400 occurrences', () => {
  expect(expandEvents(['DTSTART:20270305T000000', 'RRULE:FREQ=HOURLY'])).toHaveLength(400);
});

test('gives COUNT occurrences minus the excluded one, each with its own key', () => {
  const rules = fc.record({
    frequency: fc.constantFrom('DAILY', 'WEEKLY'),
    interval: fc.integer({ min: 1, max: 3 }),
    count: fc.integer({ min: 1, max: 15 }),
    start: fc.constantFrom('20270305', '20270305T233000', '20270305T233000Z'),
  });
  const property = fc.property(rules, ({ frequency, interval, count, start }) => {
    const rule = `RRULE:FREQ=${frequency};INTERVAL=${interval};COUNT=${count}`;
    const occurrences = expandEvents([`DTSTART:${start}`, rule, `EXDATE:${start}`]);
    expect(new Set(occurrences.map(({ key }) => key)).size).toBe(count - 1);
  });
  fc.assert(property, { seed: 42 });
});
