import type { ReactNode } from 'react';

import { Typography } from '@/design-system/Typography';
import { formatCuisine } from '@/domain/cuisines';
import { describeEventStart } from '@/domain/eventTimes';
import { formatDuration } from '@/domain/measurements';
import { useDistanceText } from '@/hooks/useDistanceText';
import { joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import type { SearchItem } from '@contract/searchItems';

function listItemDetails(item: SearchItem): string[] {
  switch (item.kind) {
    case 'place':
      return [
        formatMessage(`common.categories.${item.category}`),
        ...item.cuisines.slice(0, 1).map(formatCuisine),
      ];
    case 'walk':
      return [
        formatMessage('common.stopCount', { count: item.stopCount }),
        formatDuration(item.totalMinutes),
      ];
    case 'event':
      return [describeEventStart(item)];
  }
}

type ItemCaptionProps = { item: SearchItem };

export function ItemCaption({ item }: ItemCaptionProps): ReactNode {
  const distance = useDistanceText(item);
  // Beside a walk's duration, a bare distance would read as its length.
  const distanceText =
    distance && item.kind === 'walk'
      ? formatMessage('discover.distanceAway', { distance })
      : distance;
  return (
    <Typography variant="caption" color="secondary">
      {joinDetails([...listItemDetails(item), distanceText])}
    </Typography>
  );
}
