import { decodeRouteLine } from '@/domain/routes';
import type { MapLine } from '@/services/mapProps';
import type { Position } from '@contract/common';
import type { Route } from '@contract/routes';

/** Returns the line of `route` or, if it is null, a straight line between `ends`. */
export function createRouteLine(id: string, route: Route | null, ends: Position[]): MapLine {
  return route
    ? { id, kind: 'route', positions: decodeRouteLine(route) }
    : { id, kind: 'straight', positions: ends };
}
