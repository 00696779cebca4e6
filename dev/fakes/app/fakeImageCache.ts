import type { ImageCache } from '@/services/imageCache';

export type FakeImageCache = ImageCache & { clearCount: number };

export function createFakeImageCache(): FakeImageCache {
  const imageCache: FakeImageCache = {
    clearCount: 0,
    async clearImages() {
      imageCache.clearCount += 1;
    },
  };
  return imageCache;
}
