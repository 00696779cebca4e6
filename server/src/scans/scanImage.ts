import sharp from 'sharp';

import { createInvalidInputError } from '../http/httpError';

const MAX_PIXEL_COUNT = 25_000_000;
const MAX_SIDE_PIXELS = 1600;

/** The first 12 bytes of a JPEG, PNG or WebP file, in hex. No other decoder ever sees an upload. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// The operation cache of libvips would keep uploads in memory.
sharp.cache(false);

function rejectUndecodableImage(): never {
  throw createInvalidInputError('imageBase64: the image is truncated or corrupt');
}

/** Returns the upload as an upright JPEG with no metadata, since EXIF can hold a position. */
export async function prepareScanImage(imageBase64: string): Promise<Buffer> {
  const bytes = Buffer.from(imageBase64, 'base64');
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, 12))) {
    throw createInvalidInputError('imageBase64: must be a JPEG, PNG or WebP file in plain Base64');
  }
  // Reading the header decodes no pixels, so the pixel limit is checked here, with a clear message.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUndecodableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw createInvalidInputError(
      `imageBase64: must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  return image
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer()
    .catch(rejectUndecodableImage);
}
