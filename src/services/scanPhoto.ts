import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

/** A photo re-encoded as JPEG, which also drops its EXIF data. `uri` is in the purgeable cache. */
export type ScanPhoto = { uri: string; imageBase64: string; thumbnailBase64: string };

const MAX_IMAGE_SIDE_PIXELS = 1600;
const MAX_THUMBNAIL_SIDE_PIXELS = 480;
const JPEG_QUALITY = 0.75;

/** Releases `context` at once, because the garbage collector is slow to free native bitmaps. */
function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function encodeJpeg(
  source: ImageRef,
  maxSidePixels: number,
): Promise<{ uri: string; base64: string }> {
  const context = ImageManipulator.manipulate(source);
  if (Math.max(source.width, source.height) > maxSidePixels) {
    context.resize(
      source.width >= source.height ? { width: maxSidePixels } : { height: maxSidePixels },
    );
  }
  const image = await renderImage(context);
  const { uri, base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return { uri, base64 };
}

/** Sizes come from the decoded image, since a file's own width and height can ignore its orientation. */
export async function prepareScanPhoto(sourceUri: string): Promise<ScanPhoto> {
  const source = await renderImage(ImageManipulator.manipulate(sourceUri));
  try {
    const image = await encodeJpeg(source, MAX_IMAGE_SIDE_PIXELS);
    const thumbnail = await encodeJpeg(source, MAX_THUMBNAIL_SIDE_PIXELS);
    return { uri: image.uri, imageBase64: image.base64, thumbnailBase64: thumbnail.base64 };
  } finally {
    source.release();
  }
}
