import { createHttpGuideApi } from '@/api/httpGuideApi';
import { createLocalDatabase } from '@/database/localDatabase';
import { createInstallIdStore } from '@/services/installId';
import { expoLinks } from '@/services/links';
import { expoLocation } from '@/services/location';
import type { Services } from '@/services/services';
import { openExpoSqlite } from '@/services/sqlite';

import { browserBilling } from './browserBilling';
import { browserCamera, browserPhotoLibrary } from './browserCamera';
import { createBrowserLocale } from './browserLocale';
import { createBrowserSpeech } from './browserSpeech';
import { browserWalkTracking } from './browserWalkTracking';
import { version } from '../../package.json';
import { getDevApiUrl } from '../fakes/app/devApiUrl';
import { createFakeImageCache } from '../fakes/app/fakeImageCache';
import { createFakeMaps } from '../fakes/app/fakeMaps';

export function createBrowserServices(): Services {
  const apiUrl = getDevApiUrl(window.location.hostname);
  const installIdStore = createInstallIdStore({
    getItemAsync: async (key) => localStorage.getItem(key),
    setItemAsync: async (key, value) => localStorage.setItem(key, value),
  });
  return {
    billing: browserBilling,
    buildConfig: { apiUrl, appVersion: version },
    camera: browserCamera,
    database: createLocalDatabase(openExpoSqlite),
    deviceLocale: createBrowserLocale(),
    guideApi: createHttpGuideApi(apiUrl, installIdStore.getInstallId),
    imageCache: createFakeImageCache(),
    installIdStore,
    links: { ...expoLinks, shareText: (text) => navigator.clipboard.writeText(text) },
    location: expoLocation,
    maps: createFakeMaps(),
    photoLibrary: browserPhotoLibrary,
    speech: createBrowserSpeech(),
    walkTracking: browserWalkTracking,
  };
}
