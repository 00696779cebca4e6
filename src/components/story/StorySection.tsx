import type { ReactNode } from 'react';

import { Section } from '@/design-system/Section';
import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { PlayButton } from './PlayButton';
import { SpeedChip } from './SpeedChip';
import { StoryBody } from './StoryBody';
import { usePlaceStory } from './usePlaceStory';

type StorySectionProps = { place: Place };

export function StorySection({ place }: StorySectionProps): ReactNode {
  const placeStory = usePlaceStory(place);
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
