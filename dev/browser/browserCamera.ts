export const browserCamera = {};
export const browserPhotoLibrary = {};
