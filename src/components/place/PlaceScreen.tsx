import { type ReactNode, useEffect } from 'react';

import { useRecord } from '@/api/recordQueries';
import { PLACE_SOURCE } from '@/api/recordSources';
import { recordUsage } from '@/store/usageStore';

import { ContactSection } from './ContactSection';
import { PlaceFacts } from './PlaceFacts';
import { PlaceIntroduction } from './PlaceIntroduction';
import { TipSection } from './TipSection';
import { PendingRecordPage } from '../feedback/PendingRecordPage';
import { PhotoGallery } from '../gallery/PhotoGallery';
import { DetailPage } from '../navigation/DetailPage';
import { SaveButton } from '../saved/SaveButton';
import { SourceSection } from '../sources/SourceSection';
import { StorySection } from '../story/StorySection';

type PlaceScreenProps = { placeId: string };

export function PlaceScreen({ placeId }: PlaceScreenProps): ReactNode {
  const { value: place, error, retry } = useRecord(PLACE_SOURCE, placeId);
  useEffect(() => recordUsage('placeOpened'), [placeId]);
  if (!place) return <PendingRecordPage error={error} onRetry={retry} />;
  return (
    <DetailPage
      title={place.name}
      actions={<SaveButton place={place} />}
      header={<PhotoGallery gallery={place} category={place.category} />}
    >
      <PlaceIntroduction place={place} />
      <PlaceFacts place={place} />
      {place.storyId !== null && <StorySection place={place} />}
      <TipSection tips={place.tips} />
      <ContactSection place={place} />
      <SourceSection sources={place.sources} />
    </DetailPage>
  );
}
