import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import {
  getPhotoDirectory,
  getPhotoFileName,
  PHOTO_SIZES,
  type PhotoSize,
} from '../../photos/photoFiles';
import { hashContent } from '../hashContent';
import { SkippedRecordError } from '../skippedRecordError';

export const MAX_PHOTO_BYTES = 30_000_000;
const MAX_PHOTO_PIXELS = 50_000_000;
const CONVERSION_TIMEOUT_SECONDS = 30;
const LONGER_SIDE_PIXELS: Record<PhotoSize, number> = { full: 1920, card: 800 };

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

export function assertPhotoByteCount(byteCount: number): void {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new SkippedRecordError(`file is larger than ${MAX_PHOTO_BYTES} bytes`);
  }
}

function getPhotoPath(dataDirectory: string, fileHash: string, size: PhotoSize): string {
  return join(getPhotoDirectory(dataDirectory), getPhotoFileName(fileHash, size));
}

export function hasPhotoFiles(dataDirectory: string, fileHash: string): boolean {
  return PHOTO_SIZES.every((size) => existsSync(getPhotoPath(dataDirectory, fileHash, size)));
}

function resizeImage(image: Sharp, size: PhotoSize): Sharp {
  const sidePixels = LONGER_SIDE_PIXELS[size];
  return image
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .timeout({ seconds: CONVERSION_TIMEOUT_SECONDS });
}

/** Returns an upright WebP for each of `PHOTO_SIZES`. Only pixels are carried over, so no metadata. */
async function convertPhoto(original: Buffer): Promise<Buffer[]> {
  try {
    const image = sharp(original, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true });
    const { data, info } = await resizeImage(image, 'full')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const raw = { width: info.width, height: info.height, channels: info.channels };
    return await Promise.all(
      PHOTO_SIZES.map((size) =>
        resizeImage(sharp(data, { raw }), size).webp({ quality: 78, effort: 2 }).toBuffer(),
      ),
    );
  } catch (cause) {
    const reason = String(cause).includes('pixel limit')
      ? `image has more than ${MAX_PHOTO_PIXELS} pixels`
      : 'file is not a readable JPEG, PNG, WebP, AVIF, TIFF, GIF or SVG image';
    throw new SkippedRecordError(reason, { cause });
  }
}

/** An interrupted write leaves only a dotfile, which the photo router does not serve. */
async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = join(dirname(filePath), `.${randomUUID()}`);
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

/** Stores `original` at each size, unless it is already stored, and returns its file hash. */
export async function storePhotoFiles(dataDirectory: string, original: Buffer): Promise<string> {
  const fileHash = hashContent(original);
  if (hasPhotoFiles(dataDirectory, fileHash)) return fileHash;
  const contents = await convertPhoto(original);
  for (const [index, size] of PHOTO_SIZES.entries()) {
    await writeFileAtomically(getPhotoPath(dataDirectory, fileHash, size), contents[index]);
  }
  return fileHash;
}

export async function deletePhotoFiles(dataDirectory: string, fileHash: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(getPhotoPath(dataDirectory, fileHash, size), { force: true });
  }
}
