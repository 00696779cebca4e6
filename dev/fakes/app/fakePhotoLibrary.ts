import type { PhotoLibrary } from '@/services/photoLibrary';
import type { ScanPhoto } from '@/services/scanPhoto';

export const LIBRARY_PHOTO: ScanPhoto = {
  uri: 'file:///cache/library.jpg',
  imageBase64: btoa('library image'),
  thumbnailBase64: btoa('library thumbnail'),
};

export type FakePhotoLibrary = PhotoLibrary & {
  /** What the user picks; null cancels the picker. */
  selectedPhoto: ScanPhoto | null;
};

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const photoLibrary: FakePhotoLibrary = {
    selectedPhoto: LIBRARY_PHOTO,
    pickPhoto: async () => photoLibrary.selectedPhoto,
  };
  return photoLibrary;
}
