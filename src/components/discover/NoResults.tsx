import type { ReactNode } from 'react';

import { PillButton } from '@/design-system/PillButton';
import { StatusMessage } from '@/design-system/StatusMessage';
import { isolateText } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';
import { resetFilters } from '@/store/filterStore';
import { usePreferenceStore } from '@/store/preferenceStore';
import { submitSearchText } from '@/store/searchStore';
import type { SearchQuery } from '@contract/search';

import { CitySearchButton } from './CitySearchButton';

function showEverything(): void {
  resetFilters();
  submitSearchText('');
}

type NoResultsProps = { query: SearchQuery };

export function NoResults({ query }: NoResultsProps): ReactNode {
  const city = usePreferenceStore((preferences) => preferences.city);
  const isNarrowed = Boolean(query.q || query.category || query.amenities);
  if (isNarrowed && city?.placeCount !== 0) {
    return (
      <StatusMessage
        icon="search"
        title={formatMessage('discover.noResults.title')}
        description={formatMessage('discover.noResults.description')}
      >
        <PillButton label={formatMessage('discover.noResults.showAll')} onPress={showEverything} />
      </StatusMessage>
    );
  }
  const title = city
    ? formatMessage('discover.noContent.city', { city: isolateText(city.name) })
    : formatMessage('discover.noContent.nearby');
  return (
    <StatusMessage
      icon="map"
      title={title}
      description={formatMessage('discover.noContent.description')}
    >
      <CitySearchButton />
    </StatusMessage>
  );
}
