import Supercluster from 'supercluster';

import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';
import type { BoundingBox } from '@contract/search';
import type { SearchItem } from '@contract/searchItems';

import { isInBounds, TILE_SIZE } from './mapCamera';

export type MapItem = SearchItem & Position;

/** The number of items requested for a viewport. The server returns the most prominent. */
export const VIEWPORT_ITEM_LIMIT = 100;

/** The number of items kept from earlier viewports. */
export const RETAINED_ITEM_LIMIT = 400;

export const CLUSTER_RADIUS_POINTS = 52;

const SAME_POSITION_METERS = 5;

export function getItemKey({ kind, id }: SearchItem): string {
  return `${kind}/${id}`;
}

function hasPosition(item: SearchItem): item is MapItem {
  return item.lat !== null && item.lng !== null;
}

/**
 * Adds `loadedItems` to those of `shownItems` that are still within `bounds`. Clustering depends
 * on the order of its input, so the shown items stay first and their pins stay where they are.
 */
export function mergeViewportItems(
  shownItems: MapItem[],
  loadedItems: SearchItem[],
  bounds: BoundingBox,
): MapItem[] {
  const retainedItems = shownItems
    .filter((item) => isInBounds(item, bounds))
    .slice(0, RETAINED_ITEM_LIMIT);
  const items = [...retainedItems, ...loadedItems.filter(hasPosition)];
  return [...new Map(items.map((item) => [getItemKey(item), item])).values()];
}

/**
 * Groups the items whose pins would overlap at the integer `zoom`, indexing only that level. Each
 * cluster keeps the order of `items`, and the first items of two clusters never overlap.
 */
export function clusterItems<Item extends Position>(items: Item[], zoom: number): Item[][] {
  const index = new Supercluster<{ indexes: number[] }, { indexes: number[] }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    map: ({ indexes }) => ({ indexes: [...indexes] }),
    reduce: (cluster, { indexes }) => cluster.indexes.push(...indexes),
  });
  index.load(
    items.map(({ lat, lng }, itemIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { indexes: [itemIndex] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties }) => properties.indexes.sort((first, second) => first - second))
    .map((indexes) => indexes.map((itemIndex) => items[itemIndex]));
}

/** Returns whether `positions` are so close that zooming in would not separate their pins. */
export function areColocated(positions: Position[]): boolean {
  return positions.every(
    (position) => calculateDistanceMeters(position, positions[0]) <= SAME_POSITION_METERS,
  );
}
