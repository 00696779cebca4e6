import { launchImageLibraryAsync } from 'expo-image-picker';

import { prepareScanPhoto, type ScanPhoto } from './scanPhoto';

export type PhotoLibrary = {
  /** Opens the system picker, which needs no permission. Resolves to null if the user cancels. */
  pickPhoto: () => Promise<ScanPhoto | null>;
};

export const expoPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return result.canceled ? null : prepareScanPhoto(result.assets[0].uri);
  },
};
