import type { ItemKind, SearchResult } from './searchResults';

type ResultsByKind = Record<ItemKind, SearchResult[]>;

/** The repeating order of kinds in a list by relevance. */
const KIND_PATTERN: ItemKind[] = [
  'place',
  'place',
  'place',
  'walk',
  'place',
  'place',
  'place',
  'event',
  'place',
  'place',
];

/** Returns the most walks, or events, that `itemCount` items can hold beside `placeCount` places. */
export function countOtherKindSlots(itemCount: number, placeCount: number): number {
  return Math.max(Math.ceil(itemCount / KIND_PATTERN.length), itemCount - placeCount);
}

export function mergeByScore({ place, walk, event }: ResultsByKind): SearchResult[] {
  return [...place, ...walk, ...event].sort((first, second) => second.score - first.score);
}

/**
 * Interleaves the kinds, continuing a list that already has `offset` items. The turn of an exhausted
 * kind goes to the first kind that has results left.
 */
export function interleaveKinds(results: ResultsByKind, offset: number): SearchResult[] {
  const queues = { place: [...results.place], walk: [...results.walk], event: [...results.event] };
  const interleaved: SearchResult[] = [];
  for (;;) {
    const kind = KIND_PATTERN[(offset + interleaved.length) % KIND_PATTERN.length];
    const result =
      queues[kind].shift() ?? queues.place.shift() ?? queues.walk.shift() ?? queues.event.shift();
    if (!result) return interleaved;
    interleaved.push(result);
  }
}
