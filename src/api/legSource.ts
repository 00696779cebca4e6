import { calculateDistanceMeters } from '@contract/distance';
import { MAX_ROUTE_METERS } from '@contract/limits';
import type { Route, RouteRequest } from '@contract/routes';
import type { Walk } from '@contract/walks';

import type { RecordSource } from './recordSources';

/**
 * Returns the record ID of the leg from stop `legIndex` to the next stop. The ID encodes the route
 * request, so it is independent of the walk's ID and language.
 */
export function getLegId({ stops, isStepFree }: Walk, legIndex: number): string {
  const [from, to] = stops.slice(legIndex);
  return [from.lat, from.lng, to.lat, to.lng, Number(isStepFree)].join(',');
}

export function listLegIds(walk: Walk): string[] {
  return walk.stops.slice(1).map((_stop, legIndex) => getLegId(walk, legIndex));
}

function parseLegId(legId: string): RouteRequest {
  const [fromLat, fromLng, toLat, toLng, stepFreeFlag] = legId.split(',').map(Number);
  return {
    from: { lat: fromLat, lng: fromLng },
    to: { lat: toLat, lng: toLng },
    mode: 'walking',
    stepFree: stepFreeFlag === 1,
  };
}

/** The route between two stops of a walk. A leg that had no route is requested again. */
export const LEG_SOURCE: RecordSource<{ route: Route | null }> = {
  kind: 'route',
  async fetchValue(guideApi, legId) {
    const request = parseLegId(legId);
    const isTooLong = calculateDistanceMeters(request.from, request.to) > MAX_ROUTE_METERS;
    return { route: isTooLong ? null : await guideApi.getRoute(request) };
  },
  isFresh: ({ route }) => route !== null,
};
