import fc from 'fast-check';

import { addRecentSearch, listRecentSearches } from './searchHistoryRepository';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

test('keeps the latest 50 distinct searches, newest first', async () => {
  const searches = fc.array(fc.nat(80).map(String), { maxLength: 150, size: 'max' });
  await fc.assert(
    fc.asyncProperty(searches, async (queries) => {
      const database = createMemoryDatabase();
      for (const query of queries) await addRecentSearch(database, query);
      expect(await listRecentSearches(database)).toEqual(
        [...new Set(queries.toReversed())].slice(0, 50),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});
