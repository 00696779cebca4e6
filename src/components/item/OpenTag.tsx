import type { ReactNode } from 'react';

import { Tag } from '@/design-system/Tag';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { formatMessage } from '@/i18n/formatMessage';
import { getOpenState } from '@contract/openState';
import type { Schedule } from '@contract/places';

type OpenTagProps = { schedule: Schedule };

/** Renders nothing when the hours are unknown or stale. */
export function OpenTag({ schedule }: OpenTagProps): ReactNode {
  const { status } = getOpenState(schedule, useCurrentMinute());
  if (status === 'open') return <Tag label={formatMessage('hours.open')} color="open" />;
  if (status === 'closed') return <Tag label={formatMessage('hours.closed')} color="secondary" />;
  return null;
}
