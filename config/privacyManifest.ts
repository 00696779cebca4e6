import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

/** Each kind of data that leaves the phone, with its purpose. Keep it in step with docs/privacy.md. */
const PURPOSE_BY_DATA_TYPE = {
  DeviceID: 'AppFunctionality',
  PreciseLocation: 'AppFunctionality',
  SearchHistory: 'AppFunctionality',
  OtherUserContent: 'AppFunctionality',
  PhotosorVideos: 'AppFunctionality',
  ProductInteraction: 'Analytics',
  CrashData: 'Analytics',
};

/** The reasons that React Native and the Expo modules declare for these system APIs. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: Object.entries(PURPOSE_BY_DATA_TYPE).map(([dataType, purpose]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
