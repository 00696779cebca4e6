import { resolve } from 'node:path';

import type { ValhallaConfig } from '@valhallajs/valhallajs';

// The output of `valhalla_build_config`, which needs Python, without its file paths.
import defaults from './valhallaDefaults.json';

/** A position farther than this from every street has no route. */
const MAX_SNAP_METERS = 250;

/** Each thread of libuv's pool has a tile cache of its own. */
const TILE_CACHE_BYTES = 128 * 1024 * 1024;

export function createValhallaConfig(tileSetDirectory: string): ValhallaConfig {
  const { mjolnir, loki, thor } = defaults;
  return {
    ...defaults,
    // Valhalla's log lines hold coordinates.
    logging: { type: '' },
    mjolnir: {
      ...mjolnir,
      tile_dir: resolve(tileSetDirectory, 'tiles'),
      admin: resolve(tileSetDirectory, 'admins.sqlite'),
      max_cache_size: TILE_CACHE_BYTES,
      use_lru_mem_cache: true,
      pedestrian_areas: true,
      // Road hierarchies and their shortcuts serve only vehicles.
      hierarchy: false,
      shortcuts: false,
      include_driving: false,
      include_bicycle: false,
    },
    loki: {
      ...loki,
      // The connectivity check would fail a whole matrix for one unconnected position.
      use_connectivity: false,
      service_defaults: { ...loki.service_defaults, search_cutoff: MAX_SNAP_METERS },
    },
    thor: {
      ...thor,
      // Its times equal those of single routes; the default algorithm's can be much longer.
      source_to_target_algorithm: 'timedistancematrix',
      // Seconds of cost that the search goes on after it finds a route. The default suits cars.
      bidirectional_astar: { ...thor.bidirectional_astar, threshold_delta: 60 },
    },
  };
}
