import type { GuideApi } from '@/api/guideApi';
import type { LocalDatabase } from '@/database/localDatabase';

import type { Billing } from './billing';
import type { BuildConfig } from './buildConfig';
import type { Camera } from './camera';
import type { DeviceLocale } from './deviceLocale';
import type { ImageCache } from './imageCache';
import type { InstallIdStore } from './installId';
import type { Links } from './links';
import type { DeviceLocation } from './location';
import type { Maps } from './maps';
import type { PhotoLibrary } from './photoLibrary';
import type { Speech } from './speech';
import type { WalkTracking } from './walkTracking';

/** Everything outside the JavaScript runtime. An entry point creates these and hands them to `App`. */
export type Services = {
  billing: Billing;
  buildConfig: BuildConfig;
  camera: Camera;
  database: LocalDatabase;
  deviceLocale: DeviceLocale;
  guideApi: GuideApi;
  imageCache: ImageCache;
  installIdStore: InstallIdStore;
  links: Links;
  location: DeviceLocation;
  maps: Maps;
  photoLibrary: PhotoLibrary;
  speech: Speech;
  walkTracking: WalkTracking;
};
