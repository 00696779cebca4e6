import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/design-system/RoundButton';
import { Tappable } from '@/design-system/Tappable';
import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { closeStory } from '@/services/storyPlayer';
import { usePlaybackStore } from '@/store/playbackStore';

import { PlayButton } from './PlayButton';
import { Thumbnail } from '../photo/Thumbnail';

/** The loaded story's controls. Renders nothing while no story is loaded. */
export function StoryBar(): ReactNode {
  const { speech } = useServices();
  const track = usePlaybackStore((playback) => playback.track);
  const paragraphIndex = usePlaybackStore((playback) => playback.paragraphIndex);
  if (!track) return null;

  const { place, story } = track;
  return (
    <View
      testID="story-bar"
      className="mx-3 mb-2 flex-row items-center rounded-[22px] border border-outline/50 bg-raised p-2"
    >
      <Tappable
        accessibilityHint={formatMessage('story.open', { name: place.name })}
        className="flex-1 flex-row items-center gap-3 pe-2"
        onPress={() => router.navigate(`/place/${place.id}`)}
      >
        <Thumbnail url={place.cardPhotos[0]} category={place.category} />
        <View className="flex-1">
          <Typography
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {place.name}
          </Typography>
          <Typography
            variant="caption"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatMessage('story.progress', {
              current: paragraphIndex + 1,
              total: story.paragraphs.length,
            })}
          </Typography>
        </View>
      </Tappable>
      <PlayButton track={track} />
      <RoundButton
        variant="plain"
        icon="x"
        accessibilityLabel={formatMessage('story.stop')}
        onPress={() => closeStory(speech)}
      />
    </View>
  );
}
