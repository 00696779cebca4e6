import * as Location from 'expo-location';

import { expoLocation } from './location';

jest.mock('expo-location');

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the response %j is the permission %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await expoLocation.getPermission()).toBe(expectedPermission);
});

test('a fix that never arrives times out as null', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = expoLocation.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toBeNull();
});
