import { sql } from 'kysely';

import type { PhotoRow } from './photoTables';
import type { Database } from '../database/database';
import { PREPARED } from '../database/preparedStatements';

/** Returns the photos of `subjectIds` in gallery order. */
export async function findPhotos(database: Database, subjectIds: string[]): Promise<PhotoRow[]> {
  if (subjectIds.length === 0) return [];
  return database
    .selectFrom('photos')
    .selectAll()
    .where(sql<boolean>`subject_id = any(${subjectIds})`)
    .orderBy('sort_index')
    .orderBy('file_hash')
    .modifyEnd(PREPARED)
    .execute();
}

export async function upsertPhoto(database: Database, photo: PhotoRow): Promise<void> {
  await database
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.columns(['subject_id', 'file_hash']).doUpdateSet(photo))
    .execute();
}

export async function deletePhoto(database: Database, photo: PhotoRow): Promise<void> {
  await database
    .deleteFrom('photos')
    .where('subject_id', '=', photo.subject_id)
    .where('file_hash', '=', photo.file_hash)
    .execute();
}

export async function isPhotoFileReferenced(
  database: Database,
  fileHash: string,
): Promise<boolean> {
  const photo = await database
    .selectFrom('photos')
    .select('subject_id')
    .where('file_hash', '=', fileHash)
    .limit(1)
    .executeTakeFirst();
  return photo !== undefined;
}
