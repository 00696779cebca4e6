import { expect, test } from 'vitest';

import { clusterRecords } from './clusterRecords';
import type { StoredRecord } from './placeRecord';
import { createRecord, offsetFromRome } from '../../../../dev/testing/server/placeRecordFixtures';

function clusterIds(...records: StoredRecord[]) {
  return clusterRecords(records).map((cluster) => cluster.map(({ id }) => id));
}

function createCafe(
  sourceKind: 'osm' | 'wikivoyage',
  id: string,
  northMeters: number,
  overrides = {},
) {
  const position = offsetFromRome(northMeters);
  return createRecord(sourceKind, id, {
    category: 'cafe',
    names: { en: 'Moka' },
    position,
    ...overrides,
  });
}

test('joins records with one ID whatever their names and positions', () => {
  const moved = { names: { en: 'Belfry' }, position: offsetFromRome(9000) };
  expect(
    clusterIds(createRecord('osm', 'osm-n1'), createRecord('guide', 'osm-n1', moved)),
  ).toHaveLength(1);
});

test('joins differently named records with one Wikidata ID', () => {
  expect(
    clusterIds(
      createRecord('osm', 'osm-n1', { wikidataId: 'Q1' }),
      createRecord('wikivoyage', 'wv-1', { wikidataId: 'Q1', names: { en: 'Belfry' } }),
    ),
  ).toEqual([['osm-n1', 'wv-1']]);
});

test.each([
  ['Basilica di San Clemente', 'San Clemente'],
  ['Musée Océanographique', 'musee oceanographique'],
  ['Museum of Coins', 'The Coins Museum'],
])('joins %s and %s 200 m apart', (osmName, listingName) => {
  expect(
    clusterIds(
      createRecord('osm', 'osm-n1', { names: { en: osmName } }),
      createRecord('wikivoyage', 'wv-1', {
        names: { en: listingName },
        position: offsetFromRome(200),
      }),
    ),
  ).toHaveLength(1);
});

test('joins namesakes on both sides of a grid cell boundary', () => {
  expect(
    clusterIds(
      createRecord('osm', 'osm-n1', { position: { lat: 41.9995, lng: 11.9995 } }),
      createRecord('wikivoyage', 'wv-1', { position: { lat: 42.0005, lng: 12.0005 } }),
    ),
  ).toHaveLength(1);
});

test('separates namesakes with different Wikidata IDs', () => {
  expect(
    clusterIds(
      createRecord('osm', 'osm-n1', { wikidataId: 'Q1' }),
      createRecord('wikivoyage', 'wv-1', { wikidataId: 'Q2' }),
    ),
  ).toHaveLength(2);
});

test('separates two different places at one position', () => {
  const otherCafe = createCafe('osm', 'osm-n2', 0, { names: { en: 'Crema' } });
  expect(clusterIds(createCafe('osm', 'osm-n1', 0), otherCafe)).toHaveLength(2);
});

test('separates a café from the sight that it is named after', () => {
  const cafe = createRecord('osm', 'osm-n1', { category: 'cafe' });
  expect(clusterIds(cafe, createRecord('wikivoyage', 'wv-1'))).toHaveLength(2);
});

test('joins the node and the building of one café', () => {
  expect(clusterIds(createCafe('osm', 'osm-n1', 0), createCafe('osm', 'osm-w1', 8))).toHaveLength(
    1,
  );
});

test("separates two branches that carry their chain's Wikidata ID", () => {
  const chain = { wikidataId: 'Q1' };
  expect(
    clusterIds(createCafe('osm', 'osm-n1', 0, chain), createCafe('osm', 'osm-n2', 40, chain)),
  ).toHaveLength(2);
});

test('separates adjacent branches with different addresses', () => {
  expect(
    clusterIds(
      createCafe('osm', 'osm-n1', 0, { address: 'Via Lata 1' }),
      createCafe('osm', 'osm-n2', 15, { address: 'Via Lata 8' }),
    ),
  ).toHaveLength(2);
});

test('gives a listing between two branches to the nearer one', () => {
  expect(
    clusterIds(
      createCafe('osm', 'osm-n1', 0),
      createCafe('osm', 'osm-n2', 100),
      createCafe('wikivoyage', 'wv-1', 70),
    ),
  ).toEqual([['osm-n1'], ['osm-n2', 'wv-1']]);
});

test.each([
  [10, 1],
  [60, 2],
])('a café and a listing that adds a district, %i m apart, are %i places', (meters, count) => {
  const listing = createCafe('wikivoyage', 'wv-1', meters, { names: { en: 'Moka Trastevere' } });
  expect(clusterIds(createCafe('osm', 'osm-n1', 0), listing)).toHaveLength(count);
});

test('attaches an article to the place that refers to its title', () => {
  const wikipediaTitles = ['en:Belfry'];
  expect(
    clusterIds(
      createRecord('osm', 'osm-n1', { wikipediaTitles }),
      createRecord('wikipedia', 'wp-1', {
        wikipediaTitles,
        category: undefined,
        position: undefined,
      }),
    ),
  ).toEqual([['osm-n1', 'wp-1']]);
});

test.each([
  ['an article', { category: undefined }],
  ['a retired record', { isRetired: true }],
])('does not merge two places through %s', (_, overrides) => {
  expect(
    clusterIds(
      createRecord('osm', 'osm-n1'),
      createRecord('wikivoyage', 'wv-1', { names: { en: 'Belfry' } }),
      createRecord('wikipedia', 'wp-1', { alternateNames: ['Belfry'], ...overrides }),
    ),
  ).toHaveLength(2);
});
