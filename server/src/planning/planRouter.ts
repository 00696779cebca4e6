import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { Router } from 'express';

import { MAX_ROUTE_METERS, MIN_STOP_COUNT } from '@contract/limits';
import { type DayPlan, planRequestSchema } from '@contract/walks';

import { isWithinWalkingRange, planDay } from './planDay';
import { loadPlannedWalk } from './plannedWalk';
import type { Database } from '../database/database';
import { createInvalidInputError, createNotFoundError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { findPlaceRows } from '../places/placeRepository';
import type { PlaceRow } from '../places/placeTables';
import type { RoutePlanner } from '../routing/routePlanner';

type PlanDependencies = { database: Database; routePlanner: RoutePlanner };
type RequestedPlace = PlaceRow & { requestedId: string };

/** Returns each place once, even if `placeIds` repeats it or also holds an alias of it. */
async function findRequestedPlaces(
  database: Database,
  placeIds: string[],
): Promise<RequestedPlace[]> {
  const rowById = await findPlaceRows(database, placeIds);
  const places: RequestedPlace[] = [];
  for (const [index, requestedId] of placeIds.entries()) {
    const row = rowById.get(requestedId);
    if (!row) throw createNotFoundError(`placeIds[${index}]`, requestedId, 'place');
    if (!places.some(({ id }) => id === row.id)) places.push({ ...row, requestedId });
  }
  if (places.length < MIN_STOP_COUNT) {
    throw createInvalidInputError(
      `placeIds: must name at least ${MIN_STOP_COUNT} different places, received ${places.length}`,
    );
  }
  return places;
}

export function createPlanRouter({ database, routePlanner }: PlanDependencies): Router {
  return Router().post('/walks/plan', async (request, response) => {
    const planRequest = parseInput(planRequestSchema, request.body);
    const { placeIds, startPosition, stepFree } = planRequest;
    const places = await findRequestedPlaces(database, placeIds);
    if (startPosition && !places.some((place) => isWithinWalkingRange(startPosition, place))) {
      throw createInvalidInputError(
        `startPosition: must be within ${MAX_ROUTE_METERS} m of one of placeIds`,
      );
    }
    const startsAt = roundToNearestMinutes(planRequest.startsAt, { roundingMethod: 'ceil' });
    const { visits, skipped } = await planDay(routePlanner, places, {
      startsAt,
      startPosition,
      stepFree,
    });
    const requestedIdById = Object.fromEntries(
      places.map((place) => [place.id, place.requestedId]),
    );
    response.json({
      walk: await loadPlannedWalk(database, { places, visits }, planRequest),
      visits,
      skipped: skipped.map(({ placeId, reason }) => ({
        placeId: requestedIdById[placeId],
        reason,
      })),
    } satisfies DayPlan);
  });
}
