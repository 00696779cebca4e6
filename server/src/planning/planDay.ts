import { addMinutes } from 'date-fns/addMinutes';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import { MAX_ROUTE_METERS } from '@contract/limits';
import type { PlannedVisit, SkippedPlace } from '@contract/walks';

import { solveItinerary } from './solveItinerary';
import { getMinutesUntilMidnight, resolveVisitWindows, type VisitWindows } from './visitWindows';
import type { PlaceRow } from '../places/placeTables';
import { createLeg } from '../routing/legEstimate';
import type { Leg, RoutePlanner } from '../routing/routePlanner';
import { getVisitMinutes } from '../walks/stops';

type PlanOptions = { startsAt: Date; startPosition?: Position; stepFree: boolean };
type Candidate = PlaceRow & VisitWindows;

/** `from` is undefined for the first leg of a plan that has no start position. */
type LegFinder = (from: Position | undefined, to: Position) => Leg | null;

export function isWithinWalkingRange(from: Position, to: Position): boolean {
  return calculateDistanceMeters(from, to) <= MAX_ROUTE_METERS;
}

/** Returns the candidates in range of `startPosition`, or else the largest group in range of one. */
function selectNearbyCandidates(candidates: Candidate[], startPosition?: Position): Candidate[] {
  return (startPosition ? [startPosition] : candidates)
    .map((center) => candidates.filter((candidate) => isWithinWalkingRange(center, candidate)))
    .reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

async function loadLegs(
  routePlanner: RoutePlanner,
  stops: Position[],
  { startPosition, stepFree }: PlanOptions,
): Promise<LegFinder> {
  const positions = startPosition ? [...stops, startPosition] : stops;
  const matrix = stops.length > 0 ? await routePlanner.findLegMatrix({ positions, stepFree }) : [];
  return (from, to) => {
    const leg = matrix[positions.indexOf(from ?? to)]?.[positions.indexOf(to)];
    if (!leg) return null;
    if (!from) return createLeg(0);
    return isWithinWalkingRange(from, to) ? leg : null;
  };
}

function getWalkMinutes(leg: Leg | null): number {
  return leg ? Math.ceil(leg.durationSeconds / 60) : Infinity;
}

/** Orders `places` so that as many as possible are visited while open, finishing earliest. */
export async function planDay(
  routePlanner: RoutePlanner,
  places: PlaceRow[],
  options: PlanOptions,
): Promise<{ visits: PlannedVisit[]; skipped: SkippedPlace[] }> {
  const { startsAt, startPosition } = options;
  const candidates = places.map((place) => ({ ...place, ...resolveVisitWindows(place, startsAt) }));
  const stops = selectNearbyCandidates(
    candidates.filter(({ openRanges }) => openRanges.length > 0),
    startPosition,
  );
  const findLeg = await loadLegs(routePlanner, stops, options);

  const itinerary = solveItinerary({
    stops: stops.map((stop) => ({
      approachMinutes: getWalkMinutes(findLeg(startPosition, stop)),
      visitMinutes: getVisitMinutes(stop),
      openRanges: stop.openRanges,
    })),
    walkMinutes: stops.map((from) => stops.map((to) => getWalkMinutes(findLeg(from, to)))),
    endMinute: getMinutesUntilMidnight(startsAt, (stops[0] ?? places[0]).time_zone),
  });
  const waypoints = [startPosition, ...itinerary.map(({ stopIndex }) => stops[stopIndex])];

  const visits = itinerary.map((visit, index) => {
    const stop = stops[visit.stopIndex];
    const leg = findLeg(waypoints[index], stop);
    return {
      placeId: stop.id,
      arrivesAt: addMinutes(startsAt, visit.arrivalMinute).toISOString(),
      departsAt: addMinutes(startsAt, visit.departureMinute).toISOString(),
      walkMinutes: getWalkMinutes(leg),
      walkMeters: leg?.distanceMeters ?? 0,
      waitMinutes: visit.waitMinutes,
      hasKnownHours: stop.dayStatus !== 'unknown',
    };
  });

  function getSkipReason(candidate: Candidate): SkippedPlace['reason'] {
    if (candidate.dayStatus === 'closed') return 'closed';
    const origin = startPosition ?? waypoints[1];
    return findLeg(origin, candidate) ? 'doesNotFit' : 'noRoute';
  }
  const skipped = candidates
    .filter((candidate) => !waypoints.includes(candidate))
    .map((candidate) => ({ placeId: candidate.id, reason: getSkipReason(candidate) }));
  return { visits, skipped };
}
