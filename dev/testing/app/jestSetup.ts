// `TZDate` must extend the real `Date`, so it loads before the fake timers replace that.
import '@date-fns/tz';
import 'react-native-gesture-handler/jestSetup';

import { AppState, DeviceEventEmitter } from 'react-native';

import { setLanguage } from '@/i18n/formatMessage';

import { FIXED_NOW } from '../../fakes/app/fixedRecords';

// The router's test helper substitutes Reanimated's mock, which lacks part of the API.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Nothing has a size in the test renderer, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(FIXED_NOW) });
  setLanguage('en');
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) =>
    DeviceEventEmitter.addListener('testAppStateChange', listener);
});
