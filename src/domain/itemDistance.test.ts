import { sortByDistance } from './itemDistance';

test('an item with no position sorts last', () => {
  const items = [
    { lat: null, lng: null },
    { lat: 2, lng: 0 },
    { lat: 1, lng: 0 },
  ];
  expect(sortByDistance(items, { lat: 0, lng: 0 })).toEqual(items.toReversed());
});
