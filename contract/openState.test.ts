import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatClockMinutes, getOpenState, parseClockMinutes } from './openState';

function createDailyHours(open, close) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

function getStateAt(instant, hours, overrides = {}) {
  const schedule = {
    hours,
    hoursUnknownDays: [],
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    fetchedAt: instant,
  };
  return getOpenState({ ...schedule, ...overrides }, new Date(instant));
}

test('uses the time zone of the place', () => {
  const state = getStateAt('2027-01-13T15:30:00Z', createDailyHours('09:00', '17:00'), {
    timeZone: 'Africa/Cairo',
  });
  expect(state).toEqual({ status: 'closed', nextChange: { day: 4, time: '09:00', dayOffset: 1 } });
});

test('uses utcOffsetMinutes when the time zone is unknown', () => {
  const state = getStateAt('2027-01-13T07:30:00Z', createDailyHours('09:00', '17:00'), {
    timeZone: 'Unknown/Zone',
    utcOffsetMinutes: 120,
  });
  expect(state.status).toBe('open');
});

test.each([
  ['Saturday into Sunday', 6, '2027-01-10T02:00:00Z'],
  ['Sunday into Monday', 0, '2027-01-11T02:00:00Z'],
])('carries an interval from %s', (_label, day, instant) => {
  const state = getStateAt(instant, [{ day, open: '14:00', close: '04:00' }]);
  expect(state).toMatchObject({ status: 'open', nextChange: { time: '04:00', dayOffset: 0 } });
});

test('reports no closing time for a place that is always open', () => {
  expect(getStateAt('2027-01-13T23:59:00Z', createDailyHours('00:00', '24:00'))).toEqual({
    status: 'open',
    nextChange: null,
  });
});

test('treats an empty week as closed', () => {
  expect(getStateAt('2027-01-13T12:00:00Z', [])).toEqual({ status: 'closed', nextChange: null });
});

test('treats null hours as unknown', () => {
  expect(getStateAt('2027-01-13T12:00:00Z', null).status).toBe('unknown');
});

test('treats a day in hoursUnknownDays as unknown', () => {
  expect(getStateAt('2027-01-13T12:00:00Z', [], { hoursUnknownDays: [3] }).status).toBe('unknown');
});

test('names no opening time beyond an unknown day', () => {
  const state = getStateAt('2027-01-13T20:00:00Z', [{ day: 3, open: '09:00', close: '17:00' }], {
    hoursUnknownDays: [4],
  });
  expect(state).toEqual({ status: 'closed', nextChange: null });
});

test('treats hours fetched over a week ago as stale', () => {
  const state = getStateAt('2027-01-13T12:00:00Z', createDailyHours('09:00', '17:00'), {
    fetchedAt: '2027-01-05T12:00:00Z',
  });
  expect(state.status).toBe('stale');
});

test('is open exactly when an interval of today or yesterday covers the minute', () => {
  const clockTime = fc.integer({ min: 0, max: 1439 }).map(formatClockMinutes);
  const weekday = fc.integer({ min: 0, max: 6 });
  const weeklyHours = fc.array(fc.record({ day: weekday, open: clockTime, close: clockTime }));
  fc.assert(
    fc.property(weeklyHours, weekday, clockTime, (hours, today, time) => {
      const instant = new Date(Date.UTC(2027, 0, 10 + today, 0, parseClockMinutes(time)));
      const isExpectedOpen = hours.some(({ day, open, close }) =>
        close > open
          ? day === today && open <= time && time < close
          : (day === today && open <= time) || ((day + 1) % 7 === today && time < close),
      );
      expect(getStateAt(instant.toISOString(), hours).status).toBe(
        isExpectedOpen ? 'open' : 'closed',
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
