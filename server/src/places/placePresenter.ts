import type { Language } from '@contract/common';
import type { Place, PlaceSummary } from '@contract/places';

import { findAliases } from './placeRepository';
import type { PlaceRow, PlaceText } from './placeTables';
import { getCityName } from '../cities/cityPresenter';
import { findCitySummaryRows } from '../cities/cityRepository';
import type { Database } from '../database/database';
import { resolveSchedule } from '../opening-hours/schedule';
import { loadGalleries } from '../photos/galleries';
import { foldText } from '../text/foldText';
import { getOtherLanguage, hasArabicLetter } from '../text/localizedText';
import { getVisitMinutes } from '../walks/stops';

type PlaceNames = Pick<PlaceRow, 'local_name' | 'name_en' | 'name_ar'>;

export type PlaceSummaryRow = PlaceNames &
  Pick<PlaceRow, 'id' | 'category' | 'lat' | 'lng' | 'city_id'>;

/** A name counts as Arabic by its script, whichever column holds it. */
export function getPlaceName(row: PlaceNames, language: Language): string {
  const englishName = row.name_en ?? row.local_name;
  if (language === 'en') return englishName;
  return [row.name_ar ?? '', row.local_name].find(hasArabicLetter) ?? englishName;
}

export function listPlaceNames(row: PlaceNames & Pick<PlaceRow, 'alternate_names'>): string[] {
  return [row.local_name, row.name_en, row.name_ar, ...row.alternate_names].filter(
    (name) => name !== null,
  );
}

/** A text field that `language` lacks is given in the other language. */
export function getPlaceText(row: PlaceRow, language: Language): PlaceText {
  return { ...row.texts[getOtherLanguage(language)], ...row.texts[language] };
}

export function createPlaceSummary(
  row: PlaceSummaryRow,
  cityName: string,
  language: Language,
): PlaceSummary {
  return {
    id: row.id,
    name: getPlaceName(row, language),
    category: row.category,
    lat: row.lat,
    lng: row.lng,
    cityId: row.city_id,
    cityName,
  };
}

export async function loadPlaceSummaries(
  database: Database,
  rows: PlaceSummaryRow[],
  language: Language,
): Promise<PlaceSummary[]> {
  if (rows.length === 0) return [];
  const cities = await findCitySummaryRows(
    database,
    rows.map((row) => row.city_id),
  );
  const cityNames = Object.fromEntries(
    cities.map((city) => [city.id, getCityName(city, language)]),
  );
  return rows.map((row) => createPlaceSummary(row, cityNames[row.city_id], language));
}

export async function loadPlaces(
  database: Database,
  rows: PlaceRow[],
  language: Language,
  now: Date,
): Promise<Place[]> {
  const [summaries, aliases, galleries] = await Promise.all([
    loadPlaceSummaries(database, rows, language),
    findAliases(
      database,
      rows.map((row) => row.id),
    ),
    loadGalleries(
      database,
      rows.map((row) => [row.id, row.wikidata_id]),
    ),
  ]);
  return rows.map((row, index) => {
    const summary = summaries[index];
    const schedule = resolveSchedule(row, now);
    const text = getPlaceText(row, language);
    return {
      kind: 'place',
      ...summary,
      formerIds: aliases
        .filter((alias) => alias.place_id === row.id)
        .map((alias) => alias.alias_id),
      localName: foldText(row.local_name) === foldText(summary.name) ? null : row.local_name,
      address: row.address ?? '',
      description: text.description ?? null,
      ...galleries[index],
      ...schedule,
      hoursText: schedule.hours ? null : (text.hoursText ?? null),
      feeText: text.feeText ?? null,
      visitMinutes: getVisitMinutes(row),
      bestTime: text.bestTime ?? null,
      amenities: row.amenities,
      nearbyAmenities: row.nearby_amenities,
      cuisines: row.cuisines,
      diets: row.diets,
      website: row.website,
      phone: row.phone,
      tips: text.tips ?? [],
      storyId: row.story_source ? row.id : null,
      sources: row.sources,
    };
  });
}
