import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

import { RootProviders } from '@/providers/RootProviders';
import { resetStores } from '@/store/resettableStore';

import { createTestServices, type PhoneState, type TestServices } from './testServices';

const SETTLE_STEP_COUNT = 5;

/** Advances the fake clock, and lets the promises and renders that follow finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Starts the real routes at `url`, with empty memory and whatever `services` has stored. */
export async function launchApp(services: TestServices, url = '/'): Promise<void> {
  resetStores();
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <RootProviders services={services}>{children}</RootProviders>,
  });
  await advanceTime();
}

/** Starts the app at `url` on a new phone, and returns that phone's services. */
export async function renderApp(url = '/', phoneState?: PhoneState): Promise<TestServices> {
  const services = await createTestServices(phoneState);
  await launchApp(services, url);
  return services;
}

/** Kills the app and starts it again. */
export async function relaunchApp(services: TestServices, url = '/'): Promise<void> {
  screen.unmount();
  await launchApp(services, url);
}

/** Presses the last matching control, which is the one on top when a sheet or dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]);
  await advanceTime();
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  act(() => void DeviceEventEmitter.emit('testAppStateChange', state));
  await advanceTime();
}
