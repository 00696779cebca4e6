import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { listSavedPlaces } from '@/database/savedItemRepository';
import { groupPlacesByCity } from '@/domain/planPlaces';
import { formatMessage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';

import { DayPlanner } from './DayPlanner';
import { ReadFailure } from '../feedback/ReadFailure';
import { StackPage } from '../navigation/StackPage';

type PlanScreenProps = { collectionId: string };

export function PlanScreen({ collectionId }: PlanScreenProps): ReactNode {
  const { database } = useServices();
  // Read once for each visit: the form holds these objects, and a collection can have thousands.
  const {
    data: cities,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['planCities', collectionId],
    async queryFn() {
      const savedPlaces = await listSavedPlaces(database, collectionId);
      return groupPlacesByCity(savedPlaces.map(({ place }) => place));
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!cities) {
    return (
      <StackPage title={formatMessage('plan.title')}>
        {isError && <ReadFailure onRetry={refetch} />}
      </StackPage>
    );
  }
  if (cities.length === 0) return <Redirect href={`/collection/${collectionId}`} />;
  return <DayPlanner cities={cities} />;
}
