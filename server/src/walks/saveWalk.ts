import { isDeepStrictEqual } from 'node:util';

import { getVisitMinutes, isStepFree } from './stops';
import { findWalkRow, upsertWalkRow } from './walkRepository';
import type { WalkRow } from './walkTables';
import type { Database } from '../database/database';
import { findPlaceRows } from '../places/placeRepository';
import type { Localized, PlaceRow } from '../places/placeTables';
import { estimateLeg } from '../routing/legEstimate';
import type { Leg, RoutePlanner } from '../routing/routePlanner';

export type WalkDefinition = {
  id: string;
  cityId: string;
  origin: WalkRow['origin'];
  title: Localized<string>;
  description: Localized<string>;
  stopPlaceIds: string[];
};

type WalkMeasurements = Pick<WalkRow, 'total_meters' | 'total_minutes' | 'has_step_free_legs'>;

/** A walk ranks somewhat below its average stop, so that a city's main sights stay first. */
const PROMINENCE_FACTOR = 0.9;

async function findLegs(
  routePlanner: RoutePlanner,
  stops: PlaceRow[],
  stepFree: boolean,
): Promise<(Leg | null)[]> {
  return Promise.all(
    stops.slice(1).map((to, index) => routePlanner.findRoute({ from: stops[index], to, stepFree })),
  );
}

export async function measureWalk(
  routePlanner: RoutePlanner,
  stops: PlaceRow[],
): Promise<WalkMeasurements> {
  const stepFreeLegs = await findLegs(routePlanner, stops, true);
  const hasStepFreeLegs = stepFreeLegs.every((leg) => leg !== null);
  // The totals are those of the legs that the app requests.
  const routedLegs =
    hasStepFreeLegs && stops.every(isStepFree)
      ? stepFreeLegs
      : await findLegs(routePlanner, stops, false);
  const legs = routedLegs.map((leg, index) => leg ?? estimateLeg(stops[index], stops[index + 1]));
  const walkingSeconds = legs.reduce((total, leg) => total + leg.durationSeconds, 0);
  const visitMinutes = stops.reduce((total, stop) => total + getVisitMinutes(stop), 0);
  return {
    total_meters: legs.reduce((total, leg) => total + leg.distanceMeters, 0),
    total_minutes: Math.round(walkingSeconds / 60) + visitMinutes,
    has_step_free_legs: hasStepFreeLegs,
  };
}

/** Measures the legs of `walk`, by a straight line where there is no route, and upserts it. */
export async function saveWalk(
  database: Database,
  routePlanner: RoutePlanner,
  walk: WalkDefinition,
): Promise<'added' | 'updated' | 'unchanged'> {
  const placeById = await findPlaceRows(database, walk.stopPlaceIds);
  const stops = walk.stopPlaceIds.map((placeId) => {
    const place = placeById.get(placeId);
    if (!place) throw new Error(`walk ${walk.id}: no place has the ID ${placeId}`);
    return place;
  });
  const totalProminence = stops.reduce((total, stop) => total + stop.prominence, 0);
  const row = {
    id: walk.id,
    city_id: walk.cityId,
    origin: walk.origin,
    title: walk.title,
    description: walk.description,
    stop_place_ids: stops.map((stop) => stop.id),
    lat: stops[0].lat,
    lng: stops[0].lng,
    ...(await measureWalk(routePlanner, stops)),
    prominence: Math.round((PROMINENCE_FACTOR * totalProminence) / stops.length),
    is_listed: true,
  };
  const previousRow = await findWalkRow(database, walk.id);
  if (isDeepStrictEqual(previousRow, { ...previousRow, ...row })) return 'unchanged';
  await upsertWalkRow(database, row);
  return previousRow ? 'updated' : 'added';
}
