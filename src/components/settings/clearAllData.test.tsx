import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readIsPremium } from '@/database/entitlementRepository';
import { readPreferences } from '@/database/preferenceRepository';
import { addRecentSearch } from '@/database/searchHistoryRepository';
import { FAVOURITES_ID } from '@/domain/collections';

import { PANTHEON, ROME, ROME_WALK } from '../../../dev/fakes/app/fixedRecords';
import { advanceTime, pressControl, renderApp } from '../../../dev/testing/app/renderApp';

const KEPT_TABLES = ['collections', 'entitlement'];

async function openScreen(url) {
  act(() => router.push(url));
  await advanceTime(500);
}

async function clearData() {
  await openScreen('/settings');
  await pressControl('Clear all data');
  await pressControl('Clear everything');
  await advanceTime(500);
}

async function renderWithSavedPlace() {
  const services = await renderApp('/saved', { preferences: { city: ROME } });
  await openScreen('/place/colosseum');
  await pressControl('Play my free story');
  await pressControl('Save');
  await pressControl(/^Favourites/, 'checkbox');
  return services;
}

async function listNonEmptyTables(database) {
  const tables = await database.getRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name",
  );
  const tableRows = await Promise.all(
    tables.map(({ name }) => database.getRows(`SELECT 1 FROM ${name}`)),
  );
  return tables.filter((_table, index) => tableRows[index].length > 0).map(({ name }) => name);
}

test('nothing is cleared without confirmation', async () => {
  const { database } = await renderApp('/settings', { preferences: { units: 'mi' } });
  await pressControl('Clear all data');
  await pressControl('Cancel');
  expect(await readPreferences(database)).toEqual({ units: 'mi' });
});

test('only the collections and the entitlement keep a row', async () => {
  const { database } = await renderWithSavedPlace();
  await addRecentSearch(database, 'pizza');
  await clearData();
  expect(await listNonEmptyTables(database)).toEqual(KEPT_TABLES);
});

test('Saved shows an empty Favourites', async () => {
  await renderWithSavedPlace();
  await clearData();
  await pressControl('Saved', 'tab');
  expect(screen.getByRole('button', { name: 'Favourites, 0 places' })).toBeOnTheScreen();
});

test('the app returns to Discover as on a new install', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  await clearData();
  expect(screen.getByText('Every city has a story')).toBeOnTheScreen();
});

test('a granted location keeps working', async () => {
  await renderApp('/', { position: PANTHEON });
  await clearData();
  expect(screen.getByText('Colosseum')).toBeOnTheScreen();
});

test('speech stops', async () => {
  const { speech } = await renderWithSavedPlace();
  await clearData();
  expect(speech.queue).toEqual([]);
});

test('walk tracking stops', async () => {
  const { walkTracking } = await renderApp();
  const stopTracking = jest.spyOn(walkTracking, 'stopTracking');
  await clearData();
  expect(stopTracking).toHaveBeenCalled();
});

test('the image cache is cleared', async () => {
  const { imageCache } = await renderApp();
  await clearData();
  expect(imageCache.clearCount).toBe(1);
});

test('the install ID is replaced', async () => {
  const { installIdStore } = await renderApp();
  await clearData();
  expect(installIdStore.rotateInstallId).toHaveBeenCalledTimes(1);
});

test('Premium survives without the store', async () => {
  const { billing, database } = await renderApp('/', { isPremium: true });
  billing.store.isReachable = false;
  await clearData();
  expect(await readIsPremium(database)).toBe(true);
});

test('a telemetry opt-out survives', async () => {
  await renderApp('/', { preferences: { isTelemetryEnabled: false } });
  await clearData();
  await openScreen('/settings');
  expect(screen.getByRole('switch', { name: /^Share usage counts/ })).not.toBeChecked();
});

test("the direction returns to that of the device's language", async () => {
  const { deviceLocale } = await renderApp('/', {
    deviceLanguage: 'ar',
    preferences: { language: 'en' },
  });
  await clearData();
  expect(deviceLocale.isRightToLeft()).toBe(true);
});

test('the response to a request in flight is not stored', async () => {
  const { database, guideApi } = await renderApp();
  guideApi.latencyMs = 10_000;
  await openScreen('/place/colosseum');
  await clearData();
  await advanceTime(10_000);
  expect(await listNonEmptyTables(database)).toEqual(KEPT_TABLES);
});

test('a running download stores nothing afterward', async () => {
  const { database, guideApi } = await renderWithSavedPlace();
  await openScreen(`/collection/${FAVOURITES_ID}`);
  guideApi.latencyMs = 10_000;
  await pressControl(/^Download for offline use/);
  await clearData();
  await advanceTime(50_000);
  expect(await listNonEmptyTables(database)).toEqual(KEPT_TABLES);
});

test('a question in flight stores nothing afterward', async () => {
  const { database, guideApi } = await renderApp('/ask', {
    preferences: { city: ROME, hasAiConsent: true },
  });
  guideApi.latencyMs = 10_000;
  fireEvent.changeText(screen.getByLabelText('Ask the city'), 'Where is my hotel?');
  await pressControl('Send');
  await clearData();
  await advanceTime(10_000);
  expect(await listNonEmptyTables(database)).toEqual(KEPT_TABLES);
});

test('a walk in progress is not cached again', async () => {
  const { database } = await renderApp(`/walk/${ROME_WALK.id}`);
  await pressControl(/^Start/);
  await clearData();
  expect(await listNonEmptyTables(database)).toEqual(KEPT_TABLES);
});

test('a failed wipe is reported', async () => {
  const { database } = await renderApp();
  await database.runStatement('PRAGMA query_only = ON');
  await clearData();
  expect(screen.getByText("Couldn't clear everything. Please try again.")).toBeOnTheScreen();
});
