import { writeEntitlement } from '@/database/entitlementRepository';
import { writePreferences } from '@/database/preferenceRepository';
import type { Preferences } from '@/domain/preferences';
import type { Services } from '@/services/services';
import type { Language, Position } from '@contract/common';

import { createMemoryDatabase } from './nodeSqlite';
import { createFakeBilling, type FakeBilling } from '../../fakes/app/fakeBilling';
import { createFakeCamera, type FakeCamera } from '../../fakes/app/fakeCamera';
import { createFakeDeviceLocale, type FakeDeviceLocale } from '../../fakes/app/fakeDeviceLocale';
import { createFakeGuideApi, type FakeGuideApi } from '../../fakes/app/fakeGuideApi';
import { createFakeImageCache, type FakeImageCache } from '../../fakes/app/fakeImageCache';
import { createFakeLocation, type FakeLocation } from '../../fakes/app/fakeLocation';
import { createFakeMaps, type FakeMaps } from '../../fakes/app/fakeMaps';
import { createFakePhotoLibrary, type FakePhotoLibrary } from '../../fakes/app/fakePhotoLibrary';
import { createFakeSpeech, type FakeSpeech } from '../../fakes/app/fakeSpeech';
import { createFakeWalkTracking, type FakeWalkTracking } from '../../fakes/app/fakeWalkTracking';
import { FIXED_NOW } from '../../fakes/app/fixedRecords';

export type TestServices = Services & {
  billing: FakeBilling;
  camera: FakeCamera;
  deviceLocale: FakeDeviceLocale;
  guideApi: FakeGuideApi;
  imageCache: FakeImageCache;
  location: FakeLocation;
  maps: FakeMaps;
  photoLibrary: FakePhotoLibrary;
  speech: FakeSpeech;
  walkTracking: FakeWalkTracking;
};

/** The state of the phone before the app starts. */
export type PhoneState = {
  deviceLanguage?: Language;
  preferences?: Partial<Preferences>;
  /** Also grants the location permission. */
  position?: Position;
  isPremium?: boolean;
};

export async function createTestServices({
  deviceLanguage = 'en',
  preferences = {},
  position,
  isPremium = false,
}: PhoneState = {}): Promise<TestServices> {
  const services: TestServices = {
    billing: createFakeBilling({ isPremium }),
    buildConfig: {
      apiUrl: 'https://api.example.com',
      privacyPolicyUrl: 'https://example.com/privacy',
      appVersion: '1.0.0',
    },
    camera: createFakeCamera(),
    database: createMemoryDatabase(),
    deviceLocale: createFakeDeviceLocale(deviceLanguage),
    guideApi: createFakeGuideApi(),
    imageCache: createFakeImageCache(),
    installIdStore: { getInstallId: jest.fn(), rotateInstallId: jest.fn(async () => {}) },
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    location: createFakeLocation(),
    maps: createFakeMaps(),
    photoLibrary: createFakePhotoLibrary(),
    speech: createFakeSpeech(),
    walkTracking: createFakeWalkTracking(),
  };
  await writePreferences(services.database, preferences);
  if (isPremium)
    await writeEntitlement(services.database, {
      premium: true,
      productId: 'premium',
      verifiedAt: FIXED_NOW,
    });
  if (position) {
    services.location.permission = 'precise';
    services.location.position = { lat: position.lat, lng: position.lng };
  }
  return services;
}
