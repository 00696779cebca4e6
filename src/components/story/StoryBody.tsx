import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/design-system/PillButton';
import { Skeleton, SkeletonBlock } from '@/design-system/Skeleton';
import { Typography } from '@/design-system/Typography';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { StoryCredit } from './StoryCredit';
import { Transcript } from './Transcript';
import type { PlaceStory } from './usePlaceStory';
import { RequestFailure } from '../feedback/RequestFailure';

type StoryBodyProps = { place: Place; placeStory: PlaceStory };

/** The transcript, or what stands between the user and it. */
export function StoryBody({ place, placeStory }: StoryBodyProps): ReactNode {
  const { access, track, isLoading, error, retry, playFreeStory } = placeStory;
  if (track) {
    return (
      <>
        <Transcript track={track} />
        <StoryCredit story={track.story} />
      </>
    );
  }
  if (error) return <RequestFailure error={error} onRetry={retry} />;
  if (isLoading || access === undefined) {
    return (
      <Skeleton accessibilityLabel={formatMessage('common.loading')}>
        <SkeletonBlock className="h-12" />
        <SkeletonBlock className="h-12" />
      </Skeleton>
    );
  }
  const city = isolateText(place.cityName);
  return access === 'freeOffer' ? (
    <View className="gap-3">
      <Typography color="secondary">{formatMessage('story.freeOffer', { city })}</Typography>
      <PillButton icon="play" label={formatMessage('story.playFree')} onPress={playFreeStory} />
    </View>
  ) : (
    <View className="gap-3">
      <Typography color="secondary">{formatMessage('story.locked', { city })}</Typography>
      <PillButton
        variant="outlined"
        icon="lock"
        label={formatMessage('story.unlock')}
        onPress={() => router.push('/paywall?reason=story')}
      />
    </View>
  );
}
