import type { ReactNode } from 'react';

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

/** The transcript, or the reason that there is none yet. */
export function StoryBody({ place, placeStory }: StoryBodyProps): ReactNode {
  const { access, track, isLoading, error, retry } = placeStory;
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
  return (
    <Typography color="secondary">
      {formatMessage(access === 'freeOffer' ? 'story.freeOffer' : 'story.locked', { city })}
    </Typography>
  );
}
