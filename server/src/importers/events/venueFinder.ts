import type { Position } from '@contract/common';
import { calculateDistanceMeters } from '@contract/distance';

import type { CityRow } from '../../cities/cityTables';
import type { Database } from '../../database/database';
import { listPlaceNames } from '../../places/placePresenter';
import type { PlaceRow } from '../../places/placeTables';
import { findPlaceRowsByWords, findPlaceRowsNear } from '../../search/placeLookup';
import { splitSearchWords } from '../../text/foldText';

type Venue = Pick<PlaceRow, 'id' | 'lat' | 'lng' | 'time_zone'>;
export type VenueFinder = (location: string, position?: Position) => Promise<Venue | undefined>;

/** Some exporters round GEO to two decimals, which moves it by up to 800 m. */
const EQUAL_NAME_RADIUS_METERS = 1000;
const PARTIAL_NAME_RADIUS_METERS = 75;
const CANDIDATE_LIMIT = 30;
/** A venue comes first in LOCATION, or second after a room; an address follows. */
const NAME_PART_COUNT = 2;
const LOCATION_SEPARATOR = /[,،;|()]|\s[-–—]\s/;

function normalizeName(name: string): string {
  return splitSearchWords(name).join(' ').replace(/^the /, '');
}

function listNormalizedNames(place: PlaceRow): string[] {
  return listPlaceNames(place).map(normalizeName).filter(Boolean);
}

function containsPhrase(text: string, phrase: string): boolean {
  return ` ${text} `.includes(` ${phrase} `);
}

/** Without `position`, a name that several places have, such as a chain's, matches none. */
async function findByEqualName(
  database: Database,
  cityId: string,
  name: string,
  position?: Position,
): Promise<PlaceRow | undefined> {
  const candidates = await findPlaceRowsByWords(database, {
    cityId,
    words: name.split(' '),
    limit: CANDIDATE_LIMIT,
  });
  const matches = candidates.filter((place) => listNormalizedNames(place).includes(name));
  if (!position) return matches.length === 1 ? matches[0] : undefined;
  return matches
    .filter((place) => calculateDistanceMeters(position, place) <= EQUAL_NAME_RADIUS_METERS)
    .sort(
      (left, right) =>
        calculateDistanceMeters(position, left) - calculateDistanceMeters(position, right),
    )
    .at(0);
}

/** Returns the nearest place whose name contains `name` or is contained in it. */
async function findByPartialName(
  database: Database,
  name: string,
  position: Position,
): Promise<PlaceRow | undefined> {
  const candidates = await findPlaceRowsNear(database, position, {
    radiusMeters: PARTIAL_NAME_RADIUS_METERS,
    limit: CANDIDATE_LIMIT,
  });
  return candidates.find((place) =>
    listNormalizedNames(place).some(
      (placeName) => containsPhrase(placeName, name) || containsPhrase(name, placeName),
    ),
  );
}

/** Creates a cached lookup of the place that an event's LOCATION and GEO name in `city`. */
export function createVenueFinder(database: Database, city: CityRow): VenueFinder {
  const cityNames = new Set(
    [city.name, city.name_ar ?? '', ...city.alternate_names].map(normalizeName),
  );
  const venueByKey = new Map<string, Venue | undefined>();

  async function findPlace(location: string, position?: Position): Promise<PlaceRow | undefined> {
    const names = location
      .split(LOCATION_SEPARATOR, NAME_PART_COUNT)
      .map(normalizeName)
      .filter((name) => name && !cityNames.has(name));
    for (const name of names) {
      const place =
        (await findByEqualName(database, city.id, name, position)) ??
        (position && name === names[0]
          ? await findByPartialName(database, name, position)
          : undefined);
      if (place) return place;
    }
    return undefined;
  }

  return async (location, position) => {
    const key = JSON.stringify([location, position]);
    if (!venueByKey.has(key)) {
      const place = await findPlace(location, position);
      venueByKey.set(
        key,
        place && { id: place.id, lat: place.lat, lng: place.lng, time_zone: place.time_zone },
      );
    }
    return venueByKey.get(key);
  };
}
