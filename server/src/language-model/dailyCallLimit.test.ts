import { expect, test, vi } from 'vitest';

import { limitDailyCalls } from './dailyCallLimit';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();

test('two processes together make no more calls than the limit', async () => {
  const model = { name: 'test', createCompletion: vi.fn() };
  const limitedModels = [limitDailyCalls(model, database, 3), limitDailyCalls(model, database, 3)];
  const results = await Promise.allSettled(
    [0, 1, 0, 1].map((index) => limitedModels[index].createCompletion({})),
  );
  expect(model.createCompletion).toHaveBeenCalledTimes(3);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 429, message: expect.stringContaining('LLM_DAILY_CALL_LIMIT') } },
  ]);
});
