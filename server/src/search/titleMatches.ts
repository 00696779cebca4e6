import { type RawBuilder, sql } from 'kysely';

import { matchesTitles, type SearchText } from './searchText';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import type { Localized } from '../places/placeTables';

const MAX_COMPARED_TITLE_COUNT = 1000;

/**
 * Returns the IDs of the rows of `candidates`, an ordered query for `id` and `title`, that match
 * `text` by their title or by `tag`.
 */
export async function findIdsByTitle(
  database: Database,
  candidates: RawBuilder<unknown>,
  text: SearchText,
  tag: 'walk' | 'event',
): Promise<string[]> {
  const { rows } = await sql<{ id: string; title: Localized<string> }>`
    ${candidates} limit ${sql.lit(MAX_COMPARED_TITLE_COUNT)} ${PREPARED}
  `.execute(database);
  return rows
    .filter(({ title }) => matchesTitles(text, Object.values(title), tag))
    .map(({ id }) => id);
}
