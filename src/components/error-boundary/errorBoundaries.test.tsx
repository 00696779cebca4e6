import { act, screen } from '@testing-library/react-native';

import { listUsageCounts } from '@/database/usageCountRepository';
import { hideSnackbar, showSnackbar } from '@/store/snackbarStore';

import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Settings throws while it renders, because `buildConfig` is missing. */
async function renderFailingScreen() {
  const services = { ...(await createTestServices()), buildConfig: undefined };
  await launchApp(services, '/settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  return services;
}

test('Back leaves a screen that failed to render', async () => {
  await renderFailingScreen();
  await pressControl('Back');
  expect(screen.getByText('Every city has a story')).toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
  const services = await renderFailingScreen();
  services.buildConfig = { appVersion: '1.0.0' };
  await pressControl('Retry');
  expect(screen.getByRole('header', { name: 'Settings' })).toBeOnTheScreen();
});

test('a render error is counted', async () => {
  const { database } = await renderFailingScreen();
  expect(await listUsageCounts(database)).toContainEqual({ name: 'renderError', count: 1 });
});

test('Retry recovers from an error outside any screen', async () => {
  await renderApp();
  act(() => showSnackbar({ invalid: 'React child' }));
  await advanceTime();
  act(hideSnackbar);
  await pressControl('Retry');
  expect(screen.getByText('Every city has a story')).toBeOnTheScreen();
});
