import type { Place } from '@contract/places';
import type { Story } from '@contract/stories';

import { createResettableStore } from './resettableStore';

export type StoryTrack = { place: Place; story: Story };

export type PlaybackProblem = 'noVoice' | 'speechFailed';

type PlaybackState = {
  track: StoryTrack | null;
  paragraphIndex: number;
  isPlaying: boolean;
  problem: PlaybackProblem | null;
};

export const usePlaybackStore = createResettableStore<PlaybackState>({
  track: null,
  paragraphIndex: 0,
  isPlaying: false,
  problem: null,
});
