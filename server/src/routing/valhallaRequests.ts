import type { Actor, Query } from '@valhallajs/valhallajs';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import { MAX_ROUTE_METERS } from '@contract/limits';
import type { Route } from '@contract/routes';

import { WALKING_SPEED_KMH } from './legEstimate';
import type { LegMatrix, MatrixQuery, RouteQuery } from './routePlanner';
import { convertToLeg, convertToRoute } from './valhallaTrip';

type Location = { lat: number; lon: number; radius: number; search_cutoff?: number };
type LocateResult = { edges: { correlated_lat: number; correlated_lon: number }[] | null };
type MatrixCell = { distance: number; time: number } | { distance: null; time: null };

/** Valhalla's codes for: too long, no street nearby, no path. */
const NO_ROUTE_ERROR_CODES: unknown[] = [154, 171, 442];

/** A route may end on any street this close: the nearest can be a tunnel or a back yard. */
const SNAP_RADIUS_METERS = 20;

/** How much farther from a position than the nearest footpath a step-free route may end. */
const STEP_FREE_SNAP_TOLERANCE_METERS = 30;

/** With twice the distance between its farthest positions, this bounds the legs of a matrix. */
const MATRIX_DETOUR_METERS = 3000;

/** Valhalla gives no code to a route that it cannot join to the street at one of its ends. */
function isNoRouteError(error: unknown): boolean {
  const { code, message } = error as { code?: unknown; message: string };
  return NO_ROUTE_ERROR_CODES.includes(code) || /Could not find candidate edge/.test(message);
}

function createCosting(stepFree: boolean, maxMeters = 2 * MAX_ROUTE_METERS): Query {
  const pedestrian = {
    // The wheelchair type has no access to steps; `step_penalty` would only discourage them.
    type: stepFree ? 'wheelchair' : 'foot',
    walking_speed: WALKING_SPEED_KMH,
    max_distance: Math.ceil(maxMeters),
    use_ferry: 0,
    // The defaults take long detours around the steps and alleys of an old town.
    step_penalty: 5,
    alley_factor: 1,
    driveway_factor: 1.5,
  };
  return { costing: 'pedestrian', costing_options: { pedestrian } };
}

function convertToLocation({ lat, lng }: Position): Location {
  return { lat, lon: lng, radius: SNAP_RADIUS_METERS };
}

/**
 * Returns a location for each position, or null where no street is near. Each has a tight
 * `search_cutoff`: otherwise a step-free route to the top of a staircase would end at its foot.
 */
async function locatePositions(actor: Actor, positions: Position[]): Promise<(Location | null)[]> {
  const locations = positions.map((position) => ({ ...convertToLocation(position), radius: 0 }));
  const results = (await actor.locate({ locations, ...createCosting(false) })) as LocateResult[];
  return results.map(({ edges }, index) => {
    if (!edges?.length) return null;
    const snapDistances = edges.map(({ correlated_lat: lat, correlated_lon: lng }) =>
      calculateDistanceMeters(positions[index], { lat, lng }),
    );
    const cutoffMeters = Math.ceil(Math.max(...snapDistances)) + STEP_FREE_SNAP_TOLERANCE_METERS;
    return { ...convertToLocation(positions[index]), search_cutoff: cutoffMeters };
  });
}

export async function requestRoute(
  actor: Actor,
  { from, to, stepFree }: RouteQuery,
): Promise<Route | null> {
  const locations = stepFree
    ? await locatePositions(actor, [from, to])
    : [from, to].map(convertToLocation);
  if (locations.some((location) => location === null)) return null;
  try {
    const query = { locations, directions_type: 'maneuvers', ...createCosting(stepFree) };
    return convertToRoute((await actor.route(query)).trip);
  } catch (error) {
    if (isNoRouteError(error)) return null;
    throw error;
  }
}

export async function requestLegMatrix(
  actor: Actor,
  { positions, stepFree }: MatrixQuery,
): Promise<LegMatrix> {
  // One position with no street nearby would fail the whole request.
  const locations = await locatePositions(actor, positions);
  const sources = locations.filter((location) => location !== null);
  const spanMeters = Math.max(
    ...positions.flatMap((from) => positions.map((to) => calculateDistanceMeters(from, to))),
  );
  // Without a bound, one unreachable position makes each source search the whole city.
  const maxMeters = Math.min(2 * spanMeters + MATRIX_DETOUR_METERS, 2 * MAX_ROUTE_METERS);
  const query = { sources, targets: sources, ...createCosting(stepFree, maxMeters) };
  const cells: MatrixCell[][] =
    sources.length > 0 ? (await actor.matrix(query)).sources_to_targets : [];
  return locations.map((from) =>
    locations.map((to) => {
      if (!from || !to) return null;
      const { distance, time } = cells[sources.indexOf(from)][sources.indexOf(to)];
      return distance === null ? null : convertToLeg(distance, time);
    }),
  );
}
