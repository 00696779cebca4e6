import type { Position } from '@contract/common';
import type { Route, RouteRequest } from '@contract/routes';

export type RouteQuery = Omit<RouteRequest, 'mode'>;
export type MatrixQuery = { positions: Position[]; stepFree: boolean };

export type Leg = Pick<Route, 'distanceMeters' | 'durationSeconds'>;

/**
 * `matrix[fromIndex][toIndex]` is null where there is no route. A position with no street nearby
 * has no leg at all, not even to itself.
 */
export type LegMatrix = (Leg | null)[][];

export type RoutePlanner = {
  /** Resolves to null where there is no route, or no tiles for the area. */
  findRoute: (query: RouteQuery) => Promise<Route | null>;
  findLegMatrix: (query: MatrixQuery) => Promise<LegMatrix>;
};
