export type ImageCache = Record<never, never>;

export const expoImageCache: ImageCache = {};
