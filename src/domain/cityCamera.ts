import type { Position } from '@contract/common';

import { sortByDistance } from './itemDistance';
import { fitCamera, type MapCamera, type Size } from './mapCamera';

const DEFAULT_ZOOM = 13;
const MAX_CITY_ZOOM = 15;

/** Leaves out the sights farthest from the centre, which would shrink the rest into one cluster. */
const FRAMED_SIGHT_FRACTION = 0.7;

/** Frames the central `topSights`, because a city's official centre can be far from them. */
export function getCityCamera(center: Position, topSights: Position[], size: Size): MapCamera {
  if (topSights.length === 0) return { center, zoom: DEFAULT_ZOOM };
  const framedCount = Math.ceil(topSights.length * FRAMED_SIGHT_FRACTION);
  return fitCamera(sortByDistance(topSights, center).slice(0, framedCount), size, MAX_CITY_ZOOM);
}
