import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ALWAYS_OPEN, solveItinerary } from './solveItinerary';

const walkTime = fc.oneof(
  { weight: 9, arbitrary: fc.integer({ min: 0, max: 60 }) },
  { weight: 1, arbitrary: fc.constant(Infinity) },
);

const twoRanges = fc
  .uniqueArray(fc.integer({ min: -60, max: 700 }), { minLength: 4, maxLength: 4 })
  .map((minutes) => minutes.toSorted((first, second) => first - second))
  .map((minutes) => [0, 2].map((index) => ({ start: minutes[index], end: minutes[index + 1] })));

const stop = fc.record({
  approachMinutes: walkTime,
  visitMinutes: fc.integer({ min: 5, max: 90 }),
  openRanges: fc.oneof(twoRanges, fc.constant(ALWAYS_OPEN)),
});

const problems = fc.integer({ min: 1, max: 8 }).chain((stopCount) => {
  const length = { minLength: stopCount, maxLength: stopCount };
  return fc.record({
    stops: fc.array(stop, length),
    walkMinutes: fc.array(fc.array(walkTime, length), length),
    endMinute: fc.integer({ min: 100, max: 900 }),
  });
});

/** Tries every order of every subset of the stops. */
function solveByBruteForce(problem, order = [], finishMinute = 0) {
  let best = { visitCount: order.length, finishMinute };
  problem.stops.forEach(({ approachMinutes, visitMinutes, openRanges }, index) => {
    if (order.includes(index)) return;
    const arrivalMinute =
      finishMinute + (problem.walkMinutes[order.at(-1)]?.[index] ?? approachMinutes);
    const range = openRanges.find(
      ({ start, end }) => Math.max(start, arrivalMinute) + visitMinutes <= end,
    );
    const startMinute = Math.max(range?.start ?? Infinity, arrivalMinute);
    if (startMinute >= problem.endMinute) return;
    const result = solveByBruteForce(problem, [...order, index], startMinute + visitMinutes);
    if ((result.visitCount - best.visitCount || best.finishMinute - result.finishMinute) > 0)
      best = result;
  });
  return best;
}

test('matches brute force in visit count and finish time for up to 8 stops', () => {
  fc.assert(
    fc.property(problems, (problem) => {
      const visits = solveItinerary(problem);
      const finishMinute = visits.at(-1)?.departureMinute ?? 0;
      expect({ visitCount: visits.length, finishMinute }).toEqual(solveByBruteForce(problem));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('keeps every visit inside an open range', () => {
  fc.assert(
    fc.property(problems, (problem) =>
      solveItinerary(problem).every(({ stopIndex, arrivalMinute, waitMinutes, departureMinute }) =>
        problem.stops[stopIndex].openRanges.some(
          ({ start, end }) => start <= arrivalMinute + waitMinutes && departureMinute <= end,
        ),
      ),
    ),
    { seed: 2, numRuns: 300 },
  );
});

test('visits no stop twice', () => {
  fc.assert(
    fc.property(problems, (problem) => {
      const stopIndexes = solveItinerary(problem).map(({ stopIndex }) => stopIndex);
      expect(stopIndexes).toEqual([...new Set(stopIndexes)]);
    }),
    { seed: 3 },
  );
});

test('has no visits for no stops', () => {
  expect(solveItinerary({ stops: [], walkMinutes: [], endMinute: 600 })).toEqual([]);
});
