import { TZDate } from '@date-fns/tz';

import { writeEntitlement } from './entitlementRepository';
import { readRemainingCount } from './quotaRepository';
import { FIXED_NOW } from '../../dev/fakes/app/fixedRecords';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';
import { consumeQuota } from '../../dev/testing/app/quotaFixtures';

let database;
beforeEach(() => {
  database = createMemoryDatabase();
});

function readQuestionsLeft(instant, timeZone) {
  return readRemainingCount(database, 'questions', new TZDate(instant, timeZone));
}

function consumeAllQuestions(instant, timeZone) {
  return consumeQuota(database, 'questions', 5, new TZDate(instant, timeZone));
}

test('questions and scans have separate limits', async () => {
  await consumeQuota(database, 'questions', 1);
  expect(await readRemainingCount(database, 'questions')).toBe(4);
  expect(await readRemainingCount(database, 'scans')).toBe(3);
});

test('the quota resets at local midnight', async () => {
  await consumeAllQuestions('2027-01-13T12:00+02:00', 'Africa/Cairo');
  expect(await readQuestionsLeft('2027-01-13T23:59+02:00', 'Africa/Cairo')).toBe(0);
  expect(await readQuestionsLeft('2027-01-14T00:00+02:00', 'Africa/Cairo')).toBe(5);
});

test('the quota does not reset at UTC midnight', async () => {
  await consumeAllQuestions('2027-01-13T23:00Z', 'America/New_York');
  expect(await readQuestionsLeft('2027-01-14T01:00Z', 'America/New_York')).toBe(0);
});

test('a time zone change within one date keeps the usage', async () => {
  await consumeAllQuestions('2027-01-13T10:00Z', 'Europe/Rome');
  expect(await readQuestionsLeft('2027-01-13T14:00Z', 'Africa/Cairo')).toBe(0);
});

test('a time zone change back to an earlier date restores the usage of that date', async () => {
  await consumeAllQuestions('2027-01-13T10:00Z', 'Asia/Dubai');
  await consumeQuota(database, 'questions', 1, new TZDate('2027-01-13T20:30Z', 'Asia/Dubai'));
  expect(await readQuestionsLeft('2027-01-13T21:00Z', 'Europe/London')).toBe(0);
});

test.each(['questions', 'scans'])('Premium removes the limit on %s', async (feature) => {
  await consumeQuota(database, feature, 5);
  await writeEntitlement(database, { premium: true, productId: 'premium', verifiedAt: FIXED_NOW });
  expect(await readRemainingCount(database, feature)).toBe(Infinity);
});

test('usage above the limit, as after a refund, leaves zero', async () => {
  await consumeQuota(database, 'scans', 8);
  expect(await readRemainingCount(database, 'scans')).toBe(0);
});
