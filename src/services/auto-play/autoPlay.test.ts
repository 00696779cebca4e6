import fc from 'fast-check';
import { Vibration } from 'react-native';

import { claimFreeStory, readStoryAccess } from '@/database/freeStoryRepository';
import { createWalkProgress, readWalkProgress } from '@/database/walkProgressRepository';
import { usePlaybackStore } from '@/store/playbackStore';
import { resetStores } from '@/store/resettableStore';
import { changeProgress, openWalk, useWalkStore } from '@/store/walkStore';
import { calculateDistanceMeters } from '@contract/distance';

import { startAutoPlay } from './autoPlay';
import { COLOSSEUM, FORUM, ROME_WALK, TREVI } from '../../../dev/fakes/app/fixedRecords';
import { createFix } from '../../../dev/testing/app/positionFixes';
import { createTestServices } from '../../../dev/testing/app/testServices';
import { pauseStory } from '../storyPlayer';

let services;
let stopAutoPlay;

/** The fake clock never advances in this file, just as timers do not run on a locked screen. */
function flushPromises() {
  return jest.requireActual('node:timers/promises').setImmediate();
}

async function startWalk({ isPremium = true, prepareServices = () => {} } = {}) {
  stopAutoPlay?.();
  resetStores();
  jest.spyOn(Vibration, 'vibrate').mockReset();
  services = await createTestServices({ isPremium });
  await prepareServices();
  await createWalkProgress(services.database, ROME_WALK);
  await openWalk(services.database, ROME_WALK.id);
  stopAutoPlay = startAutoPlay(services, jest.fn());
  await flushPromises();
}

async function moveTo(position, fixOptions) {
  await services.walkTracking.emitFix(createFix(position, fixOptions));
  await flushPromises();
}

async function finishStory() {
  while (services.speech.queue.length > 0) services.speech.finishUtterance();
  await flushPromises();
}

function getSpokenText() {
  return services.speech.queue[0]?.text;
}

function getCurrentIndex() {
  return useWalkStore.getState().progress.currentIndex;
}

test('an arrival plays the story of the stop', async () => {
  await startWalk();
  await moveTo(FORUM);
  expect(getSpokenText()).toBe('Roman Forum story, part 1.');
});

test('an arrival is stored', async () => {
  await startWalk();
  await moveTo(FORUM);
  expect(await readWalkProgress(services.database, ROME_WALK.id)).toMatchObject({
    currentIndex: 1,
  });
});

test('fixes at 35, 28, 33, 27 and 5 m start the story once', async () => {
  await startWalk();
  const findVoiceId = jest.spyOn(services.speech, 'findVoiceId');
  for (const northMeters of [35, 28, 33, 27, 5]) await moveTo(FORUM, { northMeters });
  expect(findVoiceId).toHaveBeenCalledTimes(1);
});

test('two concurrent fixes at a stop vibrate once', async () => {
  await startWalk();
  await Promise.all([moveTo(FORUM), moveTo(FORUM)]);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('a large site is reached where its route ends', async () => {
  const gate = createFix(FORUM, { eastMeters: 200 });
  await startWalk({
    prepareServices() {
      const { getRoute } = services.guideApi;
      services.guideApi.getRoute = (request) => getRoute({ ...request, to: gate });
    },
  });
  await moveTo(gate);
  expect(getCurrentIndex()).toBe(1);
});

test('a fix at a reached stop does not undo Previous', async () => {
  await startWalk();
  await moveTo(FORUM);
  await changeProgress(services.database, { currentIndex: 0 });
  await moveTo(FORUM);
  expect(getCurrentIndex()).toBe(0);
});

test('the next story plays after the connection is lost on the way', async () => {
  await startWalk();
  services.guideApi.isOffline = true;
  await moveTo(FORUM);
  expect(getSpokenText()).toBe('Roman Forum story, part 1.');
});

test('an arrival advances when neither the leg nor the story loads', async () => {
  await startWalk({ prepareServices: () => (services.guideApi.isOffline = true) });
  await moveTo(FORUM);
  expect(getCurrentIndex()).toBe(1);
});

describe('an arrival during a story', () => {
  beforeEach(async () => {
    await startWalk();
    await moveTo(COLOSSEUM);
    await moveTo(FORUM);
  });

  test('does not interrupt it', () => {
    expect(getSpokenText()).toBe('Colosseum story, part 1.');
  });

  test('plays once it has finished', async () => {
    await finishStory();
    expect(getSpokenText()).toBe('Roman Forum story, part 1.');
  });

  test('plays before a later arrival', async () => {
    await moveTo(TREVI);
    await finishStory();
    await finishStory();
    expect(getSpokenText()).toBe('Trevi Fountain story, part 1.');
  });

  test('stays silent when the user pauses', async () => {
    pauseStory(services.speech);
    await flushPromises();
    expect(getSpokenText()).toBeUndefined();
  });

  test('is dropped when the user moves to another stop', async () => {
    await changeProgress(services.database, { currentIndex: 2 });
    await finishStory();
    expect(getSpokenText()).toBeUndefined();
  });

  test('is dropped when Auto-play stops', async () => {
    stopAutoPlay();
    await finishStory();
    expect(getSpokenText()).toBeUndefined();
  });
});

describe('for a free user', () => {
  test('an arrival does not spend the free story', async () => {
    await startWalk({ isPremium: false });
    await moveTo(FORUM);
    expect(await readStoryAccess(services.database, TREVI)).toBe('freeOffer');
  });

  test('a story that is not unlocked is never requested', async () => {
    await startWalk({ isPremium: false });
    await moveTo(FORUM);
    expect(services.guideApi.requestLog).not.toContain('getStory');
  });

  test('the story that the user claimed earlier plays', async () => {
    await startWalk({
      isPremium: false,
      prepareServices: () => claimFreeStory(services.database, FORUM),
    });
    await moveTo(FORUM);
    expect(getSpokenText()).toBe('Roman Forum story, part 1.');
  });
});

describe('a noisy trace along the walk', () => {
  const STEP_COUNT = 60;
  const DWELL_STEP_COUNT = 20;

  function createNoiseArbitrary(maxOffsetMeters, accuracyRange) {
    const offset = fc.integer({ min: -maxOffsetMeters, max: maxOffsetMeters });
    return fc.record({
      northMeters: offset,
      eastMeters: offset,
      accuracyMeters: fc.integer(accuracyRange),
    });
  }

  const noiseArbitrary = fc.oneof(
    { weight: 4, arbitrary: createNoiseArbitrary(25, { min: 3, max: 35 }) },
    { weight: 1, arbitrary: createNoiseArbitrary(150, { min: 65, max: 500 }) },
  );

  const truePositions = ROME_WALK.stops.slice(1).flatMap((to, legIndex) => {
    const from = ROME_WALK.stops[legIndex];
    return Array.from({ length: STEP_COUNT + DWELL_STEP_COUNT }, (_value, stepIndex) => {
      const fraction = Math.min(1, stepIndex / STEP_COUNT);
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
      };
    });
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'plays each story once, in order, near its stop (seed %i)',
    async (seed) => {
      await startWalk();
      await moveTo(COLOSSEUM);
      await finishStory();
      const noises = fc.sample(noiseArbitrary, {
        seed,
        numRuns: truePositions.length,
        unbiased: true,
      });
      const plays = [];
      for (const [index, position] of truePositions.entries()) {
        await moveTo(position, noises[index]);
        const { track, isPlaying } = usePlaybackStore.getState();
        if (isPlaying)
          plays.push({
            id: track.place.id,
            isNear: calculateDistanceMeters(position, track.place) < 70,
          });
        await finishStory();
      }
      expect(plays).toEqual(ROME_WALK.stopPlaceIds.slice(1).map((id) => ({ id, isNear: true })));
    },
  );
});
