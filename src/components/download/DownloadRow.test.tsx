import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RequestError } from '@/api/requestError';
import { savePlace } from '@/database/savedItemWrites';
import { FAVOURITES_ID } from '@/domain/collections';

import { COLOSSEUM, FORUM } from '../../../dev/fakes/app/fixedRecords';
import { createServicesWithFavourites } from '../../../dev/testing/app/planFixtures';
import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';

const WALK_URL = '/walk/rome-highlights';
const COLLECTION_URL = `/collection/${FAVOURITES_ID}`;
const LATENCY_MS = 5000;

/** Returns with the walk's three legs and four places stored, and its three photos in flight. */
async function startSlowDownload() {
  const services = await renderApp(WALK_URL);
  services.guideApi.latencyMs = LATENCY_MS;
  await pressControl(/^Download for/);
  await advanceTime(LATENCY_MS);
  return services;
}

test('progress shows while the download runs', async () => {
  await startSlowDownload();
  expect(screen.getByText('8 of 11')).toBeOnTheScreen();
});

test('Pause keeps the progress', async () => {
  await startSlowDownload();
  await pressControl('Pause download');
  expect(screen.getByText('Download paused')).toBeOnTheScreen();
  expect(screen.getByText('8 of 11')).toBeOnTheScreen();
});

test('Pause sends no further request', async () => {
  const { guideApi } = await renderApp(WALK_URL);
  guideApi.latencyMs = LATENCY_MS;
  await pressControl(/^Download for/);
  await pressControl('Pause download');
  await advanceTime(3 * LATENCY_MS);
  expect(guideApi.requestLog).not.toContain('downloadPhoto');
});

test('a download finishes after its screen has closed', async () => {
  await startSlowDownload();
  await pressControl('Back');
  await advanceTime(LATENCY_MS);
  expect(screen.getByText('Highlights of Rome is ready to use offline.')).toBeOnTheScreen();
});

test('after a kill, Resume requests only what is missing', async () => {
  const services = await startSlowDownload();
  services.guideApi.latencyMs = 0;
  await relaunchApp(services, WALK_URL);
  services.guideApi.requestLog = [];
  await pressControl('Resume');
  expect(services.guideApi.requestLog).toEqual(Array(3).fill('downloadPhoto'));
  expect(screen.getByText('Available offline')).toBeOnTheScreen();
});

test('a failed request names its cause', async () => {
  const { guideApi } = await renderApp(WALK_URL, { isPremium: true });
  jest.spyOn(guideApi, 'getStory').mockRejectedValue(new RequestError('rateLimited'));
  await pressControl(/^Download for/);
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
});

test('a failed write points to the free storage', async () => {
  const { database } = await startSlowDownload();
  await database.runStatement('PRAGMA query_only = ON');
  await advanceTime(LATENCY_MS);
  expect(screen.getByRole('alert', { name: /Check your free storage/ })).toBeOnTheScreen();
});

test('a download without Premium says that it lacks the locked stories', async () => {
  await renderApp(WALK_URL);
  await pressControl(/^Download for/);
  expect(screen.getByText('0.1 MB · Without locked stories')).toBeOnTheScreen();
});

test('after a purchase, Update fetches the stories', async () => {
  const { billing, guideApi } = await renderApp(WALK_URL);
  await pressControl(/^Download for/);
  act(() => billing.store.setPremium(true));
  guideApi.requestLog = [];
  await pressControl('Update');
  expect(guideApi.requestLog).toEqual(Array(4).fill('getStory'));
});

test('a downloaded collection offers to fetch a place that was added', async () => {
  const services = await createServicesWithFavourites([FORUM]);
  await launchApp(services, COLLECTION_URL);
  await pressControl(/^Download for/);
  await savePlace(services.database, { collectionId: FAVOURITES_ID, place: COLOSSEUM });
  await relaunchApp(services, COLLECTION_URL);
  expect(screen.getByText("4 items aren't on this phone yet")).toBeOnTheScreen();
});

test('Remove offers the download again', async () => {
  await renderApp(WALK_URL);
  await pressControl(/^Download for/);
  await pressControl('Remove the download of Highlights of Rome');
  await pressControl('Remove');
  expect(screen.getByRole('button', { name: /^Download for/ })).toBeOnTheScreen();
});

describe('Clear all data during a download', () => {
  async function clearDataAndListRows({ database }) {
    act(() => router.push('/settings'));
    await pressControl('Clear all data');
    await pressControl('Clear everything');
    await advanceTime(3 * LATENCY_MS);
    const tableNames = ['downloads', 'download_records', 'downloaded_photos', 'cached_records'];
    return database.getRows(
      tableNames.map((name) => `SELECT '${name}' FROM ${name}`).join(' UNION '),
    );
  }

  test('leaves no row', async () => {
    expect(await clearDataAndListRows(await startSlowDownload())).toEqual([]);
  });

  test('discards a response that escapes the cancellation', async () => {
    const services = await startSlowDownload();
    jest.spyOn(services.guideApi, 'cancelRequests').mockReturnValue();
    expect(await clearDataAndListRows(services)).toEqual([]);
  });
});
