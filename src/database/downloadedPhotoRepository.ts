import { fromByteArray as encodeBase64 } from 'base64-js';

import type { SqlExecutor } from './sqlConnection';

export async function writeDownloadedPhoto(
  executor: SqlExecutor,
  url: string,
  webp: Uint8Array,
): Promise<void> {
  await executor.runStatement('REPLACE INTO downloaded_photos (url, webp) VALUES (?, ?)', [
    url,
    webp,
  ]);
}

/** Returns a data URI, or null if no download holds the photo at `url`. */
export async function readDownloadedPhotoUri(
  executor: SqlExecutor,
  url: string,
): Promise<string | null> {
  const [row] = await executor.getRows<{ webp: Uint8Array }>(
    'SELECT webp FROM downloaded_photos WHERE url = ?',
    [url],
  );
  return row ? `data:image/webp;base64,${encodeBase64(row.webp)}` : null;
}
