import { screen } from '@testing-library/react-native';

import { listScanIds, startScan } from '@/database/scanRepository';

import { CAMERA_PHOTO } from '../../../dev/fakes/app/fakeCamera';
import { COLOSSEUM, PANTHEON, ROME } from '../../../dev/fakes/app/fixedRecords';
import { deferAiRequests } from '../../../dev/testing/app/deferAiRequests';
import { pressControl, relaunchApp } from '../../../dev/testing/app/renderApp';
import { renderScan, scanPhoto } from '../../../dev/testing/app/scanActions';

const EXTRACTED_TEXT = 'M AGRIPPA FECIT';

describe('in Saved, offline, after a plaque was scanned', () => {
  let services;
  beforeEach(async () => {
    services = await renderScan();
    await scanPhoto();
    services.guideApi.isOffline = true;
    await relaunchApp(services, '/saved');
    await screen.findByText(EXTRACTED_TEXT);
  });

  test('the scan is listed by its text and opens with its explanation', async () => {
    await pressControl(/^M AGRIPPA FECIT/);
    expect(screen.getByText('The inscription names the first builder.')).toBeOnTheScreen();
  });

  test('the thumbnail comes from SQLite', () => {
    expect(screen.getByTestId('scan-thumbnail').props.source[0].uri).toBe(
      `data:image/jpeg;base64,${CAMERA_PHOTO.thumbnailBase64}`,
    );
  });

  test('the linked place opens', async () => {
    await pressControl(/^M AGRIPPA FECIT/);
    await pressControl(/^Pantheon/);
    expect(screen.getByText(PANTHEON.description)).toBeOnTheScreen();
  });

  test('Scan another switches to the camera', async () => {
    await pressControl(/^M AGRIPPA FECIT/);
    await pressControl('Scan another');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('Clear deletes the scan only after confirmation', async () => {
    await pressControl('Clear scan history');
    expect(await listScanIds(services.database)).toHaveLength(1);
    await pressControl('Clear');
    expect(await listScanIds(services.database)).toEqual([]);
  });

  test('deleting the scan returns to a list without it', async () => {
    await pressControl(/^M AGRIPPA FECIT/);
    await pressControl('Delete scan');
    await pressControl('Delete');
    expect(screen).toHavePathname('/saved');
    expect(screen.queryByText(EXTRACTED_TEXT)).toBeNull();
  });
});

test('a scan retried later sends the stored image and the position where it was taken', async () => {
  const services = await renderScan({ position: PANTHEON, preferences: { city: ROME } });
  services.guideApi.isOffline = true;
  await scanPhoto();
  services.location.position = { lat: COLOSSEUM.lat, lng: COLOSSEUM.lng };
  await relaunchApp(services, '/saved');
  const scanImage = jest.spyOn(services.guideApi, 'scanImage');
  await pressControl(/^Not read yet/);
  await pressControl('Retry');
  expect(scanImage).toHaveBeenCalledWith({
    imageBase64: CAMERA_PHOTO.imageBase64,
    cityId: ROME.id,
    position: { lat: PANTHEON.lat, lng: PANTHEON.lng },
    lang: 'en',
  });
});

test('a scan in flight when the app is killed can be retried', async () => {
  const services = await renderScan();
  jest.spyOn(services.guideApi, 'scanImage').mockReturnValueOnce(new Promise(() => {}));
  await scanPhoto();
  await relaunchApp(services, '/saved');
  await pressControl(/^Not read yet/);
  await pressControl('Retry');
  expect(screen.getByText(EXTRACTED_TEXT)).toBeOnTheScreen();
});

test('a result that arrives after its screen closed appears in the history', async () => {
  const resolveRequests = deferAiRequests((await renderScan()).guideApi);
  await scanPhoto();
  await pressControl('Back');
  await pressControl('Saved', 'tab');
  await resolveRequests();
  expect(screen.getByText(EXTRACTED_TEXT)).toBeOnTheScreen();
});

test('Saved lists the latest four scans and links to all of them', async () => {
  const services = await renderScan({ isPremium: true });
  for (const id of 'abcdef')
    await startScan(services.database, { id, photo: CAMERA_PHOTO, origin: {} });
  await relaunchApp(services, '/saved');
  expect(screen.getAllByTestId('scan-thumbnail')).toHaveLength(4);
  await pressControl('All scans (6)');
  expect(screen.getAllByTestId('scan-thumbnail')).toHaveLength(6);
});
