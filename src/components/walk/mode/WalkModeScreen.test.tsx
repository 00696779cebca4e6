import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { readWalkProgress } from '@/database/walkProgressRepository';

import { COLOSSEUM, FORUM, PANTHEON, ROME_WALK } from '../../../../dev/fakes/app/fixedRecords';
import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../../dev/testing/app/testServices';

const WALK_URL = '/walk/rome-highlights';
const LEAVE_LABEL = 'Leave the walk for now';

async function walkToSecondStop(phoneState) {
  const services = await renderApp(WALK_URL, phoneState);
  await pressControl('Start');
  await pressControl('Next');
  return services;
}

test('Previous returns to the stop before', async () => {
  await walkToSecondStop();
  await pressControl('Previous');
  expect(screen.getByText('Stop 1 of 4')).toBeOnTheScreen();
});

test('the steps to the next stop open in a sheet', async () => {
  await walkToSecondStop();
  await pressControl('Step-by-step directions');
  expect(screen.getByText('To Trevi Fountain')).toBeOnTheScreen();
  expect(screen.getByText('Start along Via Sacra')).toBeOnTheScreen();
});

test('Finish at the last stop stores the walk as finished', async () => {
  const { database } = await walkToSecondStop();
  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Finish');
  expect(await readWalkProgress(database, ROME_WALK.id)).toMatchObject({ state: 'finished' });
});

test('Undo after Finish reopens the walk at its last stop', async () => {
  await walkToSecondStop();
  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Finish');
  await pressControl('Undo');
  expect(screen.getByRole('header', { name: /Stop 4 of 4/ })).toBeOnTheScreen();
});

test('finishing early returns to a walk that can be repeated', async () => {
  await walkToSecondStop();
  await pressControl('Finish this walk');
  await pressControl('Finish');
  expect(screen.getByText('Walk it again')).toBeOnTheScreen();
});

test('a failed write is reported, and the walk still advances', async () => {
  const { database } = await walkToSecondStop();
  jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('SQLITE_FULL'));
  await pressControl('Next');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('Stop 3 of 4')).toBeOnTheScreen();
});

test('a link to a walk that was not started opens its detail', async () => {
  await renderApp('/walk-mode/rome-highlights');
  expect(screen).toHavePathname(WALK_URL);
});

describe('stories', () => {
  test('the story of the current stop plays', async () => {
    const { speech } = await walkToSecondStop({ isPremium: true });
    await pressControl('Play story');
    expect(speech.queue[0].text).toBe('Roman Forum story, part 1.');
  });

  test('Next stops the story of the stop that it leaves', async () => {
    const { speech } = await walkToSecondStop({ isPremium: true });
    await pressControl('Play story');
    await pressControl('Next');
    expect(speech.queue).toEqual([]);
  });

  test('a stop with a locked story shows its description', async () => {
    await walkToSecondStop();
    await pressControl('Play my free story');
    await pressControl('Next');
    expect(screen.getByText('About Trevi Fountain.')).toBeOnTheScreen();
    expect(screen.getByText('Unlock this story')).toBeOnTheScreen();
  });
});

describe('a leg', () => {
  async function startWithRouter(getRoute) {
    const services = await createTestServices();
    const routeSpy = jest.spyOn(services.guideApi, 'getRoute').mockImplementation(getRoute);
    await launchApp(services, WALK_URL);
    await pressControl('Start');
    return routeSpy;
  }

  const rejectRequest = () => Promise.reject(new Error('Network request failed'));

  test.each([
    ['fails', rejectRequest],
    ['has no route', async () => null],
  ])('that %s shows the straight-line distance', async (_cause, getRoute) => {
    await startWithRouter(getRoute);
    expect(screen.getByText('Route unavailable.')).toBeOnTheScreen();
    expect(screen.getByText('630 m in a straight line')).toBeOnTheScreen();
  });

  test('that failed loads on Retry', async () => {
    const routeSpy = await startWithRouter(rejectRequest);
    routeSpy.mockRestore();
    await pressControl(/^Route unavailable/);
    await pressControl('Retry');
    expect(screen.getByText('Start along Via Sacra')).toBeOnTheScreen();
  });
});

describe('after a kill at stop 2 of 4', () => {
  test('the app reopens at stop 2', async () => {
    await relaunchApp(await walkToSecondStop());
    expect(await screen.findByText('Stop 2 of 4')).toBeOnTheScreen();
  });

  test('the story and the leg are available offline', async () => {
    const services = await walkToSecondStop({ isPremium: true });
    services.guideApi.isOffline = true;
    await relaunchApp(services);
    expect(await screen.findByText('Roman Forum story, part 1.')).toBeOnTheScreen();
    expect(screen.getByText('950 m · 13 min')).toBeOnTheScreen();
  });

  test('the walk keeps its stops although the server changed them', async () => {
    const services = await walkToSecondStop();
    services.guideApi.records.walks = [{ ...ROME_WALK, stops: [PANTHEON, COLOSSEUM] }];
    await relaunchApp(services);
    expect(await screen.findByRole('header', { name: /Stop 2 of 4/ })).toHaveTextContent(
      /Roman Forum/,
    );
  });

  test('a stop shows its latest name', async () => {
    const services = await walkToSecondStop();
    services.guideApi.records.walks = [
      { ...ROME_WALK, stops: [COLOSSEUM, { ...FORUM, name: 'Foro Romano' }] },
    ];
    await relaunchApp(services);
    expect(await screen.findByText('Foro Romano')).toBeOnTheScreen();
  });

  test('a link opens its own screen instead of the walk', async () => {
    await relaunchApp(await walkToSecondStop(), '/place/pantheon');
    expect(screen).toHavePathname('/place/pantheon');
  });
});

describe('a walk that the user left', () => {
  async function leaveAndRelaunch() {
    const services = await walkToSecondStop();
    await pressControl(LEAVE_LABEL);
    await relaunchApp(services);
  }

  test('does not reopen at launch', async () => {
    await leaveAndRelaunch();
    expect(screen).toHavePathname('/');
  });

  test('with the system back action does not reopen at launch', async () => {
    const services = await walkToSecondStop();
    act(() => router.back());
    await advanceTime();
    await relaunchApp(services);
    expect(screen).toHavePathname('/');
  });

  test('continues from its card in Discover', async () => {
    await leaveAndRelaunch();
    await pressControl('Continue Highlights of Rome');
    expect(screen.getByText('Stop 2 of 4')).toBeOnTheScreen();
  });

  test('shows its latest stop on the card', async () => {
    await relaunchApp(await walkToSecondStop());
    await pressControl('Next');
    await pressControl(LEAVE_LABEL);
    expect(screen.getByText('Stop 3 of 4 · Trevi Fountain')).toBeOnTheScreen();
  });

  test('can be finished from its card', async () => {
    await leaveAndRelaunch();
    await pressControl('Finish this walk');
    await pressControl('Finish');
    expect(screen.queryByText('Walk in progress', { includeHiddenElements: true })).toBeNull();
  });
});
