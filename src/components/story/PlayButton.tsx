import type { ReactNode } from 'react';

import { RoundButton } from '@/design-system/RoundButton';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { pauseStory, playStory, resumeStory } from '@/services/storyPlayer';
import { type StoryTrack, usePlaybackStore } from '@/store/playbackStore';

type PlayButtonProps = { track: StoryTrack };

export function PlayButton({ track }: PlayButtonProps): ReactNode {
  const { speech } = useServices();
  const isLoaded = usePlaybackStore((playback) => playback.track?.story.id === track.story.id);
  const isPlaying = usePlaybackStore((playback) => playback.isPlaying) && isLoaded;

  function togglePlayback(): void {
    if (isPlaying) pauseStory(speech);
    else if (isLoaded) resumeStory(speech);
    else void playStory(speech, track);
  }

  return (
    <RoundButton
      variant="accent"
      icon={isPlaying ? 'pause' : 'play'}
      accessibilityLabel={formatMessage(isPlaying ? 'story.pause' : 'story.play')}
      onPress={togglePlayback}
    />
  );
}
