import { Router } from 'express';

import { calculateDistanceMeters } from '@contract/distance';
import { MAX_ROUTE_METERS } from '@contract/limits';
import { routeRequestSchema } from '@contract/routes';

import type { RoutePlanner } from './routePlanner';
import { createInvalidInputError } from '../http/httpError';
import { parseInput } from '../http/parseInput';

export function createRouteRouter({ routePlanner }: { routePlanner: RoutePlanner }): Router {
  return Router().post('/route', async (request, response) => {
    const { from, to, stepFree } = parseInput(routeRequestSchema, request.body);
    const distanceMeters = Math.ceil(calculateDistanceMeters(from, to));
    if (distanceMeters > MAX_ROUTE_METERS) {
      throw createInvalidInputError(
        `to: must be within ${MAX_ROUTE_METERS} m of from, received ${distanceMeters} m`,
      );
    }
    response.json({ route: await routePlanner.findRoute({ from, to, stepFree }) });
  });
}
