import { Router } from 'express';

import { scanRequestSchema } from '@contract/scans';

import { explainScan, type ScanDependencies } from './scanService';
import { parseInput } from '../http/parseInput';

export function createScanRouter(dependencies: ScanDependencies): Router {
  return Router().post('/scan', async (request, response) => {
    response.json(await explainScan(dependencies, parseInput(scanRequestSchema, request.body)));
  });
}
