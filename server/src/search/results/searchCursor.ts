import { hash } from 'node:crypto';

import { z } from 'zod';

import { idSchema, positionSchema } from '@contract/common';
import type { SearchQuery } from '@contract/search';

import { createInvalidInputError } from '../../http/httpError';
import { getPosition } from '../geography';

const sortKeySchema = z.tuple([z.number(), idSchema]).optional();

const cursorSchema = z.object({
  queryHash: z.string(),
  /** The time and the position of the first page, which later pages keep so that no item moves. */
  startedAt: z.iso.datetime().startsWith('2'),
  position: positionSchema.optional(),
  /** The number of items on the earlier pages. */
  offset: z.int().min(0),
  lastKeys: z.object({ place: sortKeySchema, walk: sortKeySchema, event: sortKeySchema }),
});
export type SearchCursor = z.infer<typeof cursorSchema>;

function hashQuery({ q, cityId, bbox, category, amenities, sort }: SearchQuery): string {
  return hash('sha1', JSON.stringify([q, cityId, bbox, category, amenities, sort])).slice(0, 8);
}

export function encodeCursor(cursor: SearchCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeCursor(text: string): SearchCursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

/** Returns the state that `query.cursor` holds, or the state of a first page. */
export function readCursor(query: SearchQuery): SearchCursor {
  const queryHash = hashQuery(query);
  if (!query.cursor) {
    const startedAt = new Date().toISOString();
    return { queryHash, startedAt, position: getPosition(query), offset: 0, lastKeys: {} };
  }
  const cursor = decodeCursor(query.cursor);
  if (cursor?.queryHash !== queryHash) {
    throw createInvalidInputError('cursor: must be a nextCursor of a search with these parameters');
  }
  return cursor;
}
