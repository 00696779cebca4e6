import { join } from 'node:path';

export const PHOTO_URL_PATH = '/photos';

export const PHOTO_SIZES = ['full', 'card'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getPhotoDirectory(dataDirectory: string): string {
  return join(dataDirectory, 'photos');
}

export function getPhotoFileName(fileHash: string, size: PhotoSize): string {
  return `${fileHash}-${size}.webp`;
}

/** Returns a URL relative to the API address. */
export function getPhotoUrl(fileHash: string, size: PhotoSize): string {
  return `${PHOTO_URL_PATH}/${getPhotoFileName(fileHash, size)}`;
}
