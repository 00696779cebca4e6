import { type StoryTrack, usePlaybackStore } from '@/store/playbackStore';

import type { Speech } from '../speech';
import { playStory } from '../storyPlayer';

type StoryQueue = {
  /** Plays `track` now or, if a story is being spoken, once that story has finished. */
  enqueueTrack: (track: StoryTrack) => Promise<void>;
  clearTracks: () => void;
  dispose: () => void;
};

/** Creates a queue that skips the story of any place that was played during its lifetime. */
export function createStoryQueue(speech: Speech): StoryQueue {
  let waitingTracks: StoryTrack[] = [];
  const playedPlaceIds = new Set<string>();

  function recordLoadedTrack(): void {
    const { track } = usePlaybackStore.getState();
    if (track) playedPlaceIds.add(track.place.id);
  }

  async function playNextTrack(): Promise<void> {
    const track = waitingTracks.find(({ place }) => !playedPlaceIds.has(place.id));
    if (track) await playStory(speech, track);
  }

  recordLoadedTrack();
  const unsubscribe = usePlaybackStore.subscribe((playback, previousPlayback) => {
    recordLoadedTrack();
    if (playback.hasFinished && !previousPlayback.hasFinished) void playNextTrack();
  });

  return {
    async enqueueTrack(track) {
      if (usePlaybackStore.getState().isPlaying) {
        waitingTracks.push(track);
        return;
      }
      // Tracks that waited behind a paused story belong to stops that the user has since left.
      waitingTracks = [track];
      await playNextTrack();
    },
    clearTracks() {
      waitingTracks = [];
    },
    dispose: unsubscribe,
  };
}
