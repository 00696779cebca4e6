import { type ReactNode, useEffect } from 'react';

import { useRecord } from '@/api/recordQueries';
import { PLACE_SOURCE } from '@/api/recordSources';
import { recordUsage } from '@/store/usageStore';

import { PlacePage } from './PlacePage';
import { PendingRecordPage } from '../feedback/PendingRecordPage';

type PlaceScreenProps = { placeId: string };

export function PlaceScreen({ placeId }: PlaceScreenProps): ReactNode {
  const { value: place, error, retry } = useRecord(PLACE_SOURCE, placeId);
  useEffect(() => recordUsage('placeOpened'), [placeId]);
  if (!place) return <PendingRecordPage error={error} onRetry={retry} />;
  return <PlacePage place={place} />;
}
