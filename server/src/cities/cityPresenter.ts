import type { CitySummary } from '@contract/cities';
import type { Language } from '@contract/common';

import type { CitySummaryRow } from './cityRepository';
import type { CityRow } from './cityTables';

const COUNTRY_NAMES: Record<Language, Intl.DisplayNames> = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  ar: new Intl.DisplayNames('ar', { type: 'region' }),
};

export function getCityName(row: Pick<CityRow, 'name' | 'name_ar'>, language: Language): string {
  return (language === 'ar' && row.name_ar) || row.name;
}

export function createCitySummary(row: CitySummaryRow, language: Language): CitySummary {
  return {
    id: row.id,
    name: getCityName(row, language),
    countryName: COUNTRY_NAMES[language].of(row.country_code) ?? row.country_code,
    lat: row.lat,
    lng: row.lng,
    timeZone: row.time_zone,
    placeCount: row.place_count,
  };
}
