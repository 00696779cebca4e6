import { fireEvent, screen } from '@testing-library/react-native';

import { listScanIds } from '@/database/scanRepository';

import { LIBRARY_PHOTO } from '../../../dev/fakes/app/fakePhotoLibrary';
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { renderScan } from '../../../dev/testing/app/scanActions';

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

test('the camera permission is requested only on a tap', async () => {
  const { camera } = await renderApp('/scan');
  expect(camera.permission).toBe('undetermined');
  await pressControl('Allow camera');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe.each(['denied', 'blocked'])('with the camera %s', (promptAnswer) => {
  let services;
  beforeEach(async () => {
    services = await renderApp('/scan', { preferences: { hasAiConsent: true } });
    services.camera.promptAnswer = promptAnswer;
    await pressControl('Allow camera');
  });

  test('a button opens system settings', async () => {
    await pressControl('Open Settings');
    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  test('a library photo can be scanned', async () => {
    const scanImage = jest.spyOn(services.guideApi, 'scanImage');
    await pressControl('Choose from library');
    await pressControl('Scan this photo');
    expect(scanImage.mock.lastCall[0].imageBase64).toBe(LIBRARY_PHOTO.imageBase64);
  });
});

test('a permission granted in system settings starts the camera on return', async () => {
  const { camera } = await renderApp('/scan');
  camera.permission = 'granted';
  await changeAppState('active');
  expect(camera.viewfinderState).not.toBeNull();
});

test('a permission withdrawn in system settings stops the camera on return', async () => {
  const { camera } = await renderScan();
  camera.permission = 'blocked';
  await changeAppState('active');
  expect(screen.getByText('The camera is off for Rawi')).toBeOnTheScreen();
});

test('the camera is unmounted while another tab is shown', async () => {
  const { camera } = await renderScan();
  await pressControl('Ask', 'tab');
  expect(camera.viewfinderState).toBeNull();
  await pressControl('Scan', 'tab');
  expect(camera.viewfinderState).not.toBeNull();
});

test('the torch button turns the torch on', async () => {
  const { camera } = await renderScan();
  await pressControl('Turn torch on');
  expect(camera.viewfinderState).toEqual({ isTorchOn: true });
});

test('a camera that fails to start can be retried', async () => {
  const { camera } = await renderApp('/scan');
  camera.isAvailable = false;
  await pressControl('Allow camera');
  camera.isAvailable = true;
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('cancelling the picker stays on the camera', async () => {
  (await renderScan()).photoLibrary.selectedPhoto = null;
  await pressControl('Choose from library');
  expect(screen).toHavePathname('/scan');
});

test('a photo that cannot be decoded shows a message', async () => {
  const { photoLibrary } = await renderScan();
  jest.spyOn(photoLibrary, 'pickPhoto').mockRejectedValue(new Error('Unsupported format'));
  await pressControl('Choose from library');
  expect(screen.getByText("Couldn't get that photo. Try again.")).toBeOnTheScreen();
});

test('a double tap opens one picker', async () => {
  const pickPhoto = jest.spyOn((await renderScan()).photoLibrary, 'pickPhoto');
  await pressTwice('Choose from library');
  expect(pickPhoto).toHaveBeenCalledTimes(1);
});

test('a photo discarded in review is neither sent nor stored', async () => {
  const { database, guideApi } = await renderScan();
  await pressControl('Take photo');
  await pressControl('Try another');
  expect(guideApi.requestLog).not.toContain('scanImage');
  expect(await listScanIds(database)).toEqual([]);
});

test('a double tap in review sends one scan', async () => {
  const scanImage = jest.spyOn((await renderScan()).guideApi, 'scanImage');
  await pressControl('Take photo');
  await pressTwice('Scan this photo');
  expect(scanImage).toHaveBeenCalledTimes(1);
});

test('a deep link to the review with no photo opens the Scan tab', async () => {
  await renderApp('/scan-review');
  expect(screen).toHavePathname('/scan');
});
