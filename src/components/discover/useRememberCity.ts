import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/services/servicesContext';
import { savePreferences, usePreferenceStore } from '@/store/preferenceStore';
import type { CitySummary } from '@contract/cities';

/**
 * Stores the city that a search answered with: the one the user is in, or the picked one named in
 * the current language. `resultCity` is undefined until the search has answered.
 */
export function useRememberCity(
  resultCity: CitySummary | null | undefined,
  isNearMe: boolean,
): void {
  const { database } = useServices();
  useEffect(() => {
    if (resultCity === undefined || shallow(resultCity, usePreferenceStore.getState().city)) return;
    void savePreferences(database, { city: resultCity, isNearMe });
  }, [database, resultCity, isNearMe]);
}
