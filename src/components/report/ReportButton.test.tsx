import { screen } from '@testing-library/react-native';

import { askQuestion, FAKE_ANSWER_TEXT, renderAsk } from '../../../dev/testing/app/askActions';
import { pressControl, renderApp } from '../../../dev/testing/app/renderApp';
import { renderScan, scanPhoto } from '../../../dev/testing/app/scanActions';

async function openAnswerReport() {
  const services = await renderAsk();
  await askQuestion();
  await pressControl('Report this answer');
  return services;
}

async function submitReport(guideApi) {
  const sendReport = jest.spyOn(guideApi, 'sendReport');
  await pressControl('Send report');
  return sendReport.mock.lastCall[0];
}

test('a report of an answer carries its text and the chosen reason', async () => {
  const { guideApi } = await openAnswerReport();
  await pressControl('Offensive or harmful', 'radio');
  expect(await submitReport(guideApi)).toEqual({
    kind: 'answer',
    reason: 'offensive',
    text: FAKE_ANSWER_TEXT,
    lang: 'en',
  });
});

test('a report of a scan carries its explanation', async () => {
  const { guideApi } = await renderScan();
  await scanPhoto();
  await pressControl('Report this explanation');
  expect(await submitReport(guideApi)).toMatchObject({
    kind: 'explanation',
    text: 'The inscription names the first builder.',
  });
});

test('a report of a story carries its place', async () => {
  const { guideApi } = await renderApp('/place/colosseum', { isPremium: true });
  await pressControl('Report this story');
  expect(await submitReport(guideApi)).toMatchObject({ kind: 'story', placeId: 'colosseum' });
});

test('a report that fails offline can be retried', async () => {
  const { guideApi } = await openAnswerReport();
  guideApi.isOffline = true;
  await pressControl('Send report');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  guideApi.isOffline = false;
  await pressControl('Retry');
  expect(screen.getByText('Thank you. Your report was sent.')).toBeOnTheScreen();
});
