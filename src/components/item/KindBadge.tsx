import type { ReactNode } from 'react';

import { Tag } from '@/design-system/Tag';
import { formatMessage } from '@/i18n/formatMessage';
import type { SearchItem } from '@contract/searchItems';

const KIND_STYLES = {
  place: { icon: 'map-pin', color: 'accent' },
  walk: { icon: 'flag', color: 'walk' },
  event: { icon: 'calendar', color: 'event' },
} as const;

type KindBadgeProps = { kind: SearchItem['kind']; isOverPhoto?: boolean };

export function KindBadge({ kind, isOverPhoto }: KindBadgeProps): ReactNode {
  return (
    <Tag
      label={formatMessage(`common.kinds.${kind}`)}
      isOverPhoto={isOverPhoto}
      {...KIND_STYLES[kind]}
    />
  );
}
