import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlatRow } from '@/design-system/FlatRow';
import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';
import { describeProgress, type WalkProgress } from '@/domain/walkProgress';
import { formatMessage } from '@/i18n/formatMessage';
import { getTextAlignment } from '@/i18n/textAlignment';
import { usePlaybackStore } from '@/store/playbackStore';

import { useIsCompactHeight } from '../../map/RoutePage';
import { PlayButton } from '../../story/PlayButton';
import { StoryBar } from '../../story/StoryBar';
import { StoryBody } from '../../story/StoryBody';
import { StoryButton } from '../../story/StoryButton';
import { TranscriptScrollView } from '../../story/TranscriptScrollView';
import { usePlaceStory } from '../../story/usePlaceStory';
import { ProgressSegments } from '../ProgressSegments';
import type { WalkLeg } from '../useWalkLegs';
import { NextLeg } from './NextLeg';
import { PreciseLocationRow } from './PreciseLocationRow';

type StopPanelProps = {
  progress: WalkProgress;
  /** Undefined at the last stop. */
  nextLeg: WalkLeg | undefined;
  onFinishEarly: () => void;
};

/** The current stop: its name, its story or description, and the way to the next stop. */
export function StopPanel({ progress, nextLeg, onFinishEarly }: StopPanelProps): ReactNode {
  const stop = progress.walk.stops[progress.currentIndex];
  const placeStory = usePlaceStory(stop);
  const hasStory = stop.storyId !== null;
  const isOtherStoryInProgress = usePlaybackStore(
    ({ track, hasFinished }) => track?.place.id !== stop.id && !hasFinished,
  );
  // With little height, fixed rows would leave no room for the story, so they scroll with it.
  const isCompact = useIsCompactHeight();
  const nextLegRows = nextLeg && <NextLeg leg={nextLeg} />;
  return (
    <>
      <View className="gap-2.5 px-margin pb-1.5 pt-5">
        <ProgressSegments progress={progress} />
        <View className="flex-row items-center gap-3">
          <View accessible accessibilityRole="header" className="flex-1">
            <Typography
              variant="caption"
              color="walk"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {describeProgress(progress)}
            </Typography>
            <Typography
              variant="section"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {stop.name}
            </Typography>
          </View>
          {placeStory.track && <PlayButton track={placeStory.track} />}
        </View>
      </View>
      <TranscriptScrollView>
        <View className="px-margin">
          <PreciseLocationRow />
          {isCompact && nextLegRows}
          {hasStory && placeStory.access !== 'unlocked' && (
            <View className="my-2">
              <StoryButton placeStory={placeStory} />
            </View>
          )}
          {hasStory && <StoryBody place={stop} placeStory={placeStory} />}
          {!placeStory.track && stop.description !== null && (
            <Typography align={getTextAlignment(stop.description)} className="mt-2">
              {stop.description}
            </Typography>
          )}
          <View className="mt-2">
            <FlatRow
              icon="info"
              label={formatMessage('walk.aboutStop')}
              onPress={() => router.navigate(`/place/${stop.id}`)}
            />
            {nextLeg && (
              <FlatRow
                icon="check-circle"
                label={formatMessage('walk.finishEarly.action')}
                onPress={onFinishEarly}
              />
            )}
          </View>
        </View>
      </TranscriptScrollView>
      {isOtherStoryInProgress && <StoryBar />}
      <View className="border-t border-line px-margin">{!isCompact && nextLegRows}</View>
    </>
  );
}
