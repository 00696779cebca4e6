import { Platform } from 'react-native';

import { addUsageCounts, listUsageCounts } from '@/database/usageCountRepository';
import { recordUsage } from '@/store/usageStore';
import { MAX_TELEMETRY_COUNT } from '@contract/limits';

import { TELEMETRY_INTERVAL_MS } from './telemetry';
import { ROME } from '../../dev/fakes/app/fixedRecords';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../../dev/testing/app/renderApp';

test('a launch sends nothing before the first cards', async () => {
  const { guideApi } = await renderApp('/', { preferences: { city: ROME } });
  expect(guideApi.requestLog).toEqual(['searchItems']);
});

test('counts are sent once, in one batch', async () => {
  const { guideApi } = await renderApp('/place/colosseum');
  const sendTelemetry = jest.spyOn(guideApi, 'sendTelemetry');
  await advanceTime(2 * TELEMETRY_INTERVAL_MS);
  const counts = [
    { name: 'appOpened', count: 1 },
    { name: 'placeOpened', count: 1 },
  ];
  expect(sendTelemetry.mock.calls).toEqual([
    [{ platform: Platform.OS, appVersion: '1.0.0', counts }],
  ]);
});

test('unsent counts survive a restart', async () => {
  const services = await renderApp();
  services.guideApi.isOffline = true;
  await advanceTime(TELEMETRY_INTERVAL_MS);
  await relaunchApp(services);
  expect(await listUsageCounts(services.database)).toEqual([{ name: 'appOpened', count: 2 }]);
});

test('a count recorded during a request waits for the next batch', async () => {
  const { database, guideApi } = await renderApp();
  guideApi.latencyMs = 5000;
  await advanceTime(TELEMETRY_INTERVAL_MS);
  recordUsage('appOpened');
  await advanceTime(5000);
  expect(await listUsageCounts(database)).toEqual([{ name: 'appOpened', count: 1 }]);
});

test("a stored count stops at the server's limit", async () => {
  const { database } = await renderApp();
  const counts = [{ name: 'appOpened', count: MAX_TELEMETRY_COUNT }];
  await addUsageCounts(database, counts);
  expect(await listUsageCounts(database)).toEqual(counts);
});

test('after an opt-out nothing is stored or sent', async () => {
  const { database, guideApi } = await renderApp('/place/colosseum', {
    preferences: { isTelemetryEnabled: false },
  });
  await advanceTime(TELEMETRY_INTERVAL_MS);
  expect(await listUsageCounts(database)).toEqual([]);
  expect(guideApi.requestLog).not.toContain('sendTelemetry');
});

test('opting out discards the unsent counts', async () => {
  const { database } = await renderApp('/settings');
  await pressControl(/^Share usage counts/, 'switch');
  expect(await listUsageCounts(database)).toEqual([]);
});

test('an uncaught error is stored before the previous handler receives it', async () => {
  const previousHandler = jest.fn(() => listUsageCounts(services.database));
  ErrorUtils.setGlobalHandler(previousHandler);
  const services = await renderApp();
  const error = new Error('crash');
  await ErrorUtils.getGlobalHandler()(error, true);
  expect(previousHandler).toHaveBeenCalledWith(error, true);
  expect(await previousHandler.mock.results[0].value).toContainEqual({
    name: 'uncaughtError',
    count: 1,
  });
});
