import { type ReactNode, useEffect } from 'react';

import { useRecord } from '@/api/recordQueries';
import { PLACE_SOURCE } from '@/api/recordSources';
import { useFilterStore } from '@/store/filterStore';
import { recordUsage } from '@/store/usageStore';

import { PlaceDirections } from './PlaceDirections';
import { PendingRecordPage } from '../feedback/PendingRecordPage';

type DirectionsScreenProps = { placeId: string; isStepFree: boolean };

export function DirectionsScreen({ placeId, isStepFree }: DirectionsScreenProps): ReactNode {
  const { value: place, error, retry } = useRecord(PLACE_SOURCE, placeId);
  const hasStepFreeFilter = useFilterStore(({ amenities }) => amenities.includes('stepFree'));
  useEffect(() => recordUsage('directionsOpened'), [placeId]);
  if (!place) return <PendingRecordPage error={error} onRetry={retry} />;
  return <PlaceDirections place={place} isInitiallyStepFree={isStepFree || hasStepFreeFilter} />;
}
