import type { Place } from '@contract/places';
import type { Story } from '@contract/stories';

import { createResettableStore } from './resettableStore';

export type StoryTrack = { place: Place; story: Story };

export type PlaybackProblem = 'noVoice' | 'speechFailed';

type PlaybackState = {
  track: StoryTrack | null;
  paragraphIndex: number;
  isPlaying: boolean;
  /** Set when the last paragraph has been spoken, until the next play. */
  hasFinished: boolean;
  problem: PlaybackProblem | null;
};

export const usePlaybackStore = createResettableStore<PlaybackState>({
  track: null,
  paragraphIndex: 0,
  isPlaying: false,
  hasFinished: false,
  problem: null,
});
