import { expect, test } from 'vitest';

import { createCityLocator } from './cityLocator';
import { saveArabicCityName } from './cityNames';
import { type GazetteerCity, readGeoNames } from './geoNames';
import { loadGazetteer } from './loadGazetteer';
import { createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { findCityRow } from '../../cities/cityRepository';

const SIGHTS = [
  { sight: 'Brandenburg Gate', lat: 52.5163, lng: 13.3777, expectedCity: 'Berlin' },
  { sight: 'Sanssouci', lat: 52.4042, lng: 13.0385, expectedCity: 'Potsdam' },
  { sight: 'Palm Jumeirah', lat: 25.1304, lng: 55.1171, expectedCity: 'Dubai' },
  { sight: 'Blue Souk', lat: 25.3473, lng: 55.3838, expectedCity: 'Sharjah' },
  { sight: 'Larvotto Beach', lat: 43.7459, lng: 7.4345, expectedCity: 'Monaco' },
  { sight: 'St Peter’s Basilica', lat: 41.9022, lng: 12.4539, expectedCity: 'Rome' },
  { sight: 'Brooklyn Museum', lat: 40.6712, lng: -73.9636, expectedCity: 'New York City' },
  { sight: 'Westminster Abbey', lat: 51.4994, lng: -0.1273, expectedCity: 'London' },
  { sight: 'Kinkaku-ji', lat: 35.0394, lng: 135.7292, expectedCity: 'Kyoto' },
  { sight: 'Yokohama Chinatown', lat: 35.4429, lng: 139.6453, expectedCity: 'Yokohama' },
];

const { database } = await createTestDatabase();

const cities: GazetteerCity[] = [];
for await (const city of readGeoNames()) {
  if (SIGHTS.some(({ lat, lng }) => Math.hypot(city.lat - lat, city.lng - lng) < 0.6))
    cities.push(city);
}
await loadGazetteer(database, { cities });

test.each([
  ['Dubai its only name in the Arabic alphabet', '292223', 'دبي'],
  ['Rome none of its several', '3169070', null],
])('gives %s', async (_name, cityId, expectedName) => {
  expect((await findCityRow(database, cityId))?.name_ar).toBe(expectedName);
});

test('loads a city under its GeoNames ID', async () => {
  expect(await findCityRow(database, '3169070')).toMatchObject({
    name: 'Rome',
    alternate_names: expect.arrayContaining(['Roma', 'روما']),
    country_code: 'IT',
    time_zone: 'Europe/Rome',
  });
});

test('adds nothing when the gazetteer is already loaded', async () => {
  expect(await loadGazetteer(database)).toBe(0);
});

test.each(SIGHTS)('locates $sight in $expectedCity', async ({ lat, lng, expectedCity }) => {
  expect((await createCityLocator(database)({ lat, lng })).name).toBe(expectedCity);
});

test('locates a position far from every city in the nearest one', async () => {
  expect((await createCityLocator(database)({ lat: 22, lng: 54 })).country_code).toBe('AE');
});

test("a guide's Arabic city name wins over a later one from OpenStreetMap", async () => {
  const cityId = '2950159';
  await saveArabicCityName(database, { cityId, sourceKind: 'guide', name: 'برلين' });
  await saveArabicCityName(database, { cityId, sourceKind: 'osm', name: 'مدينة برلين' });
  expect(await findCityRow(database, cityId)).toMatchObject({ name_ar: 'برلين' });
});
