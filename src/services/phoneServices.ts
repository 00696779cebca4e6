import * as SecureStore from 'expo-secure-store';

import { createHttpGuideApi } from '@/api/httpGuideApi';
import { createLocalDatabase } from '@/database/localDatabase';

import { storeBilling } from './billing';
import type { BuildConfig } from './buildConfig';
import { expoCamera } from './camera';
import { expoDeviceLocale } from './deviceLocale';
import { expoImageCache } from './imageCache';
import { createInstallIdStore } from './installId';
import { expoLinks } from './links';
import { expoLocation } from './location';
import { googleMaps } from './maps';
import { expoPhotoLibrary } from './photoLibrary';
import type { Services } from './services';
import { expoSpeech } from './speech';
import { openExpoSqlite } from './sqlite';
import { expoWalkTracking } from './walkTracking';

export function createPhoneServices(buildConfig: BuildConfig): Services {
  const installIdStore = createInstallIdStore(SecureStore);
  return {
    billing: storeBilling,
    buildConfig,
    camera: expoCamera,
    database: createLocalDatabase(openExpoSqlite),
    deviceLocale: expoDeviceLocale,
    guideApi: createHttpGuideApi(buildConfig.apiUrl, installIdStore.getInstallId),
    imageCache: expoImageCache,
    installIdStore,
    links: expoLinks,
    location: expoLocation,
    maps: googleMaps,
    photoLibrary: expoPhotoLibrary,
    speech: expoSpeech,
    walkTracking: expoWalkTracking,
  };
}
