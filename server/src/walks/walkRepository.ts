import { sql } from 'kysely';

import type { WalkRow } from './walkTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';
import { formatTitleTerms } from '../search/titleTerms';

export function findWalkRow(database: Database, id: string): Promise<WalkRow | undefined> {
  return database
    .selectFrom('walks')
    .selectAll()
    .where('id', '=', id)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export async function upsertWalkRow(
  database: Database,
  row: Omit<WalkRow, 'title_terms'>,
): Promise<void> {
  const values = {
    ...row,
    title: JSON.stringify(row.title),
    description: JSON.stringify(row.description),
    title_terms: formatTitleTerms(row.title, 'walk'),
  };
  await database
    .insertInto('walks')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

/** Takes a city's walks of one origin out of search, except `keptIds`. Returns their count. */
export async function unlistOtherWalks(
  database: Database,
  { cityId, origin, keptIds }: { cityId: string; origin: WalkRow['origin']; keptIds: string[] },
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('walks')
    .set({ is_listed: false })
    .where('city_id', '=', cityId)
    .where('origin', '=', origin)
    .where('is_listed', '=', true)
    .where(sql<boolean>`id <> all(${keptIds})`)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
