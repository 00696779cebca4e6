import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { expoWalkTracking } from './walkTracking';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  const startedTasks = new Set();
  return {
    ...jest.requireActual('expo-location'),
    startLocationUpdatesAsync: jest.fn(async (name) => {
      await Promise.resolve();
      startedTasks.add(name);
    }),
    async stopLocationUpdatesAsync(name) {
      if (!startedTasks.delete(name)) throw new Error(`Task ${name} not found`);
    },
    hasStartedLocationUpdatesAsync: async (name) => startedTasks.has(name),
  };
});

const [[taskName, runTask]] = defineTask.mock.calls;

function createLocation(latitude) {
  return { coords: { latitude, longitude: 12.5, accuracy: 8 } };
}

afterEach(() => expoWalkTracking.stopTracking());

test('tracking uses a foreground service and never pauses', async () => {
  await expoWalkTracking.startTracking(jest.fn());
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Auto-play is on', killServiceOnDestroy: true },
  });
});

test('a batch of locations reaches the listener in order', async () => {
  const listener = jest.fn();
  await expoWalkTracking.startTracking(listener);
  await runTask({ data: { locations: [createLocation(41), createLocation(42)] } });
  expect(listener.mock.calls.flat()).toEqual([
    { lat: 41, lng: 12.5, accuracyMeters: 8 },
    { lat: 42, lng: 12.5, accuracyMeters: 8 },
  ]);
});

test('a location error leaves tracking on', async () => {
  await expoWalkTracking.startTracking(jest.fn());
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect(await Location.hasStartedLocationUpdatesAsync(taskName)).toBe(true);
});

test('a stop during a pending start leaves tracking off', async () => {
  await Promise.all([expoWalkTracking.startTracking(jest.fn()), expoWalkTracking.stopTracking()]);
  expect(await Location.hasStartedLocationUpdatesAsync(taskName)).toBe(false);
});

test('a stop with no task resolves', async () => {
  await expect(expoWalkTracking.stopTracking()).resolves.toBeUndefined();
});

test('a task that an earlier process started stops itself', async () => {
  await Location.startLocationUpdatesAsync(taskName);
  await runTask({ data: { locations: [createLocation(41)] } });
  expect(await Location.hasStartedLocationUpdatesAsync(taskName)).toBe(false);
});
