import fc from 'fast-check';

import { projectPosition } from './mapCamera';
import {
  CLUSTER_RADIUS_POINTS,
  clusterItems,
  mergeViewportItems,
  RETAINED_ITEM_LIMIT,
} from './mapItems';

const BOUNDS = [12, 41, 13, 42];

function createItem(id, lat = 41.9, lng = 12.5) {
  return { kind: 'place', id, lat, lng };
}

function listIds(items) {
  return items.map(({ id }) => id);
}

const offsetArbitrary = fc.nat(2000).map((value) => value / 100_000);
const itemsArbitrary = fc
  .array(fc.tuple(offsetArbitrary, offsetArbitrary), { maxLength: 40, size: 'max' })
  .map((offsets) =>
    offsets.map(([north, east], index) => createItem(`item-${index}`, 41.9 + north, 12.5 + east)),
  );

function assertForAnyItems(predicate) {
  fc.assert(fc.property(itemsArbitrary, fc.integer({ min: 10, max: 20 }), predicate), { seed: 1 });
}

describe('clusterItems', () => {
  test('puts each item in exactly one cluster', () => {
    assertForAnyItems((items, zoom) => {
      expect(listIds(clusterItems(items, zoom).flat()).sort()).toEqual(listIds(items).sort());
    });
  });

  test('keeps the first items of clusters a radius apart', () => {
    assertForAnyItems((items, zoom) => {
      const points = clusterItems(items, zoom).map(([item]) => projectPosition(item, zoom));
      const distances = points.flatMap((point, index) =>
        points.slice(index + 1).map(({ x, y }) => Math.hypot(x - point.x, y - point.y)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(CLUSTER_RADIUS_POINTS - 1);
    });
  });

  test('keeps the first item of every cluster when items are appended', () => {
    assertForAnyItems((items, zoom) => {
      const listFirstIds = (input) => clusterItems(input, zoom).map(([{ id }]) => id);
      expect(listFirstIds(items)).toEqual(expect.arrayContaining(listFirstIds(items.slice(0, 10))));
    });
  });
});

describe('mergeViewportItems', () => {
  test('keeps the shown items first, without duplicates', () => {
    const shownItems = [createItem('a'), createItem('b')];
    const loadedItems = [createItem('c'), createItem('b')];
    expect(listIds(mergeViewportItems(shownItems, loadedItems, BOUNDS))).toEqual(['a', 'b', 'c']);
  });

  test('drops a shown item that is outside the bounds', () => {
    expect(mergeViewportItems([createItem('far', 30, 31)], [], BOUNDS)).toEqual([]);
  });

  test('drops an item with no position', () => {
    expect(mergeViewportItems([], [createItem('online', null, null)], BOUNDS)).toEqual([]);
  });

  test('limits the number of retained items', () => {
    const shownItems = Array.from({ length: 1000 }, (_value, index) => createItem(String(index)));
    expect(mergeViewportItems(shownItems, [], BOUNDS)).toHaveLength(RETAINED_ITEM_LIMIT);
  });
});
