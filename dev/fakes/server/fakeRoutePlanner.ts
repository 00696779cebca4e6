import polyline from '@mapbox/polyline';

import type { Position } from '@contract/common';
import { POLYLINE_PRECISION } from '@contract/protocol';
import type { Route, RouteStep } from '@contract/routes';

import { createLeg, estimateLeg } from '../../../server/src/routing/legEstimate';
import type { RoutePlanner } from '../../../server/src/routing/routePlanner';

/** The corners of a fake route, as fractions along and to the left of the straight line. */
const CORNERS = [
  { maneuver: 'depart', along: 0, leftward: 0 },
  { maneuver: 'right', along: 0.25, leftward: 0.16 },
  { maneuver: 'left', along: 0.5, leftward: -0.1 },
  { maneuver: 'slightRight', along: 0.8, leftward: 0.04 },
  { maneuver: 'arrive', along: 1, leftward: 0 },
] as const;

function createFakeRoute(from: Position, to: Position): Route {
  const latitudeDelta = to.lat - from.lat;
  const longitudeDelta = to.lng - from.lng;
  const points = CORNERS.map(({ along, leftward }) => ({
    lat: from.lat + along * latitudeDelta + leftward * longitudeDelta,
    lng: from.lng + along * longitudeDelta - leftward * latitudeDelta,
  }));
  const steps: RouteStep[] = CORNERS.map(({ maneuver }, index) => ({
    maneuver,
    streetName: null,
    ...estimateLeg(points[index], points[index + 1] ?? points[index]),
  }));
  return {
    polyline: polyline.encode(
      points.map(({ lat, lng }) => [lat, lng]),
      POLYLINE_PRECISION,
    ),
    ...createLeg(steps.reduce((total, step) => total + step.distanceMeters, 0)),
    steps,
  };
}

/** Returns a planner that knows no streets: every route is a line with three turns. */
export function createFakeRoutePlanner(): RoutePlanner {
  return {
    findRoute: async ({ from, to }) => createFakeRoute(from, to),
    findLegMatrix: async ({ positions }) =>
      positions.map((from) =>
        positions.map((to) => createLeg(createFakeRoute(from, to).distanceMeters)),
      ),
  };
}

/**
 * Uses `realPlanner` where its tiles have a street near every position of the query, so that its
 * "no route" stands, and the fake planner elsewhere.
 */
export function addFakeRouteFallback(realPlanner: RoutePlanner): RoutePlanner {
  const fakePlanner = createFakeRoutePlanner();

  async function selectPlanner(positions: Position[]): Promise<RoutePlanner> {
    for (const position of positions) {
      const [[leg]] = await realPlanner.findLegMatrix({ positions: [position], stepFree: false });
      if (leg === null) return fakePlanner;
    }
    return realPlanner;
  }

  return {
    findRoute: async (query) => (await selectPlanner([query.from, query.to])).findRoute(query),
    findLegMatrix: async (query) => (await selectPlanner(query.positions)).findLegMatrix(query),
  };
}
