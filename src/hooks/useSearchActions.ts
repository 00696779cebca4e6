import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { fetchSuggestions } from '@/api/searchQueries';
import { addRecentSearch } from '@/database/searchHistoryRepository';
import { findIntendedCity } from '@/domain/intendedCity';
import { getLanguage } from '@/i18n/formatMessage';
import { useServices } from '@/services/servicesContext';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';
import { cancelEditing, submitSearchText, useSearchStore } from '@/store/searchStore';
import { recordUsage } from '@/store/usageStore';
import type { CitySummary } from '@contract/cities';
import { MAX_QUERY_LENGTH } from '@contract/limits';
import type { PlaceSummary } from '@contract/places';
import type { SuggestQuery } from '@contract/search';

import { useLocalMutation } from './localData';
import { useRequestPosition } from './useRequestPosition';

export function createSuggestQuery(text: string): SuggestQuery {
  return { q: text, cityId: usePreferenceStore.getState().city?.id, lang: getLanguage() };
}

type SearchActions = {
  /** Searches for `text` or, if it names a city, switches to that city. */
  submitSearch: (text: string) => Promise<void>;
  pickCity: (city: CitySummary) => Promise<void>;
  openPlace: (place: PlaceSummary) => void;
  showNearMe: () => Promise<void>;
};

/** The ways to change what Discover shows. */
export function useSearchActions(): SearchActions {
  const { database, guideApi } = useServices();
  const queryClient = useQueryClient();
  const requestPosition = useRequestPosition();
  const { mutate: addToHistory } = useLocalMutation(addRecentSearch);

  function recordSearch(text: string): void {
    addToHistory(text.slice(0, MAX_QUERY_LENGTH));
    recordUsage('searchSubmitted');
  }

  async function showCity(city: CitySummary): Promise<void> {
    await savePreferences(database, { city, isNearMe: false });
    submitSearchText('');
  }

  return {
    async submitSearch(typedText) {
      const text = typedText.trim();
      submitSearchText(text);
      if (!text) return;
      recordSearch(text);
      // If this fails, so does the search itself, which shows the failure.
      const city = await fetchSuggestions(queryClient, guideApi, createSuggestQuery(text)).then(
        findIntendedCity,
        () => undefined,
      );
      if (city && useSearchStore.getState().typedText === text) await showCity(city);
    },
    pickCity(city) {
      recordSearch(city.name);
      return showCity(city);
    },
    openPlace(place) {
      recordSearch(place.name);
      cancelEditing();
      router.navigate(`/place/${place.id}`);
    },
    async showNearMe() {
      if (!(await requestPosition())) return;
      await savePreferences(database, { isNearMe: true });
      submitSearchText('');
    },
  };
}
