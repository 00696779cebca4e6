import * as Location from 'expo-location';

import type { Position } from '@contract/common';

/** `approximate` is a grant of coarse positions only; `blocked` can be lifted only in system settings. */
export type LocationPermission = 'undetermined' | 'precise' | 'approximate' | 'denied' | 'blocked';

export type DeviceLocation = {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Resolves to null when location services are off or no fix arrives in time. */
  getPosition: () => Promise<Position | null>;
  /** Reports movement while the app is in the foreground. Resolves to a function that stops it. */
  watchPosition: (listener: (position: Position) => void) => Promise<() => void>;
};

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 10_000;
const WATCH_INTERVAL_METERS = 25;

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isApproximate =
      response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'precise';
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function convertPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** `getCurrentPositionAsync` has no timeout option and can hang. */
function waitForFix(): Promise<Location.LocationObject | null> {
  return Promise.race([
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
  ]);
}

export const expoLocation: DeviceLocation = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) return null;
    const fix =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await waitForFix());
    return fix && convertPosition(fix);
  },
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        distanceInterval: WATCH_INTERVAL_METERS,
        mayShowUserSettingsDialog: false,
      },
      (fix) => listener(convertPosition(fix)),
    );
    return () => subscription.remove();
  },
};
