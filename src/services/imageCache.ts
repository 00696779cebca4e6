import { Image } from 'expo-image';

export type ImageCache = { clearImages: () => Promise<void> };

export const expoImageCache: ImageCache = {
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
