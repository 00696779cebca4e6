import { addHours } from 'date-fns/addHours';

import type { Position } from '@contract/common';

import { insertCity, insertPlace, ROME } from './placeFixtures';
import type { Database } from '../../../server/src/database/database';
import type { PlaceRow } from '../../../server/src/places/placeTables';

export const AT_COLOSSEUM: Position = { lat: 41.8902, lng: 12.4922 };
export const AT_TREVI: Position = { lat: 41.9009, lng: 12.4833 };
const NEAR_TREVI: Position = { lat: 41.9029, lng: 12.4833 };

const CAFE = { category: 'cafe', place_type: 'cafe', prominence: 100 } as const;
const RESTAURANT = { category: 'restaurant', place_type: 'restaurant', prominence: 100 } as const;

const PLACES: Record<string, Partial<PlaceRow>> = {
  colosseum: {
    ...AT_COLOSSEUM,
    local_name: 'Colosseo',
    name_en: 'Colosseum',
    name_ar: 'الكولوسيوم',
    opening_hours: '08:30-16:30',
    texts: { en: { feeText: '€18' } },
    prominence: 1000,
  },
  trevi: { ...AT_TREVI, name_en: 'Trevi Fountain', name_ar: 'نافورة تريفي', prominence: 900 },
  forum: {
    name_en: 'Roman Forum',
    texts: {
      en: { description: 'The Vestal Virgins lived here, beside a park.' },
      ar: { description: 'هنا عاشت كاهنات فيستا.' },
    },
  },
  tower: { name_en: 'Rome TV Tower' },
  museum: { name_en: 'Egyptian Museum', place_type: 'museum', amenities: ['stepFree'] },
  mosque: { local_name: 'Moschea di Roma', place_type: 'place_of_worship' },
  church: { local_name: 'Chiesa di San Marco', place_type: 'place_of_worship' },
  park: { name_en: 'Villa Borghese', category: 'experience', place_type: 'park' },
  market: { name_en: 'Testaccio', category: 'market', amenities: ['restroom', 'parking'] },
  'closed-cafe': { ...CAFE, ...AT_TREVI, name_en: 'Notturno', opening_hours: '20:00-23:00' },
  'trevi-cafe': { ...CAFE, ...NEAR_TREVI, name_en: 'Tazza', opening_hours: '07:00-19:00' },
  'namesake-cafe': { ...CAFE, ...AT_COLOSSEUM, name_en: 'Colosseum', prominence: 200 },
  'keyword-cafe': { ...CAFE, name_en: 'Coffee' },
  bar: { ...CAFE, ...AT_TREVI, name_en: 'Negroni', place_type: 'bar' },
  gelateria: { ...CAFE, name_en: 'Fassi', cuisines: ['ice_cream'] },
  pizzeria: { ...RESTAURANT, ...AT_TREVI, name_en: 'Da Remo', cuisines: ['pizza'] },
  trattoria: { ...RESTAURANT, ...AT_COLOSSEUM, name_en: 'Rome', cuisines: ['italian'] },
  osteria: { ...RESTAURANT, name_en: 'Casa del Supplì Caldo', cuisines: ['roman'] },
  vegan: { ...RESTAURANT, name_en: 'Orto', diets: ['vegan'] },
  halal: { ...RESTAURANT, name_en: 'Zenobia', cuisines: ['egyptian'], diets: ['halal'] },
};

const SECTIONS = [
  { kind: 'history', title: 'Origins', paragraphs: ['Romulus founded the city.'] },
  {
    kind: 'practical',
    title: 'Good to know',
    paragraphs: [
      'The currency is the euro.',
      'Beware of pickpockets.',
      'Give up your seat on a bus or train.',
    ],
  },
  { kind: 'practical', title: 'Getting around', paragraphs: ['The metro has two lines.'] },
];

/** Inserts a two-hour event in Rome, at the place `trevi`. */
export async function insertTreviEvent(
  database: Database,
  { id, title, startsAt }: { id: string; title: string; startsAt: Date },
): Promise<void> {
  await database
    .insertInto('events')
    .values({
      id,
      series_id: id,
      city_id: ROME.id,
      title: JSON.stringify({ en: title }),
      description: '{}',
      starts_at: startsAt,
      ends_at: addHours(startsAt, 2),
      listed_until: addHours(startsAt, 2),
      is_all_day: false,
      time_zone: ROME.time_zone,
      venue_place_id: 'trevi',
    })
    .execute();
}

/** Inserts Rome with places of many kinds, a city page and a walk. */
export async function insertSmallRome(database: Database): Promise<void> {
  await insertCity(database);
  for (const [id, place] of Object.entries(PLACES)) await insertPlace(database, { id, ...place });
  await database
    .insertInto('city_pages')
    .values({
      city_id: ROME.id,
      lang: 'en',
      source_kind: 'guide',
      sections: JSON.stringify(SECTIONS),
      sources: '[]',
    })
    .execute();
  await database
    .insertInto('walks')
    .values({
      id: 'highlights',
      city_id: ROME.id,
      origin: 'guide',
      title: JSON.stringify({ en: 'Highlights' }),
      description: '{}',
      stop_place_ids: ['colosseum', 'trevi'],
      ...AT_COLOSSEUM,
      total_meters: 1600,
      total_minutes: 120,
      has_step_free_legs: true,
      prominence: 800,
    })
    .execute();
}
