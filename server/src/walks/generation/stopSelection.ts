import { calculateDistanceMeters } from '@contract/distance';

import type { WalkTheme } from './walkThemes';
import type { PlaceRow } from '../../places/placeTables';
import { ALWAYS_OPEN, solveItinerary } from '../../planning/solveItinerary';
import type { LegMatrix, RoutePlanner } from '../../routing/routePlanner';
import { measureWalk } from '../saveWalk';
import { getVisitMinutes } from '../stops';

export const MIN_GENERATED_STOP_COUNT = 4;
const MAX_GENERATED_STOP_COUNT = 8;
const MIN_WALK_METERS = 1000;
const MAX_WALK_METERS = 5000;
const MAX_LEG_METERS = 2000;

/** Once a walk has enough stops, it gains none that would take its visits past this. */
const MAX_VISIT_MINUTES = 330;

const AREA_RADIUS_METERS = 1500;
const SHORTLIST_LENGTH = 14;

/** The least distance between two stops. A wider one is tried when the walk is too short. */
const STOP_SPACINGS_METERS = [100, 250, 400];

function filterBySpacing(places: PlaceRow[], theme: WalkTheme, spacingMeters: number): PlaceRow[] {
  const shortlist: PlaceRow[] = [];
  for (const place of places) {
    const isApart = shortlist.every(
      (other) => calculateDistanceMeters(place, other) >= spacingMeters,
    );
    // Twice the limit leaves alternatives, without one category filling the shortlist.
    if (isApart && countCategory(shortlist, place) < 2 * getMaxStopCount(theme, place)) {
      shortlist.push(place);
    }
    if (shortlist.length === SHORTLIST_LENGTH) break;
  }
  return shortlist;
}

function countCategory(places: PlaceRow[], { category }: PlaceRow): number {
  return places.filter((place) => place.category === category).length;
}

function getMaxStopCount(theme: WalkTheme, { category }: PlaceRow): number {
  return theme.maxStopCounts[category] ?? 0;
}

/** Squaring makes one famous sight count for more than several minor ones. */
function scorePlaces(places: PlaceRow[]): number {
  return places
    .slice(0, MAX_GENERATED_STOP_COUNT)
    .reduce((total, { prominence }) => total + prominence ** 2, 0);
}

/** Returns the best candidates of the city's best walkable area. */
function selectShortlist(
  candidates: PlaceRow[],
  theme: WalkTheme,
  spacingMeters: number,
): PlaceRow[] {
  return candidates
    .map((center) =>
      candidates.filter((place) => calculateDistanceMeters(center, place) <= AREA_RADIUS_METERS),
    )
    .map((places) => filterBySpacing(places, theme, spacingMeters))
    .filter((places) => places.length >= MIN_GENERATED_STOP_COUNT)
    .reduce((best, places) => (scorePlaces(places) > scorePlaces(best) ? places : best), []);
}

/** Returns `indexes` in the order of their shortest walk, or undefined if that is too long. */
function findShortestOrder(indexes: number[], matrix: LegMatrix): number[] | undefined {
  const getLegMeters = (fromIndex: number, toIndex: number): number => {
    const meters = matrix[fromIndex][toIndex]?.distanceMeters ?? Infinity;
    return meters <= MAX_LEG_METERS ? meters : Infinity;
  };
  // With metres for minutes and no opening hours, the earliest finish is the shortest walk.
  const visits = solveItinerary({
    stops: indexes.map(() => ({ approachMinutes: 0, visitMinutes: 0, openRanges: ALWAYS_OPEN })),
    walkMinutes: indexes.map((from) => indexes.map((to) => getLegMeters(from, to))),
    endMinute: MAX_WALK_METERS,
  });
  return visits.length === indexes.length
    ? visits.map(({ stopIndex }) => indexes[stopIndex])
    : undefined;
}

/** Adds places in order of prominence, from `firstIndex` on, while the walk keeps to its limits. */
function selectStopsGreedily(
  shortlist: PlaceRow[],
  { theme, matrix, firstIndex }: { theme: WalkTheme; matrix: LegMatrix; firstIndex: number },
): PlaceRow[] {
  let order = [firstIndex];
  for (let index = firstIndex + 1; index < shortlist.length; index++) {
    const place = shortlist[index];
    const stops = [...order, index].map((stopIndex) => shortlist[stopIndex]);
    const visitMinutes = stops.reduce((total, stop) => total + getVisitMinutes(stop), 0);
    if (stops.length > MAX_GENERATED_STOP_COUNT) break;
    if (stops.length > MIN_GENERATED_STOP_COUNT && visitMinutes > MAX_VISIT_MINUTES) continue;
    if (countCategory(stops, place) > getMaxStopCount(theme, place)) continue;
    order = findShortestOrder([...order, index], matrix) ?? order;
  }
  return order.map((index) => shortlist[index]);
}

/** Returns the stops of a walk in walking order. `candidates` are sorted by prominence. */
export async function selectStops(
  routePlanner: RoutePlanner,
  theme: WalkTheme,
  candidates: PlaceRow[],
): Promise<PlaceRow[] | undefined> {
  for (const spacingMeters of STOP_SPACINGS_METERS) {
    const shortlist = selectShortlist(candidates, theme, spacingMeters);
    if (shortlist.length === 0) break;
    const matrix = await routePlanner.findLegMatrix({ positions: shortlist, stepFree: false });
    // The most prominent place may be unreachable from the others, so each is tried as the first.
    for (const firstIndex of shortlist.keys()) {
      const stops = selectStopsGreedily(shortlist, { theme, matrix, firstIndex });
      if (stops.length < MIN_GENERATED_STOP_COUNT) continue;
      const { total_meters } = await measureWalk(routePlanner, stops);
      if (total_meters >= MIN_WALK_METERS && total_meters <= MAX_WALK_METERS) return stops;
      break;
    }
  }
  return undefined;
}
