import { expect, test } from 'vitest';

import { createSharedLimiter } from './sharedLimiter';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();

test('two processes together admit exactly the limit', async () => {
  const limit = { name: 'test', maxCount: 5, windowSeconds: 60 };
  const limiters = [createSharedLimiter(database, limit), createSharedLimiter(database, limit)];
  const results = await Promise.allSettled(
    Array.from({ length: 40 }, (_, index) => limiters[index % 2]('key')),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
});
