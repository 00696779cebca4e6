import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { COLORS } from '@/design-system/tokens';
import type { PositionFix } from '@/domain/arrival';
import { formatMessage } from '@/i18n/formatMessage';

export type FixListener = (fix: PositionFix) => Promise<void>;

/** Position updates that continue with the screen locked, under the while-in-use permission. */
export type WalkTracking = {
  /** Replaces any earlier listener. Android rejects unless the app is in the foreground. */
  startTracking: (listener: FixListener) => Promise<void>;
  /** Also stops tracking that an earlier process started. Does nothing if there is none. */
  stopTracking: () => Promise<void>;
};

const TASK_NAME = 'walk-tracking';
const UPDATE_INTERVAL_MS = 3000;
const UPDATE_INTERVAL_METERS = 5;

let fixListener: FixListener | null = null;
let queueTail: Promise<void> = Promise.resolve();

/** Runs starts and stops in order, so that a stop cannot overtake a pending start. */
function enqueueCommand(command: () => Promise<void>): Promise<void> {
  const result = queueTail.then(command);
  queueTail = result.catch(() => undefined);
  return result;
}

function startLocationTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.Highest,
    timeInterval: UPDATE_INTERVAL_MS,
    distanceInterval: UPDATE_INTERVAL_METERS,
    activityType: Location.ActivityType.Fitness,
    // iOS would pause during a long visit, and not resume in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: formatMessage('walk.autoPlay.notificationTitle'),
      notificationBody: formatMessage('walk.autoPlay.notificationBody'),
      notificationColor: COLORS.selected,
      killServiceOnDestroy: true,
    },
  });
}

async function stopLocationTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

export const expoWalkTracking: WalkTracking = {
  startTracking(listener) {
    fixListener = listener;
    return enqueueCommand(startLocationTask);
  },
  stopTracking() {
    fixListener = null;
    return enqueueCommand(stopLocationTask);
  },
};

// The system restores a task after a kill and may run it with no UI, so it is defined at load time.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (!fixListener) return expoWalkTracking.stopTracking();
  // An error reports a temporary lack of signal, or a withdrawn permission that Walk mode shows.
  if (error) return;
  for (const { coords } of data.locations) {
    await fixListener?.({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
    });
  }
});
