import type { ImageCache } from '@/services/imageCache';

export type FakeImageCache = ImageCache;

export function createFakeImageCache(): FakeImageCache {
  return {};
}
