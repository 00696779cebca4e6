import type { PhotoLibrary } from '@/services/photoLibrary';

export type FakePhotoLibrary = PhotoLibrary;

export function createFakePhotoLibrary(): FakePhotoLibrary {
  return {};
}
