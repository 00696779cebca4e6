import { fireEvent, screen } from '@testing-library/react-native';

import { CAMERA_PHOTO } from '../../../dev/fakes/app/fakeCamera';
import { CONCERT } from '../../../dev/fakes/app/fixedRecords';
import { deferAiRequests } from '../../../dev/testing/app/deferAiRequests';
import { consumeQuota } from '../../../dev/testing/app/quotaFixtures';
import { advanceTime, pressControl, renderApp } from '../../../dev/testing/app/renderApp';
import { renderScan, scanPhoto } from '../../../dev/testing/app/scanActions';

const UNREADABLE_RESULT = {
  kind: 'other',
  extractedText: '',
  explanation: '',
  linkedPlaceId: null,
  linkedEventId: null,
  linkedName: null,
};

async function scanWithResult(result) {
  jest.spyOn((await renderScan()).guideApi, 'scanImage').mockResolvedValue(result);
  await scanPhoto();
}

test('the result shows the kind, the text and the explanation', async () => {
  await renderScan();
  await scanPhoto();
  expect(screen.getByText('Plaque')).toBeOnTheScreen();
  expect(screen.getByText('M AGRIPPA FECIT')).toBeOnTheScreen();
  expect(screen.getByText('The inscription names the first builder.')).toBeOnTheScreen();
});

test('a scan in flight shows its progress', async () => {
  deferAiRequests((await renderScan()).guideApi);
  await scanPhoto();
  expect(screen.getByText('Reading your photo…')).toBeOnTheScreen();
});

test('the linked place opens', async () => {
  await renderScan();
  await scanPhoto();
  await pressControl(/^Pantheon/);
  expect(screen).toHavePathname('/place/pantheon');
});

test('a linked event takes precedence over its venue', async () => {
  await scanWithResult({
    kind: 'poster',
    extractedText: 'EVENING CONCERT',
    explanation: 'A poster for a concert.',
    linkedPlaceId: CONCERT.venuePlaceId,
    linkedEventId: CONCERT.id,
    linkedName: CONCERT.title,
  });
  await pressControl(/^Evening concert/);
  expect(screen).toHavePathname('/event/concert');
});

test('a photo with no text says how to get a better one', async () => {
  await scanWithResult(UNREADABLE_RESULT);
  expect(
    screen.getByText("Couldn't read this — try closer and with more light."),
  ).toBeOnTheScreen();
});

test('the thumbnail replaces a photo file that the system has purged', async () => {
  await renderScan();
  await scanPhoto();
  fireEvent(screen.getByLabelText('Your photo'), 'error', {
    nativeEvent: { error: 'No such file' },
  });
  await advanceTime();
  expect(screen.getByLabelText('Your photo').props.source[0].uri).toContain(
    CAMERA_PHOTO.thumbnailBase64,
  );
});

test('a deep link to an unknown scan says that it is gone', async () => {
  await renderApp('/scan-result/unknown');
  expect(screen.getByText('This scan is no longer on this phone')).toBeOnTheScreen();
});

describe('the free quota', () => {
  test('the fourth scan of a day opens the paywall and sends no request', async () => {
    const scanImage = jest.spyOn((await renderScan()).guideApi, 'scanImage');
    for (let scanCount = 0; scanCount < 3; scanCount++) {
      await scanPhoto();
      await pressControl('Scan another');
    }
    await scanPhoto();
    expect(screen).toHavePathnameWithParams('/paywall?reason=scans');
    expect(scanImage).toHaveBeenCalledTimes(3);
  });

  test('a photo with no text is not counted', async () => {
    await scanWithResult(UNREADABLE_RESULT);
    await pressControl('Scan another');
    expect(screen.getByText('3 free scans left today')).toBeOnTheScreen();
  });

  test('a failed scan is not counted', async () => {
    (await renderScan()).guideApi.isOffline = true;
    await scanPhoto();
    await pressControl('Scan another');
    expect(screen.getByText('3 free scans left today')).toBeOnTheScreen();
  });

  test('a retry at the limit opens the paywall and sends no request', async () => {
    const { database, guideApi } = await renderScan();
    guideApi.isOffline = true;
    await scanPhoto();
    await consumeQuota(database, 'scans', 3);
    const scanImage = jest.spyOn(guideApi, 'scanImage');
    await pressControl('Retry');
    expect(screen).toHavePathname('/paywall');
    expect(scanImage).not.toHaveBeenCalled();
  });

  test('after buying Premium at the limit, the kept photo can be scanned', async () => {
    await consumeQuota((await renderScan()).database, 'scans', 3);
    await scanPhoto();
    await pressControl(/^Buy/);
    await pressControl('Scan this photo');
    expect(screen.getByText('M AGRIPPA FECIT')).toBeOnTheScreen();
  });
});
