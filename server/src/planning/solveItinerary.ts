import type { MinuteRange } from '../opening-hours/timeSpans';

/** All times are whole minutes from the start of the plan. `Infinity` stands for "no route". */
export type ItineraryProblem = {
  stops: {
    /** The walking time from the start position. */
    approachMinutes: number;
    visitMinutes: number;
    /** Sorted and disjoint. A visit lies wholly inside one of them. */
    openRanges: MinuteRange[];
  }[];
  /** `walkMinutes[fromIndex][toIndex]` */
  walkMinutes: number[][];
  /** Every visit starts before this minute. */
  endMinute: number;
};

export type Visit = {
  stopIndex: number;
  arrivalMinute: number;
  waitMinutes: number;
  departureMinute: number;
};

export const ALWAYS_OPEN: MinuteRange[] = [{ start: -Infinity, end: Infinity }];

/** Stands for `Infinity` in integer arrays. */
const UNREACHABLE = 1_000_000;

/** Returns the earliest end of a visit after `arrivalMinute`, or `Infinity` if none fits. */
function getDepartureMinute(
  problem: ItineraryProblem,
  stopIndex: number,
  arrivalMinute: number,
): number {
  const { openRanges, visitMinutes } = problem.stops[stopIndex];
  for (const { start, end } of openRanges) {
    const startMinute = Math.max(arrivalMinute, start);
    if (startMinute >= problem.endMinute) break;
    if (startMinute + visitMinutes <= end) return startMinute + visitMinutes;
  }
  return Infinity;
}

function countBits(bitSet: number): number {
  return bitSet === 0 ? 0 : 1 + countBits(bitSet & (bitSet - 1));
}

function getLowestBitIndex(bitSet: number): number {
  return 31 - Math.clz32(bitSet & -bitSet);
}

/**
 * The Held-Karp algorithm. A state is a bit set of visited stops and the last of them, at the index
 * `visitedSet * stopCount + lastIndex`. Arriving earlier is never worse, since one can wait, so each
 * state needs only its earliest departure.
 */
function calculateDepartures(problem: ItineraryProblem): Int32Array {
  const { stops, walkMinutes } = problem;
  const stopCount = stops.length;
  const setCount = 1 << stopCount;
  const departures = new Int32Array(setCount * stopCount).fill(UNREACHABLE);
  const walkMinutesByDestination = stops.map((_, toIndex) =>
    Int32Array.from(walkMinutes, (row) => Math.min(row[toIndex], UNREACHABLE)),
  );

  for (let visitedSet = 1; visitedSet < setCount; visitedSet++) {
    for (let lastBits = visitedSet; lastBits !== 0; lastBits &= lastBits - 1) {
      const lastIndex = getLowestBitIndex(lastBits);
      const previousSet = visitedSet ^ (1 << lastIndex);
      const minutesToLast = walkMinutesByDestination[lastIndex];
      let arrivalMinute = UNREACHABLE;
      for (let bits = previousSet; bits !== 0; bits &= bits - 1) {
        const index = getLowestBitIndex(bits);
        arrivalMinute = Math.min(
          arrivalMinute,
          departures[previousSet * stopCount + index] + minutesToLast[index],
        );
      }
      const minute = previousSet === 0 ? stops[lastIndex].approachMinutes : arrivalMinute;
      if (minute >= problem.endMinute) continue;
      const departureMinute = getDepartureMinute(problem, lastIndex, minute);
      if (departureMinute < UNREACHABLE)
        departures[visitedSet * stopCount + lastIndex] = departureMinute;
    }
  }
  return departures;
}

/** Returns the largest set of stops that fits and, among those, the one that finishes earliest. */
function findBestSet(departures: Int32Array, stopCount: number): number {
  let best = { visitedSet: 0, visitCount: 0, finishMinute: UNREACHABLE };
  for (let visitedSet = (1 << stopCount) - 1; visitedSet > 0; visitedSet--) {
    const visitCount = countBits(visitedSet);
    if (visitCount < best.visitCount) continue;
    const finishMinute = Math.min(
      ...departures.subarray(visitedSet * stopCount, (visitedSet + 1) * stopCount),
    );
    if (finishMinute < (visitCount > best.visitCount ? UNREACHABLE : best.finishMinute)) {
      best = { visitedSet, visitCount, finishMinute };
    }
  }
  return best.visitedSet;
}

/** Reads the order backwards: each stop follows the one from which it is reached earliest. */
function findBestOrder(problem: ItineraryProblem): number[] {
  const stopCount = problem.stops.length;
  const departures = calculateDepartures(problem);
  const order: number[] = [];
  for (
    let remainingSet = findBestSet(departures, stopCount);
    remainingSet !== 0;
    remainingSet ^= 1 << order[0]
  ) {
    const minutes = problem.walkMinutes.map(
      (row, index) =>
        departures[remainingSet * stopCount + index] + (order.length > 0 ? row[order[0]] : 0),
    );
    order.unshift(minutes.indexOf(Math.min(...minutes)));
  }
  return order;
}

/**
 * Returns the most visits that fit, in the order that finishes earliest. The result is exact; time
 * and memory double with each stop.
 */
export function solveItinerary(problem: ItineraryProblem): Visit[] {
  const visits: Visit[] = [];
  for (const stopIndex of findBestOrder(problem)) {
    const { approachMinutes, visitMinutes } = problem.stops[stopIndex];
    const previousVisit = visits.at(-1);
    const arrivalMinute = previousVisit
      ? previousVisit.departureMinute + problem.walkMinutes[previousVisit.stopIndex][stopIndex]
      : approachMinutes;
    const departureMinute = getDepartureMinute(problem, stopIndex, arrivalMinute);
    const waitMinutes = departureMinute - visitMinutes - arrivalMinute;
    visits.push({ stopIndex, arrivalMinute, waitMinutes, departureMinute });
  }
  return visits;
}
