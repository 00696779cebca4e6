import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

import type { Position } from '@contract/common';

const MAX_CACHED_TILE_COUNT = 16;

// The default cache keeps every boundary tile that it has read.
setCache({ store: new LRUCache({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns the IANA time zone of `position`, or undefined in international waters. */
export function findTimeZone({ lat, lng }: Position): string | undefined {
  return find(lat, lng).find((timeZone) => !timeZone.startsWith('Etc/'));
}
