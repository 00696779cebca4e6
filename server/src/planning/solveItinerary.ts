import type { MinuteRange } from '../opening-hours/timeSpans';

/** All times are minutes from the start of the plan. `Infinity` stands for "no route". */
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

/**
 * The Held-Karp algorithm. A state is a bit set of visited stops and the last of them. Arriving
 * earlier is never worse, since one can wait, so each state needs only its earliest departure.
 */
function findBestOrder(problem: ItineraryProblem): number[] {
  const { stops, walkMinutes } = problem;
  const stopCount = stops.length;
  const setCount = 2 ** stopCount;
  const departureMinutes = new Float64Array(setCount * stopCount).fill(Infinity);
  const previousStates = new Int32Array(setCount * stopCount).fill(-1);
  let best = { state: -1, visitCount: 0, departureMinute: Infinity };

  for (let visitedSet = 1; visitedSet < setCount; visitedSet++) {
    const visitCount = countBits(visitedSet);
    for (let lastIndex = 0; lastIndex < stopCount; lastIndex++) {
      const previousSet = visitedSet & ~(1 << lastIndex);
      if (previousSet === visitedSet) continue;
      const state = visitedSet * stopCount + lastIndex;

      let arrivalMinute = previousSet === 0 ? stops[lastIndex].approachMinutes : Infinity;
      for (let previousIndex = 0; previousIndex < stopCount; previousIndex++) {
        const previousState = previousSet * stopCount + previousIndex;
        if (departureMinutes[previousState] >= arrivalMinute) continue;
        const minute = departureMinutes[previousState] + walkMinutes[previousIndex][lastIndex];
        if (minute < arrivalMinute) {
          arrivalMinute = minute;
          previousStates[state] = previousState;
        }
      }

      const departureMinute = getDepartureMinute(problem, lastIndex, arrivalMinute);
      departureMinutes[state] = departureMinute;
      if (departureMinute === Infinity || visitCount < best.visitCount) continue;
      if (visitCount > best.visitCount || departureMinute < best.departureMinute) {
        best = { state, visitCount, departureMinute };
      }
    }
  }

  const order: number[] = [];
  for (let state = best.state; state !== -1; state = previousStates[state]) {
    order.unshift(state % stopCount);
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
