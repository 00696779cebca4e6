import type { ReactNode } from 'react';

import { usePlaybackStore } from '@/store/playbackStore';
import type { Place } from '@contract/places';

import { ContactSection } from './ContactSection';
import { PlaceFacts } from './PlaceFacts';
import { PlaceIntroduction } from './PlaceIntroduction';
import { TipSection } from './TipSection';
import { PhotoGallery } from '../gallery/PhotoGallery';
import { DetailPage } from '../navigation/DetailPage';
import { SaveButton } from '../saved/SaveButton';
import { SourceSection } from '../sources/SourceSection';
import { StoryButton } from '../story/StoryButton';
import { StorySection } from '../story/StorySection';
import { usePlaceStory } from '../story/usePlaceStory';

type PlacePageProps = { place: Place };

/** The footer starts the story from any scroll position, until the story bar replaces it. */
export function PlacePage({ place }: PlacePageProps): ReactNode {
  const placeStory = usePlaceStory(place);
  const isInStoryBar = usePlaybackStore(({ track }) => track?.place.id === place.id);
  const hasStory = place.storyId !== null;
  const hasLoadFailed = placeStory.access === 'unlocked' && placeStory.error !== null;

  return (
    <DetailPage
      title={place.name}
      actions={<SaveButton place={place} />}
      header={<PhotoGallery gallery={place} category={place.category} />}
      footer={
        hasStory && !isInStoryBar && !hasLoadFailed && <StoryButton placeStory={placeStory} />
      }
    >
      <PlaceIntroduction place={place} />
      <PlaceFacts place={place} />
      {hasStory && <StorySection place={place} placeStory={placeStory} />}
      <TipSection tips={place.tips} />
      <ContactSection place={place} />
      <SourceSection sources={place.sources} />
    </DetailPage>
  );
}
