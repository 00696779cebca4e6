import { readFile, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import type { PhotoDownloader } from './photoDownloader';
import type { ManifestRow } from './photoManifest';
import { assertPhotoByteCount, hasPhotoFiles, storePhotoFiles } from './photoStorage';
import type { Database } from '../../database/database';
import { hashContent } from '../hashContent';
import { SkippedRecordError } from '../skippedRecordError';

export type PhotoSourceDependencies = {
  database: Database;
  dataDirectory: string;
  /** Without it, rows that need a download are skipped. */
  downloadPhoto?: PhotoDownloader;
};

const URL_PATTERN = /^[a-z]+:\/\//i;

async function readLocalPhoto({ manifestPath, file }: ManifestRow): Promise<Buffer> {
  const filePath = resolve(dirname(manifestPath), file.replaceAll('\\', '/'));
  const stats = await stat(filePath).catch(() => undefined);
  if (!stats?.isFile()) throw new SkippedRecordError('file does not exist');
  assertPhotoByteCount(stats.size);
  return readFile(filePath);
}

async function copyRemotePhoto(
  { database, dataDirectory, downloadPhoto }: PhotoSourceDependencies,
  url: string,
): Promise<string> {
  if (!/^https:/i.test(url)) throw new SkippedRecordError('URL is not https');
  const urlHash = hashContent(url);
  const download = await database
    .selectFrom('photo_downloads')
    .select('file_hash')
    .where('url_hash', '=', urlHash)
    .executeTakeFirst();
  if (download && hasPhotoFiles(dataDirectory, download.file_hash)) return download.file_hash;

  if (!downloadPhoto) throw new SkippedRecordError('a download requires --contact');
  const fileHash = await storePhotoFiles(dataDirectory, await downloadPhoto(url));
  await database
    .insertInto('photo_downloads')
    .values({ url_hash: urlHash, file_hash: fileHash })
    .onConflict((conflict) => conflict.column('url_hash').doUpdateSet({ file_hash: fileHash }))
    .execute();
  return fileHash;
}

/** Copies the photo at the path or URL of `row` into `dataDirectory`, and returns its file hash. */
export async function copyPhoto(
  dependencies: PhotoSourceDependencies,
  row: ManifestRow,
): Promise<string> {
  if (URL_PATTERN.test(row.file)) return copyRemotePhoto(dependencies, row.file);
  return storePhotoFiles(dependencies.dataDirectory, await readLocalPhoto(row));
}
