import type { Position } from '@contract/common';
import { convertToRadians } from '@contract/distance';
import type { BoundingBox } from '@contract/search';

/** At `zoom`, the Web Mercator world is `TILE_SIZE * 2 ** zoom` points wide. */
export type MapCamera = { center: Position; zoom: number };

export type Size = { width: number; height: number };

/** Points from the north-west corner of the world. */
export type WorldPoint = { x: number; y: number };

export const TILE_SIZE = 256;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function projectPosition({ lat, lng }: Position, zoom: number): WorldPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(convertToRadians(lat)));
  return { x: (0.5 + lng / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectPoint({ x, y }: WorldPoint, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `positions` within `size`. */
export function fitCamera(positions: Position[], size: Size, maxZoom: number): MapCamera {
  const points = positions.map((position) => projectPosition(position, 0));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    Math.max(1, size.width) / (maxX - minX),
    Math.max(1, size.height) / (maxY - minY),
  );
  return {
    center: unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, 0),
    zoom: clampNumber(Math.log2(scale), MIN_ZOOM, maxZoom),
  };
}

/** Moves the centre of the camera `offsetX` points east and `offsetY` points south. */
export function panCamera(
  { center, zoom }: MapCamera,
  offsetX: number,
  offsetY: number,
): MapCamera {
  const { x, y } = projectPosition(center, zoom);
  return { center: unprojectPoint({ x: x + offsetX, y: y + offsetY }, zoom), zoom };
}

const SEARCH_GRID_SIZE = 128;

/**
 * Returns the viewport extended to the lines of a fixed grid, so that nearly equal viewports share
 * one cached request.
 */
export function getSearchBounds({ center, zoom }: MapCamera, size: Size): BoundingBox {
  const gridZoom = Math.round(zoom);
  const halfScale = 2 ** (gridZoom - zoom) / 2;
  const { x, y } = projectPosition(center, gridZoom);

  function getCorner(sign: 1 | -1, round: (value: number) => number): Position {
    const column = round((x + sign * size.width * halfScale) / SEARCH_GRID_SIZE);
    const row = round((y + sign * size.height * halfScale) / SEARCH_GRID_SIZE);
    return unprojectPoint({ x: column * SEARCH_GRID_SIZE, y: row * SEARCH_GRID_SIZE }, gridZoom);
  }

  const northWest = getCorner(-1, Math.floor);
  const southEast = getCorner(1, Math.ceil);
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

export function isInBounds(
  { lat, lng }: Position,
  [west, south, east, north]: BoundingBox,
): boolean {
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}
