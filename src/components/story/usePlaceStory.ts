import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getCachedRecordKey, useRecord } from '@/api/recordQueries';
import { loadRecord, STORY_SOURCE } from '@/api/recordSources';
import { claimFreeStory, readStoryAccess } from '@/database/freeStoryRepository';
import type { StoryAccess } from '@/domain/storyAccess';
import { useLocalMutation, useLocalQuery } from '@/hooks/localData';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { playStory } from '@/services/storyPlayer';
import { type StoryTrack, usePlaybackStore } from '@/store/playbackStore';
import { showSnackbar } from '@/store/snackbarStore';
import type { Place } from '@contract/places';

import { describeRequestFailure } from '../feedback/RequestFailure';

export type PlaceStory = {
  /** Undefined until it has been read. */
  access: StoryAccess | undefined;
  /** Set once the story is unlocked and loaded. */
  track: StoryTrack | undefined;
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
  /** Loads the story and, only once it has loaded, spends the city's free story and plays it. */
  playFreeStory: () => void;
};

/** Loads the story of `place` if it is unlocked. A story that is not sends no request. */
export function usePlaceStory(place: Place): PlaceStory {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: access } = useLocalQuery(['storyAccess', place.id], (database) =>
    readStoryAccess(database, place),
  );
  const isUnlocked = access === 'unlocked' && place.storyId !== null;
  const record = useRecord(STORY_SOURCE, place.id, { canRequest: isUnlocked });
  // A refresh must not change the text under the voice, so the loaded story wins.
  const loadedStory = usePlaybackStore(({ track }) =>
    track?.place.id === place.id ? track.story : undefined,
  );

  const claim = useLocalMutation(claimFreeStory);
  const freeStory = useMutation({
    async mutationFn() {
      const story = await loadRecord(services, STORY_SOURCE, place.id);
      await queryClient.invalidateQueries({ queryKey: getCachedRecordKey(STORY_SOURCE, place.id) });
      // The mutation reports a failed write itself.
      const isClaimed = await claim.mutateAsync(place).catch(() => false);
      if (isClaimed) void playStory(services.speech, { place, story });
    },
    // The story section, which also shows the failure, may be scrolled out of view.
    onError: (error) =>
      showSnackbar(`${formatMessage('story.loadFailed')} ${describeRequestFailure(error)}`),
  });

  const story = isUnlocked ? (loadedStory ?? record.value) : undefined;
  return {
    access,
    track: story && { place, story },
    isLoading: isUnlocked ? !story && !record.error : freeStory.isPending,
    error: isUnlocked ? record.error : freeStory.error,
    retry: isUnlocked ? record.retry : freeStory.mutate,
    playFreeStory: freeStory.mutate,
  };
}
