import { subDays } from 'date-fns/subDays';
import { beforeEach, expect, test } from 'vitest';

import { formatReportsAsCsv } from './reportCsv';
import { listReports } from './reportRepository';
import { createReportRouter } from './reportRouter';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();
const client = createTestClient(createReportRouter({ database }));

beforeEach(() => clearTables(database));

function sendReport(text) {
  return client.post('/reports').send({ kind: 'story', reason: 'incorrect', placeId: 'a', text });
}

function listRecentReports() {
  return listReports(database, { dayCount: 7, limit: 10 });
}

test('stores a report with nothing that identifies its sender', async () => {
  await sendReport('Wrong year.').expect(204);
  expect(await database.selectFrom('reports').selectAll().execute()).toEqual([
    {
      id: expect.any(String),
      created_at: expect.any(Date),
      kind: 'story',
      reason: 'incorrect',
      lang: 'en',
      place_id: 'a',
      text: 'Wrong year.',
    },
  ]);
});

test('refuses empty text', async () => {
  const { body } = await sendReport(' ').expect(400);
  expect(body.error.message).toMatch(/^text:/);
});

test('lists the newest report first', async () => {
  await sendReport('First');
  await sendReport('Second');
  expect(await listRecentReports()).toMatchObject([{ text: 'Second' }, { text: 'First' }]);
});

test('does not list older reports than requested', async () => {
  await sendReport('Old');
  await database
    .updateTable('reports')
    .set({ created_at: subDays(new Date(), 8) })
    .execute();
  expect(await listRecentReports()).toEqual([]);
});

test.each([
  ['a formula', '=1+1', ",'=1+1\n"],
  ['a terminal escape', 'a\u001b[2Jb', ',a [2Jb\n'],
])('prints %s as inert text', async (_name, text, expectedCell) => {
  await sendReport(text);
  expect(formatReportsAsCsv(await listRecentReports())).toContain(expectedCell);
});
