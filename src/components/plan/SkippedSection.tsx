import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlanResponse } from '@/api/requestDayPlan';
import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { Thumbnail } from '../photo/Thumbnail';

type SkippedSectionProps = {
  response: PlanResponse;
  requestedPlaces: Place[];
  isStepFree: boolean;
};

/** The requested places that the plan leaves out, each with its reason. */
export function SkippedSection({
  response,
  requestedPlaces,
  isStepFree,
}: SkippedSectionProps): ReactNode {
  function describeReason({ id }: Place): string | undefined {
    if (response.unlistedPlaceIds.includes(id)) return formatMessage('plan.skipped.unlisted');
    const reason = response.plan.skipped.find(({ placeId }) => placeId === id)?.reason;
    if (reason === 'noRoute' && isStepFree) return formatMessage('plan.skipped.noStepFreeRoute');
    return reason && formatMessage(`plan.skipped.${reason}`);
  }

  const skippedPlaces = requestedPlaces.filter((place) => describeReason(place) !== undefined);
  if (skippedPlaces.length === 0) return null;
  return (
    <Section title={formatMessage('plan.skipped.title')}>
      {skippedPlaces.map((place) => (
        <FlatRow
          key={place.id}
          leading={<Thumbnail url={place.cardPhotos[0]} category={place.category} />}
          label={place.name}
          description={describeReason(place)}
          onPress={() => router.navigate(`/place/${place.id}`)}
        />
      ))}
    </Section>
  );
}
