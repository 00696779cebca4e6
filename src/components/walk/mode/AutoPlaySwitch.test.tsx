import { act, screen } from '@testing-library/react-native';

import { COLOSSEUM, FORUM } from '../../../../dev/fakes/app/fixedRecords';
import { createFix } from '../../../../dev/testing/app/positionFixes';
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../../dev/testing/app/testServices';

async function startWalk(phoneState = { position: COLOSSEUM }) {
  const services = await renderApp('/walk/rome-highlights', phoneState);
  await pressControl('Start');
  return services;
}

function toggleAutoPlay() {
  return pressControl('Auto-play', 'switch');
}

async function startWithAutoPlay() {
  const services = await startWalk();
  await toggleAutoPlay();
  expect(services.walkTracking.isTracking).toBe(true);
  return services;
}

async function finishEarly() {
  await pressControl('Finish this walk');
  await pressControl('Finish');
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Auto-play' });
}

test('nothing is tracked until the switch is turned on', async () => {
  const { walkTracking } = await startWalk();
  expect(walkTracking.isTracking).toBe(false);
});

test('an arrival at a locked story advances without opening the paywall', async () => {
  const { walkTracking } = await startWithAutoPlay();
  await pressControl('Play my free story');
  await act(() => walkTracking.emitFix(createFix(FORUM)));
  await advanceTime();
  expect(screen.getByText('Stop 2 of 4')).toBeOnTheScreen();
  expect(screen).toHavePathname('/walk-mode/rome-highlights');
});

test.each([
  ['in the background', () => changeAppState('background')],
  ['under the page of a stop', () => pressControl('Hours, tips and photos')],
])('tracking continues %s', async (_situation, performAction) => {
  const { walkTracking } = await startWithAutoPlay();
  await performAction();
  expect(walkTracking.isTracking).toBe(true);
});

test.each([
  ['turning the switch off', toggleAutoPlay],
  ['leaving the walk', () => pressControl('Leave the walk for now')],
  ['finishing the walk', finishEarly],
])('%s stops tracking', async (_action, performAction) => {
  const { walkTracking } = await startWithAutoPlay();
  await performAction();
  expect(walkTracking.isTracking).toBe(false);
});

test('withdrawing the permission stops tracking', async () => {
  const { location, walkTracking } = await startWithAutoPlay();
  location.permission = 'blocked';
  await changeAppState('active');
  expect(walkTracking.isTracking).toBe(false);
});

test('tracking resumes with the walk after a kill', async () => {
  const services = await startWithAutoPlay();
  await relaunchApp(services);
  expect(services.walkTracking.isTracking).toBe(true);
});

test('tracking that a killed process left running stops at launch', async () => {
  const services = await createTestServices();
  services.walkTracking.isTracking = true;
  await launchApp(services);
  expect(services.walkTracking.isTracking).toBe(false);
});

test('under approximate location the switch is disabled with an explanation', async () => {
  const { location } = await startWalk();
  location.permission = 'approximate';
  await changeAppState('active');
  expect(getSwitch()).toBeDisabled();
  expect(screen.getByText(/needs precise location/)).toBeOnTheScreen();
});

test('a refused permission leaves the switch off and says why', async () => {
  const { location } = await startWalk({});
  location.promptAnswer = 'denied';
  await toggleAutoPlay();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText('Location is off for Rawi.')).toBeOnTheScreen();
});

test('a failure to start turns the switch off and says so', async () => {
  const { walkTracking } = await startWalk();
  jest.spyOn(walkTracking, 'startTracking').mockRejectedValue(new Error('Not in the foreground'));
  await toggleAutoPlay();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/couldn't start/)).toBeOnTheScreen();
});
