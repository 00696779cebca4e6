import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '@contract/limits';
import type { Place } from '@contract/places';

export type CityPlaces = { id: string; name: string; places: Place[] };

/** Returns the city with the most places first. Each city keeps the order of `places`. */
export function groupPlacesByCity(places: Place[]): CityPlaces[] {
  const cityById = new Map<string, CityPlaces>();
  for (const place of places) {
    const city = cityById.get(place.cityId) ?? {
      id: place.cityId,
      name: place.cityName,
      places: [],
    };
    city.places.push(place);
    cityById.set(city.id, city);
  }
  return [...cityById.values()].sort((first, second) => second.places.length - first.places.length);
}

/** Selects every place if one day can take them all, and otherwise leaves the choice to the user. */
export function getDefaultSelection({ places }: CityPlaces): Place[] {
  return places.length <= MAX_STOP_COUNT ? places : [];
}

/** Whether the user has to choose a city or places before a day can be planned. */
export function needsSelection(cities: CityPlaces[]): boolean {
  return cities.length > 1 || getDefaultSelection(cities[0]).length < MIN_STOP_COUNT;
}
