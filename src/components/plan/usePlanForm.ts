import { useState } from 'react';

import {
  type CityTime,
  createDefaultOptions,
  getCityTime,
  type PlanOptions,
  resolveStartPoint,
} from '@/domain/planOptions';
import { type CityPlaces, getDefaultSelection } from '@/domain/planPlaces';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { formatMessage } from '@/i18n/formatMessage';
import { showSnackbar } from '@/store/snackbarStore';
import { MAX_STOP_COUNT } from '@contract/limits';
import type { Place } from '@contract/places';

export type PlanForm = {
  cities: CityPlaces[];
  city: CityPlaces;
  cityNow: CityTime;
  selectedPlaces: Place[];
  options: PlanOptions;
  selectCity: (city: CityPlaces) => void;
  togglePlace: (place: Place) => void;
  changeOptions: (changes: Partial<PlanOptions>) => void;
};

/** Holds what the user has chosen. Each city keeps its own selection. `cities` must not be empty. */
export function usePlanForm(cities: CityPlaces[]): PlanForm {
  const [city, selectCity] = useState(cities[0]);
  const [selectionByCityId, setSelectionByCityId] = useState<Record<string, Place[] | undefined>>(
    {},
  );
  const [changedOptions, setChangedOptions] = useState<Partial<PlanOptions>>({});
  const cityNow = getCityTime(useCurrentMinute(), city.places[0]);
  const selectedPlaces = selectionByCityId[city.id] ?? getDefaultSelection(city);
  const options = { ...createDefaultOptions(cityNow), ...changedOptions };

  function togglePlace(place: Place): void {
    const selection = selectedPlaces.includes(place)
      ? selectedPlaces.filter((selectedPlace) => selectedPlace !== place)
      : [...selectedPlaces, place];
    if (selection.length > MAX_STOP_COUNT) {
      showSnackbar(formatMessage('plan.places.limitHint', { max: MAX_STOP_COUNT }));
    } else {
      setSelectionByCityId({ ...selectionByCityId, [city.id]: selection });
    }
  }

  return {
    cities,
    city,
    cityNow,
    selectedPlaces,
    options: { ...options, start: resolveStartPoint(options.start, selectedPlaces) },
    selectCity,
    togglePlace,
    changeOptions: (changes) => setChangedOptions((previous) => ({ ...previous, ...changes })),
  };
}
