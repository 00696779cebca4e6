import type { ReactNode } from 'react';

import { Section } from '@/design-system/Section';
import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { PlayButton } from './PlayButton';
import { SpeedChip } from './SpeedChip';
import { StoryBody } from './StoryBody';
import type { PlaceStory } from './usePlaceStory';

type StorySectionProps = { place: Place; placeStory: PlaceStory };

export function StorySection({ place, placeStory }: StorySectionProps): ReactNode {
  const controls = placeStory.track && (
    <>
      <SpeedChip />
      <PlayButton track={placeStory.track} />
    </>
  );
  return (
    <Section title={formatMessage('story.title')} actions={controls}>
      <StoryBody place={place} placeStory={placeStory} />
    </Section>
  );
}
