import { useEffect } from 'react';

import { useServices } from '@/services/servicesContext';
import {
  isLocationGranted,
  setPosition,
  updateLocation,
  useLocationStore,
} from '@/store/locationStore';

import { useForegroundEffect } from './useForegroundEffect';

/** Keeps the location store current. It never asks for the permission. */
export function useLocationUpdates(): void {
  const { location } = useServices();
  const canWatch = useLocationStore(
    ({ permission, position }) => isLocationGranted(permission) && position !== null,
  );

  useForegroundEffect(async () => updateLocation(location, await location.getPermission()));

  useEffect(() => {
    if (!canWatch) return;
    // If watching fails, the position is still read at each return to the foreground.
    const watch = location.watchPosition(setPosition).catch(() => undefined);
    return () => void watch.then((stopWatching) => stopWatching?.());
  }, [canWatch, location]);
}
