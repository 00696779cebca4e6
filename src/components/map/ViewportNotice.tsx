import type { ReactNode } from 'react';

import { formatMessage } from '@/i18n/formatMessage';
import { resetFilters, useFilterStore } from '@/store/filterStore';

import { MapNotice } from './MapNotice';
import type { ViewportItems } from './useViewportItems';
import { describeRequestFailure } from '../feedback/RequestFailure';

type ViewportNoticeProps = { viewport: ViewportItems };

/** Says why the viewport has no pins, or no new ones. */
export function ViewportNotice({ viewport }: ViewportNoticeProps): ReactNode {
  const isFiltered = useFilterStore(
    ({ category, amenities }) => category !== undefined || amenities.length > 0,
  );
  if (viewport.status === 'failed') {
    return (
      <MapNotice
        icon="wifi-off"
        title={formatMessage('common.failure.offline')}
        description={describeRequestFailure(viewport.error)}
        action={{ label: formatMessage('common.retry'), onPress: viewport.retry }}
      />
    );
  }
  if (viewport.status !== 'empty') return null;
  return isFiltered ? (
    <MapNotice
      icon="sliders"
      title={formatMessage('map.noMatches')}
      action={{ label: formatMessage('map.showAll'), onPress: resetFilters }}
    />
  ) : (
    <MapNotice icon="map" title={formatMessage('map.empty')} />
  );
}
