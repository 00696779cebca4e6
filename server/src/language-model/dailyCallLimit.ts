import { secondsInDay } from 'date-fns/constants';

import type { LanguageModel } from './languageModel';
import type { Database } from '../database/database';
import { createSharedLimiter } from '../rate-limits/sharedLimiter';

/** Returns `model` with a limit that all server processes share. A call past it rejects with a 429. */
export function limitDailyCalls(
  model: LanguageModel,
  database: Database,
  maxCallCount: number,
): LanguageModel {
  const countCall = createSharedLimiter(database, {
    name: 'LLM_DAILY_CALL_LIMIT',
    maxCount: maxCallCount,
    windowSeconds: secondsInDay,
  });
  return {
    name: model.name,
    async createCompletion(request) {
      await countCall('all');
      return model.createCompletion(request);
    },
  };
}
