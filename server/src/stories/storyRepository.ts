import type { StoryRow } from './storyTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';

export type StoryKey = Pick<StoryRow, 'place_id' | 'lang' | 'model'>;

export function findStoryRow(database: Database, key: StoryKey): Promise<StoryRow | undefined> {
  return database
    .selectFrom('stories')
    .selectAll()
    .where((builder) => builder.and(key))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export async function saveStoryRow(database: Database, row: StoryRow): Promise<void> {
  await database
    .insertInto('stories')
    .values(row)
    .onConflict((conflict) => conflict.columns(['place_id', 'lang', 'model']).doUpdateSet(row))
    .execute();
}
