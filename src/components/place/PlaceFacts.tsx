import type { ReactNode } from 'react';

import { FlatRow } from '@/design-system/FlatRow';
import type { IconName } from '@/design-system/Icon';
import { formatDuration } from '@/domain/measurements';
import { formatMessage } from '@/i18n/formatMessage';
import type { Place } from '@contract/places';

import { HoursRows } from './HoursRows';

/** A longer value goes under its label instead of beside it. */
const MAX_INLINE_VALUE_LENGTH = 26;

type FactRowProps = { icon: IconName; label: string; text: string | null };

function FactRow({ icon, label, text }: FactRowProps): ReactNode {
  if (text === null) return null;
  return text.length > MAX_INLINE_VALUE_LENGTH ? (
    <FlatRow icon={icon} label={label} description={text} />
  ) : (
    <FlatRow icon={icon} label={label} value={text} />
  );
}

type PlaceFactsProps = { place: Place };

export function PlaceFacts({ place }: PlaceFactsProps): ReactNode {
  const isSight = place.category === 'landmark' || place.category === 'experience';
  return (
    <>
      {place.hoursText === null ? (
        <HoursRows schedule={place} />
      ) : (
        <FactRow icon="clock" label={formatMessage('hours.title')} text={place.hoursText} />
      )}
      <FactRow
        icon="tag"
        label={formatMessage(isSight ? 'place.admission' : 'place.price')}
        text={place.feeText}
      />
      <FactRow
        icon="watch"
        label={formatMessage('place.typicalVisit')}
        text={place.visitMinutes === null ? null : formatDuration(place.visitMinutes)}
      />
      <FactRow icon="sun" label={formatMessage('place.bestTime')} text={place.bestTime} />
    </>
  );
}
