import { type RawBuilder, sql } from 'kysely';

import type { SearchItem } from '@contract/searchItems';

import type { Database } from '../../database/database';
import { loadGalleries } from '../../photos/galleries';

export type ItemKind = SearchItem['kind'];

/** The results of one kind are in descending order of this key. */
type SortKey = [score: number, id: string];

export type PageRequest = { after?: SortKey; limit: number };

export type SearchResult<Item extends SearchItem = SearchItem> = {
  /** Its `photo` is null until `attachPhotos`. */
  item: Item;
  score: number;
  photoSubjectIds: (string | null)[];
};

/** Returns the condition that a row, with an `id` and `score`, follows `page.after`. */
export function isAfterKey(score: RawBuilder<number>, { after }: PageRequest): RawBuilder<boolean> {
  return after ? sql`(${score}, id) < (${after[0]}::float8, ${after[1]})` : sql`true`;
}

/** Makes `condition` a plain filter, so that the index of another condition drives the scan. */
export function excludeFromIndexes(condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`coalesce(${condition}, false)`;
}

export async function attachPhotos<Item extends SearchItem>(
  database: Database,
  results: SearchResult<Item>[],
): Promise<Item[]> {
  const galleries = await loadGalleries(
    database,
    results.map(({ photoSubjectIds }) => photoSubjectIds),
  );
  return results.map(({ item }, index) => ({
    ...item,
    photo: galleries[index].cardPhotos[0] ?? null,
  }));
}
