import { Router } from 'express';

import { telemetryBatchSchema } from '@contract/telemetry';

import { addToDailyTotals } from './telemetryRepository';
import type { Database } from '../database/database';
import { parseInput } from '../http/parseInput';

export function createTelemetryRouter({ database }: { database: Database }): Router {
  return Router().post('/telemetry', async (request, response) => {
    await addToDailyTotals(database, parseInput(telemetryBatchSchema, request.body));
    response.status(204).end();
  });
}
