import type { WalkTracking } from '@/services/walkTracking';

let watchId: number | undefined;

function clearWatch(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** Follows the browser's position, which its developer tools or a script can simulate. */
export const browserWalkTracking: WalkTracking = {
  async startTracking(listener) {
    clearWatch();
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) =>
        listener({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      null,
      { enableHighAccuracy: true },
    );
  },
  stopTracking: async () => clearWatch(),
};
