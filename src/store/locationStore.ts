import type { DeviceLocation, LocationPermission } from '@/services/location';
import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import { createResettableStore } from './resettableStore';

/** `searchOrigin` follows `position` only past this distance, so that lists do not reload at each step. */
const SEARCH_ORIGIN_RADIUS_METERS = 300;

type LocationState = {
  /** Null until it has been read at launch. */
  permission: LocationPermission | null;
  position: Position | null;
  searchOrigin: Position | null;
  isLocating: boolean;
};

export const useLocationStore = createResettableStore<LocationState>({
  permission: null,
  position: null,
  searchOrigin: null,
  isLocating: false,
});

export function isLocationGranted(permission: LocationPermission | null): boolean {
  return permission === 'precise' || permission === 'approximate';
}

export function setPosition(position: Position | null): void {
  const { searchOrigin } = useLocationStore.getState();
  const isNearOrigin =
    position &&
    searchOrigin &&
    calculateDistanceMeters(position, searchOrigin) < SEARCH_ORIGIN_RADIUS_METERS;
  useLocationStore.setState({
    position,
    searchOrigin: isNearOrigin ? searchOrigin : position,
    isLocating: false,
  });
}

/** Records `permission`, and reads the position if it allows that. */
export async function updateLocation(
  location: DeviceLocation,
  permission: LocationPermission,
): Promise<Position | null> {
  const isGranted = isLocationGranted(permission);
  useLocationStore.setState({ permission, isLocating: isGranted });
  const position = isGranted ? await location.getPosition().catch(() => null) : null;
  // The permission can be withdrawn while the fix is pending.
  setPosition(isLocationGranted(useLocationStore.getState().permission) ? position : null);
  return position;
}
