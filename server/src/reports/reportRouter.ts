import { Router } from 'express';

import { reportSchema } from '@contract/reports';

import { saveReport } from './reportRepository';
import type { Database } from '../database/database';
import { parseInput } from '../http/parseInput';

export function createReportRouter({ database }: { database: Database }): Router {
  return Router().post('/reports', async (request, response) => {
    await saveReport(database, parseInput(reportSchema, request.body));
    response.status(204).end();
  });
}
