import { isAtStop, listExpectedStopIndexes } from './arrival';
import { FORUM, ROME_WALK } from '../../dev/fakes/app/fixedRecords';
import { createFix } from '../../dev/testing/app/positionFixes';

test.each([
  [29, true],
  [31, false],
])('a fix %i m from the stop is an arrival: %s', (northMeters, isExpected) => {
  expect(isAtStop(createFix(FORUM, { northMeters }), FORUM)).toBe(isExpected);
});

test.each([65, null])('a fix with accuracy %p is ignored', (accuracyMeters) => {
  expect(isAtStop(createFix(FORUM, { accuracyMeters }), FORUM)).toBe(false);
});

test('a fix at the end of the route is an arrival, however far the centre is', () => {
  const routeEnd = createFix(FORUM, { northMeters: 250 });
  expect(isAtStop(routeEnd, FORUM, routeEnd)).toBe(true);
});

test.each([
  { currentIndex: 0, reachedIndex: null, expectedIndexes: [0, 1] },
  { currentIndex: 0, reachedIndex: 0, expectedIndexes: [1] },
  { currentIndex: 2, reachedIndex: null, expectedIndexes: [3] },
  { currentIndex: 1, reachedIndex: 2, expectedIndexes: [3] },
  { currentIndex: 3, reachedIndex: 3, expectedIndexes: [] },
])(
  'currentIndex $currentIndex with reachedIndex $reachedIndex expects stops $expectedIndexes',
  ({ expectedIndexes, ...indexes }) => {
    expect(listExpectedStopIndexes({ walk: ROME_WALK, ...indexes })).toEqual(expectedIndexes);
  },
);
