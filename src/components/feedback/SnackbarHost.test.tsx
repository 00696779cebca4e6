import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { showSnackbar } from '@/store/snackbarStore';

import { pressControl, renderApp } from '../../../dev/testing/app/renderApp';

const MESSAGE = 'Saved to Favourites';

async function renderSnackbar() {
  await renderApp('/');
  act(() => showSnackbar(MESSAGE));
}

test('Dismiss hides the message', async () => {
  await renderSnackbar();
  await pressControl('Dismiss');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('opening a sheet hides the message that would cover it', async () => {
  await renderSnackbar();
  await pressControl('Filters');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a change of tab hides the message', async () => {
  await renderSnackbar();
  await pressControl('Scan', 'tab');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('the message is announced only where there is no live region', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderSnackbar();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [[MESSAGE]], android: [] }),
  );
});
