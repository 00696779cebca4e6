import { Actor } from '@valhallajs/valhallajs';

import type { Position } from '@contract/common';
import { REQUEST_TIMEOUT_MS } from '@contract/limits';

import type { RoutePlanner } from './routePlanner';
import { createTaskQueue } from './taskQueue';
import { findCurrentTileSet } from './tileSets';
import { createValhallaConfig } from './valhallaConfig';
import { requestLegMatrix, requestRoute } from './valhallaRequests';

const QUEUE_LIMITS = { maxPendingCount: 256, timeoutMs: REQUEST_TIMEOUT_MS };

/** Near a pole, Valhalla's search for a street is slow or throws. */
const MAX_LATITUDE = 83;

/**
 * Actors are never released. The binding keys its native state by an actor's memory address, so a
 * new actor at the address of a collected one would read the old tiles.
 */
const actorByDirectory = new Map<string, Actor>();

function findActor(dataDirectory: string, positions: Position[]): Actor | undefined {
  if (positions.some(({ lat }) => Math.abs(lat) > MAX_LATITUDE)) return undefined;
  const directory = findCurrentTileSet(dataDirectory)?.directory;
  if (!directory) return undefined;
  if (!actorByDirectory.has(directory)) {
    actorByDirectory.set(directory, new Actor(createValhallaConfig(directory)));
  }
  return actorByDirectory.get(directory);
}

/** Each call uses the tiles that are current in `dataDirectory`, and finds no route without any. */
export function createValhallaRoutePlanner(dataDirectory: string): RoutePlanner {
  // Valhalla runs on libuv's four threads. One stays free for files, DNS and compression, and a
  // slow matrix never delays a route.
  const enqueueRoute = createTaskQueue({ concurrency: 2, ...QUEUE_LIMITS });
  const enqueueMatrix = createTaskQueue({ concurrency: 1, ...QUEUE_LIMITS });
  return {
    findRoute: (query) =>
      enqueueRoute(async () => {
        const actor = findActor(dataDirectory, [query.from, query.to]);
        return actor ? requestRoute(actor, query) : null;
      }),
    findLegMatrix: (query) =>
      enqueueMatrix(async () => {
        const actor = findActor(dataDirectory, query.positions);
        if (actor) return requestLegMatrix(actor, query);
        return query.positions.map(() => query.positions.map(() => null));
      }),
  };
}
