import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/design-system/Tappable';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { playStory } from '@/services/storyPlayer';
import { type StoryTrack, usePlaybackStore } from '@/store/playbackStore';

import { RevealParagraphContext } from './TranscriptScrollView';

type ParagraphProps = { track: StoryTrack; index: number };

/** Subscribes on its own, so that a paragraph change re-renders two paragraphs and no more. */
function Paragraph({ track, index }: ParagraphProps): ReactNode {
  const { speech } = useServices();
  const revealParagraph = useContext(RevealParagraphContext);
  const viewRef = useRef<View>(null);
  const isCurrent = usePlaybackStore(
    (playback) => playback.track?.story.id === track.story.id && playback.paragraphIndex === index,
  );
  const isSpoken = usePlaybackStore(({ isPlaying }) => isPlaying && isCurrent);

  useEffect(() => {
    if (isSpoken && viewRef.current) revealParagraph?.(viewRef.current, index);
  }, [index, isSpoken, revealParagraph]);

  return (
    <View ref={viewRef} collapsable={false}>
      <Tappable
        testID="story-paragraph"
        aria-selected={isCurrent}
        accessibilityHint={formatMessage('story.paragraphHint')}
        className={`rounded-2xl px-3.5 py-2.5 ${isCurrent ? 'bg-accent/15' : 'bg-transparent'}`}
        onPress={() => playStory(speech, track, index)}
      >
        <Typography variant="reading" color={isCurrent ? 'primary' : 'secondary'}>
          {track.story.paragraphs[index]}
        </Typography>
      </Tappable>
    </View>
  );
}

type TranscriptProps = { track: StoryTrack };

export function Transcript({ track }: TranscriptProps): ReactNode {
  const problem = usePlaybackStore((playback) =>
    playback.track?.story.id === track.story.id ? playback.problem : null,
  );
  return (
    <View className="mt-1">
      {problem && (
        <Typography accessibilityRole="alert" color="danger" className="mb-2">
          {formatMessage(`story.problems.${problem}`)}
        </Typography>
      )}
      {track.story.paragraphs.map((_text, index) => (
        <Paragraph key={index} track={track} index={index} />
      ))}
    </View>
  );
}
