import { act, screen } from '@testing-library/react-native';

import { savePreferences } from '@/store/preferenceStore';

import { askQuestion, FAKE_ANSWER_TEXT, renderAsk } from '../../../dev/testing/app/askActions';
import { advanceTime, pressControl, relaunchApp } from '../../../dev/testing/app/renderApp';
import { renderScan, scanPhoto } from '../../../dev/testing/app/scanActions';

const AGREE_LABEL = 'Agree and continue';
const WITHOUT_CONSENT = { preferences: { hasAiConsent: false } };
const SHEET_ANIMATION_MS = 500;

describe.each([
  { method: 'askQuestion', renderTab: renderAsk, submitRequest: askQuestion },
  { method: 'scanImage', renderTab: renderScan, submitRequest: scanPhoto },
])('$method', ({ method, renderTab, submitRequest }) => {
  test('is sent only after the user agrees', async () => {
    const { guideApi } = await renderTab(WITHOUT_CONSENT);
    await submitRequest();
    expect(guideApi.requestLog).not.toContain(method);
    await pressControl(AGREE_LABEL);
    expect(guideApi.requestLog).toContain(method);
  });

  test('is not retried after consent is withdrawn', async () => {
    const { database, guideApi } = await renderTab();
    guideApi.isOffline = true;
    await submitRequest();
    await act(() => savePreferences(database, { hasAiConsent: false }));
    guideApi.requestLog.length = 0;
    await pressControl('Retry');
    expect(screen.getByText(AGREE_LABEL)).toBeOnTheScreen();
    expect(guideApi.requestLog).not.toContain(method);
  });
});

test('declining keeps the draft unsent', async () => {
  const { guideApi } = await renderAsk(WITHOUT_CONSENT);
  await askQuestion('Any coffee?');
  await pressControl('Not now');
  await advanceTime(SHEET_ANIMATION_MS);
  expect(screen.getByDisplayValue('Any coffee?')).toBeOnTheScreen();
  expect(guideApi.requestLog).not.toContain('askQuestion');
});

test('consent is remembered after a relaunch', async () => {
  const services = await renderAsk(WITHOUT_CONSENT);
  await askQuestion();
  await pressControl(AGREE_LABEL);
  await relaunchApp(services, '/ask');
  await askQuestion();
  expect(screen.getAllByText(FAKE_ANSWER_TEXT)).toHaveLength(2);
});

test('the sheet names the configured provider', async () => {
  const { buildConfig } = await renderAsk(WITHOUT_CONSENT);
  buildConfig.aiProviderName = 'Example AI';
  await askQuestion();
  expect(screen.getByText(/sends these to Example AI/)).toBeOnTheScreen();
});

test('the sheet hides for as long as the privacy page is open', async () => {
  await renderAsk(WITHOUT_CONSENT);
  await askQuestion();
  await pressControl('How Rawi handles your data', 'link');
  await advanceTime(SHEET_ANIMATION_MS);
  expect(screen).toHavePathname('/privacy');
  expect(screen.queryByText(AGREE_LABEL)).toBeNull();
  await pressControl('Back');
  expect(screen.getByText(AGREE_LABEL)).toBeOnTheScreen();
});
