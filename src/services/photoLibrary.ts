export type PhotoLibrary = Record<never, never>;

export const expoPhotoLibrary: PhotoLibrary = {};
