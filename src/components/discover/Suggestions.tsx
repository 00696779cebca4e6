import type { ReactNode } from 'react';

import { useSuggestions } from '@/api/searchQueries';
import { FlatRow } from '@/design-system/FlatRow';
import { Section } from '@/design-system/Section';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createSuggestQuery, useSearchActions } from '@/hooks/useSearchActions';
import { isolateText, joinDetails } from '@/i18n/bidirectionalText';
import { formatMessage } from '@/i18n/formatMessage';

import { RequestFailure } from '../feedback/RequestFailure';

const DEBOUNCE_DELAY_MS = 150;

type SuggestionsProps = { text: string };

export function Suggestions({ text }: SuggestionsProps): ReactNode {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const { data, error, refetch } = useSuggestions(createSuggestQuery(debouncedText));
  const { submitSearch, pickCity, openPlace } = useSearchActions();
  const { cities = [], places = [] } = data ?? {};

  const citySection = cities.length > 0 && (
    <Section title={formatMessage('discover.suggestions.cities')}>
      {cities.map((city) => (
        <FlatRow
          key={city.id}
          icon="globe"
          label={city.name}
          description={joinDetails([
            city.countryName,
            city.placeCount > 0 && formatMessage('common.placeCount', { count: city.placeCount }),
          ])}
          onPress={() => pickCity(city)}
        />
      ))}
    </Section>
  );
  const areCitiesFirst = cities.some(({ placeCount }) => placeCount > 0);

  return (
    <>
      <FlatRow
        icon="search"
        label={formatMessage('discover.suggestions.searchFor', { query: isolateText(text) })}
        onPress={() => submitSearch(text)}
      />
      {error && <RequestFailure error={error} onRetry={refetch} />}
      {areCitiesFirst && citySection}
      {places.length > 0 && (
        <Section title={formatMessage('discover.suggestions.places')}>
          {places.map((place) => (
            <FlatRow
              key={place.id}
              icon="map-pin"
              label={place.name}
              description={joinDetails([
                formatMessage(`common.categories.${place.category}`),
                place.cityName,
              ])}
              onPress={() => openPlace(place)}
            />
          ))}
        </Section>
      )}
      {!areCitiesFirst && citySection}
    </>
  );
}
