import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../../../dev/testing/app/renderApp';

const FADE_DURATION_MS = 500;

async function openLink(url) {
  act(() => router.navigate(url));
  await advanceTime(FADE_DURATION_MS);
}

/** Delivers both taps before the next render, as happens while the JavaScript thread is busy. */
async function pressTwice(name) {
  const control = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

test('a double tap opens one screen', async () => {
  await renderApp('/place/colosseum');
  await pressTwice('Directions');
  await pressControl('Back');
  expect(screen).toHavePathname('/place/colosseum');
});

test('a double tap on Back closes one screen', async () => {
  await renderApp('/place/colosseum');
  await pressControl('Directions');
  await pressTwice('Back');
  expect(screen).toHavePathname('/place/colosseum');
});

test('a sheet does not cover a screen that a link opens', async () => {
  await renderApp('/place/colosseum');
  await pressControl('Save');
  await openLink('/settings');
  expect(screen.queryByText('Save to a collection')).toBeNull();
});

test('a dialog does not cover a screen that a link opens', async () => {
  await renderApp('/settings');
  await pressControl('Clear all data');
  await openLink('/place/colosseum');
  expect(screen.queryByText('Clear all data?')).toBeNull();
});

test('a screen reader cannot reach the screen under a sheet', async () => {
  await renderApp('/place/colosseum');
  await pressControl('Save');
  expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
});

test.each([/^Units/, 'Clear all data'])(
  'the overlay of %s has no percentage height, which iOS would clip it to',
  async (rowLabel) => {
    await renderApp('/settings');
    await pressControl(rowLabel);
    const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
    expect(typeof maxHeight).not.toBe('string');
  },
);
