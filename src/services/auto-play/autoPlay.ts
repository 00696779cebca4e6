import { Vibration } from 'react-native';

import { getLegId, LEG_SOURCE } from '@/api/legSource';
import { loadRecord, readRecord, STORY_SOURCE } from '@/api/recordSources';
import { readStoryAccess } from '@/database/freeStoryRepository';
import { isAtStop, listExpectedStopIndexes, type PositionFix } from '@/domain/arrival';
import { decodeRouteLine } from '@/domain/routes';
import type { WalkProgress } from '@/domain/walkProgress';
import { changeProgress, useWalkStore } from '@/store/walkStore';
import type { Position } from '@contract/common';
import type { Place } from '@contract/places';
import type { Story } from '@contract/stories';
import type { Walk } from '@contract/walks';

import { createStoryQueue } from './storyQueue';
import type { Services } from '../services';

// This module runs while the screen is locked, so it uses no React, React Query or timers.

type AutoPlayServices = Pick<Services, 'database' | 'guideApi' | 'speech' | 'walkTracking'>;

/** Resolves to null unless the story is unlocked and loads. It never spends the free story. */
async function loadUnlockedStory(services: AutoPlayServices, place: Place): Promise<Story | null> {
  if (place.storyId === null) return null;
  try {
    const access = await readStoryAccess(services.database, place);
    return access === 'unlocked' ? await loadRecord(services, STORY_SOURCE, place.id) : null;
  } catch {
    // Walk mode shows the failure, with Retry, at that stop.
    return null;
  }
}

/** Caches the story and the leg of the next arrival, so that it needs no connection. */
function prefetchNextStop(services: AutoPlayServices, progress: WalkProgress | null): void {
  if (!progress) return;
  const stopIndex = listExpectedStopIndexes(progress).at(-1);
  if (stopIndex === undefined) return;
  void Promise.allSettled([
    loadUnlockedStory(services, progress.walk.stops[stopIndex]),
    loadRecord(services, LEG_SOURCE, getLegId(progress.walk, stopIndex - 1)),
  ]);
}

/** Returns where the cached route meets stop `stopIndex`: the end of its leg, or the walk's start. */
async function readRouteEnd(
  services: AutoPlayServices,
  walk: Walk,
  stopIndex: number,
): Promise<Position | undefined> {
  const leg = await readRecord(services, LEG_SOURCE, getLegId(walk, Math.max(0, stopIndex - 1)));
  if (!leg?.value.route) return undefined;
  return decodeRouteLine(leg.value.route).at(stopIndex === 0 ? 0 : -1);
}

/**
 * Tracks the position along the walk in `useWalkStore`. On each arrival it vibrates, advances and
 * plays the stop's story. Returns a function that stops it.
 */
export function startAutoPlay(services: AutoPlayServices, onStartFailure: () => void): () => void {
  const { database, speech, walkTracking } = services;
  const storyQueue = createStoryQueue(speech);
  let isRunning = true;

  async function announceArrival(place: Place, stopIndex: number): Promise<void> {
    Vibration.vibrate();
    await changeProgress(database, { currentIndex: stopIndex, reachedIndex: stopIndex });
    const story = await loadUnlockedStory(services, place);
    if (story && isRunning) await storyQueue.enqueueTrack({ place, story });
  }

  async function handleFix(fix: PositionFix): Promise<void> {
    const { progress } = useWalkStore.getState();
    if (!progress) return;
    for (const stopIndex of listExpectedStopIndexes(progress)) {
      const stop = progress.walk.stops[stopIndex];
      const routeEnd = await readRouteEnd(services, progress.walk, stopIndex);
      // The user, or another fix, may have changed the progress during the read.
      if (!isRunning || useWalkStore.getState().progress !== progress) return;
      if (isAtStop(fix, stop, routeEnd)) return announceArrival(stop, stopIndex);
    }
  }

  prefetchNextStop(services, useWalkStore.getState().progress);
  const unsubscribe = useWalkStore.subscribe(({ progress }, { progress: previousProgress }) => {
    if (progress?.currentIndex === previousProgress?.currentIndex) return;
    const isManualMove = progress?.reachedIndex === previousProgress?.reachedIndex;
    if (isManualMove) storyQueue.clearTracks();
    prefetchNextStop(services, progress);
  });
  walkTracking.startTracking(handleFix).catch(onStartFailure);

  return () => {
    isRunning = false;
    unsubscribe();
    storyQueue.dispose();
    void walkTracking.stopTracking();
  };
}
