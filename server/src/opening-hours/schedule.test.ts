import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { formatClockMinutes, getOpenState } from '@contract/openState';

import { isValidOpeningHours, resolveSchedule } from './schedule';

const ROME = { time_zone: 'Europe/Rome', country_code: 'IT', lat: 41.89, lng: 12.49 };
const CAIRO = { time_zone: 'Africa/Cairo', country_code: 'EG', lat: 30.05, lng: 31.23 };
const TROMSO = { time_zone: 'Europe/Oslo', country_code: 'NO', lat: 69.65, lng: 18.96 };

const WEDNESDAY_NOON = new Date('2027-01-13T11:00:00Z');
const SEASONAL_HOURS = 'Mar 29-Sep 30 08:30-19:15; Oct 01-Feb 28 08:30-16:30; Dec 25 off';

function parseLocalTime(text, timeZone) {
  const [year, month, day, hour, minute] = text.split(/\D/).map(Number);
  return new Date(+new TZDate(year, month - 1, day, hour, minute, timeZone));
}

function getHours(value, now = WEDNESDAY_NOON) {
  return resolveSchedule({ ...ROME, opening_hours: value }, now).hours;
}

describe.each(['UTC', 'Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'in a process whose time zone is %s',
  (processTimeZone) => {
    let scheduleModule;

    beforeAll(async () => {
      vi.stubEnv('TZ', processTimeZone);
      // A fresh module has empty caches.
      vi.resetModules();
      scheduleModule = await import('./schedule');
    });
    afterAll(() => vi.unstubAllEnvs());

    // 2027-01-11 is a Monday.
    test.each([
      ['09:00-17:00', '2027-01-13 17:30', 'closed', CAIRO],
      ['09:00-17:00', '2027-01-13 16:30', 'open', CAIRO],
      ['14:00-04:00', '2027-01-11 02:00', 'open', ROME],
      ['14:00-04:00', '2027-01-17 02:00', 'open', ROME],
      ['Th,Fr 10:00-03:00; Sa 12:00-03:00', '2027-01-16 02:00', 'open', ROME],
      ['Th,Fr 10:00-03:00; Sa 12:00-03:00', '2027-01-16 04:00', 'closed', ROME],
      ['20:00-03:00; Jan 12 off', '2027-01-13 02:00', 'closed', ROME],
      ['20:00-03:00; Jan 19 off', '2027-01-13 02:00', 'open', ROME],
      ['Fr 20:00-47:00', '2027-01-16 22:00', 'open', ROME],
      ['Mo-Sa 08:00-20:00; Su,PH off', '2027-01-11 12:00', 'open', CAIRO],
      ['Mo-Sa 08:00-20:00; Su,PH off', '2027-01-17 12:00', 'closed', CAIRO],
      ['Mo-Su,PH 08:00-20:00', '2027-01-11 12:00', 'open', CAIRO],
      ['Mo-Sa 08:00-20:00; Su,PH off', '2027-01-06 12:00', 'closed', ROME],
      ['Mo-Fr 08:00-20:00; SH off', '2027-01-13 12:00', 'open', ROME],
      ['sunrise-sunset', '2027-01-13 16:30', 'open', ROME],
      ['sunrise-sunset', '2027-01-13 07:00', 'closed', ROME],
      ['sunrise-sunset', '2027-01-13 20:00', 'closed', ROME],
      ['09:00-(sunset-01:00)', '2027-01-13 16:30', 'closed', ROME],
      ['18:00-sunset', '2027-01-13 20:00', 'closed', ROME],
      ['sunrise-sunset', '2026-12-20 12:00', 'unknown', TROMSO],
      [SEASONAL_HOURS, '2027-01-13 16:00', 'open', ROME],
      [SEASONAL_HOURS, '2027-03-10 12:00', 'unknown', ROME],
      [SEASONAL_HOURS, '2027-03-27 12:00', 'unknown', ROME],
      ['Apr-Oct Tu-Su 10:00-18:00', '2027-05-03 12:00', 'closed', ROME],
      ['off', '2027-01-13 12:00', 'closed', ROME],
      ['10:00-18:00; Oct 17-Mar 25 off', '2027-01-13 12:00', 'closed', ROME],
      ['09:00-18:00; We 12:00-14:00 off', '2027-01-13 13:00', 'closed', ROME],
      ['Mo-Fr 09:00-12:00, We 14:00-18:00', '2027-01-13 10:00', 'open', ROME],
      ['Mo-Fr 09:00-12:00; We 14:00-18:00', '2027-01-13 10:00', 'closed', ROME],
      ['Mo 09:00-12:00 || "by appointment"', '2027-01-13 10:00', 'unknown', ROME],
      ['18:00-22:00+', '2027-01-13 23:00', 'unknown', ROME],
      // Los Angeles skips 02:00 to 03:00 on this date.
      ['22:00-02:30', '2027-03-14 03:15', 'closed', ROME],
    ])('%s at %s is %s', (value, localTime, expectedStatus, location) => {
      const now = parseLocalTime(localTime, location.time_zone);
      const schedule = scheduleModule.resolveSchedule({ ...location, opening_hours: value }, now);
      expect(getOpenState(schedule, now).status).toBe(expectedStatus);
    });
  },
);

test('gives the hours of the current season for every day', () => {
  const expectedHours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
    day,
    open: '08:30',
    close: '16:30',
  }));
  expect(getHours(SEASONAL_HOURS)).toEqual(expectedHours);
});

test('lists the days after the end of a season as unknown', () => {
  const friday = new Date('2027-02-26T11:00:00Z');
  const schedule = resolveSchedule({ ...ROME, opening_hours: SEASONAL_HOURS }, friday);
  expect(schedule.hoursUnknownDays).toEqual([1, 2, 3, 4]);
});

test('writes a whole day as 00:00 to 24:00', () => {
  expect(getHours('24/7')).toContainEqual({ day: 3, open: '00:00', close: '24:00' });
});

test('gives two cities in one time zone their own sunset', () => {
  const turin = { ...ROME, lat: 45.07, lng: 7.69, opening_hours: 'sunrise-sunset' };
  expect(resolveSchedule(turin, WEDNESDAY_NOON).hours).not.toEqual(getHours('sunrise-sunset'));
});

test.each([
  null,
  '',
  '"Nur mit Termin"',
  'Week-days (Lunch time)',
  'Mo-Fr',
  'Su off',
  'Mo-Fr 9-5',
  '25:00-26:00',
])('has no hours for %j', (value) => {
  expect(getHours(value)).toBeNull();
});

test.each([
  ['18:30–23:30', '18:30-23:30'],
  ['Mo-Fr 08:00-19:00 Sa 09:00-13:00 Su off', 'Mo-Fr 08:00-19:00; Sa 09:00-13:00'],
  ['Mo-su 9:00-17:00', 'Mo-Su 09:00-17:00'],
  ['Sa, Su 10:00 - 14:00', 'Sa,Su 10:00-14:00'],
  ['Mon-Fri 9am-5pm', 'Mo-Fr 09:00-17:00'],
  ['Mo-Fr 9-18', 'Mo-Fr 09:00-18:00'],
  ['Mo 10:00-12:00; ', 'Mo 10:00-12:00'],
])('reads %s as %s', (value, cleanValue) => {
  expect(getHours(value)).toEqual(getHours(cleanValue));
});

test.each([
  ['Tu-Su 09:00-19:30', true],
  ['off', true],
  ['"by appointment"', false],
  ['daily except holidays', false],
])('isValidOpeningHours(%s) is %s', (value, expected) => {
  expect(isValidOpeningHours(value)).toBe(expected);
});

test('agrees with the library on weekly daytime hours', () => {
  const days = fc.constantFrom('Mo-Fr', 'Sa,Su', 'We', 'Fr-Mo', 'Tu,Th-Sa');
  const span = fc
    .tuple(fc.integer({ min: 0, max: 23 }), fc.integer({ min: 1, max: 24 }))
    .map(([start, length]) =>
      [start, start + length].map((slot) => formatClockMinutes(slot * 30)).join('-'),
    );
  const times = fc.oneof(
    span,
    fc.constant('off'),
    span.map((text) => `${text} off`),
  );
  const rule = fc.tuple(days, times).map((parts) => parts.join(' '));
  const value = fc
    .tuple(span, fc.array(fc.tuple(fc.constantFrom('; ', ', '), rule), { maxLength: 4 }))
    .map((parts) => `Mo-Su ${parts.flat(2).join('')}`);
  const time = fc.tuple(fc.integer({ min: 11, max: 17 }), fc.integer({ min: 0, max: 23 }));

  fc.assert(
    fc.property(value, time, (text, [day, hour]) => {
      const now = parseLocalTime(`2027-01-${day} ${hour}:15`, ROME.time_zone);
      const { status } = getOpenState(resolveSchedule({ ...ROME, opening_hours: text }, now), now);
      const isExpectedOpen = new OpeningHours(text).getState(new Date(2027, 0, day, hour, 15));
      expect(status).toBe(isExpectedOpen ? 'open' : 'closed');
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('gives well-formed clock times or no hours for any sequence of tokens', () => {
  const token = fc.constantFrom(
    ...'Mo|PH|Jan|31|09:00|24:00|47:59|sunset|off|24/7|-|+|,|;|"| |(|['.split('|'),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 8 }), (tokens) => {
      for (const { open, close } of getHours(tokens.join('')) ?? []) {
        expect(`${open} ${close}`).toMatch(/^([01]\d|2[0-3]):[0-5]\d ([01]\d|2[0-4]):[0-5]\d$/);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
