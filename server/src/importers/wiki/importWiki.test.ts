import { beforeEach, describe, expect, test } from 'vitest';

import { importWiki } from './importWiki';
import { insertCity, ROME } from '../../../../dev/testing/server/placeFixtures';
import { writeScratchFile } from '../../../../dev/testing/server/scratchFiles';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { formatDump } from '../../../../dev/testing/server/wikiFixtures';
import { findCityPage, findCityRow } from '../../cities/cityRepository';
import { createImportSummary } from '../importSummary';
import { runImport } from '../place-records/runImport';
import { savePlaceRecords } from '../place-records/savePlaceRecords';

const OSM_MUSEUM = {
  sourceKind: 'osm',
  id: 'osm-w1',
  source: { name: 'OpenStreetMap', url: null, licence: 'ODbL', isModelWritten: false },
  position: { lat: 41.9, lng: 12.5 },
  category: 'landmark',
  localName: 'Sea Museum',
  wikidataId: 'Q1',
};
const TOWER_LISTING = '{{see|name=Tower|lat=41.91|long=12.49}}';
const MUSEUM_LEAD = 'The museum is the oldest of its kind.';
const ARABIC_CITY_ARTICLE = "{{صندوق معلومات تجمع سكاني}}\n'''روما''' عاصمة إيطاليا.";

const { database } = await createTestDatabase();

beforeEach(async () => {
  await clearTables(database);
  await insertCity(database, { name_ar: null, alternate_names: ['روما'] });
});

function importDump(project, wikitextByTitle) {
  return importWiki(database, [writeScratchFile('dump.xml', formatDump(project, wikitextByTitle))]);
}

function importOsmMuseum(overrides = {}) {
  return runImport(database, (transaction) =>
    savePlaceRecords(transaction, [{ ...OSM_MUSEUM, ...overrides }], createImportSummary()),
  );
}

function listPlaces() {
  return database.selectFrom('places').selectAll().execute();
}

describe.each(['before', 'after'])('imported %s OpenStreetMap', (order) => {
  async function importBoth(project, wikitextByTitle) {
    if (order === 'after') await importOsmMuseum();
    await importDump(project, wikitextByTitle);
    if (order === 'before') await importOsmMuseum();
  }

  test('a listing with empty coordinates joins the place with its Wikidata ID', async () => {
    await importBoth('wikivoyage', {
      Rome: '{{see|name=Aquarium|lat=|long=|wikidata=Q1|price={{EUR|10}}}}',
    });
    expect(await listPlaces()).toMatchObject([
      { id: 'osm-w1', lat: 41.9, lng: 12.5, texts: { en: { feeText: '€10' } } },
    ]);
  });

  test('a listing joins a place by name and distance', async () => {
    await importBoth('wikivoyage', { Rome: '{{see|name=Sea museum|lat=41.9005|long=12.5}}' });
    expect(await listPlaces()).toMatchObject([
      { sources: [{ name: 'OpenStreetMap' }, { name: 'Wikivoyage' }] },
    ]);
  });

  test('an article with a position becomes the story source of a place', async () => {
    await importBoth('wikipedia', {
      'Sea Museum (Rome)': `${MUSEUM_LEAD}\n{{coord|41.9|12.5|display=title}}`,
    });
    expect(await listPlaces()).toMatchObject([{ story_source: { en: MUSEUM_LEAD } }]);
  });
});

test('an article without a position joins the place that refers to its title', async () => {
  await importOsmMuseum({ wikipediaTitles: ['en:Maritime Institute'] });
  await importDump('wikipedia', { 'Maritime Institute': MUSEUM_LEAD });
  expect(await listPlaces()).toMatchObject([{ story_source: { en: MUSEUM_LEAD } }]);
});

test('an article alone creates no place', async () => {
  await importDump('wikipedia', {
    'Sea Museum': `${MUSEUM_LEAD}{{coord|41.9|12.5|display=title}}`,
  });
  expect(await listPlaces()).toEqual([]);
});

test('a listing without coordinates alone creates no place', async () => {
  await importDump('wikivoyage', { Rome: '{{see|name=Tower|lat=|long=|wikidata=Q2}}' });
  expect(await listPlaces()).toEqual([]);
});

test("an unmatched listing of a district page becomes a place in the district's city", async () => {
  await importDump('wikivoyage', { 'Rome/North': TOWER_LISTING });
  expect(await listPlaces()).toMatchObject([
    { name_en: 'Tower', city_id: ROME.id, is_listed: true },
  ]);
});

test('a listing that has left its page is unlisted', async () => {
  await importDump('wikivoyage', { Rome: TOWER_LISTING });
  await importDump('wikivoyage', { Rome: 'A city.' });
  expect(await listPlaces()).toMatchObject([{ is_listed: false }]);
});

test('a repeated import changes nothing', async () => {
  await importDump('wikivoyage', { Rome: `A city.\n* ${TOWER_LISTING}` });
  expect(await importDump('wikivoyage', { Rome: `A city.\n* ${TOWER_LISTING}` })).toMatchObject({
    listings: { unchangedCount: 1 },
    cityPages: { unchangedCount: 1 },
  });
});

test('an invalid later file changes nothing', async () => {
  const dump = formatDump('wikivoyage', { Rome: TOWER_LISTING });
  const filePaths = [
    writeScratchFile('good.xml', dump),
    writeScratchFile('bad.xml', dump.slice(0, -5)),
  ];
  await expect(importWiki(database, filePaths)).rejects.toThrow('bad.xml');
  expect(await listPlaces()).toEqual([]);
});

test.each([
  ['a district', 'Rome/North', 'Other. {{geo|41.9|12.5}}'],
  ['a region', 'Rome (province)', 'Other. {{geo|41.9|12.5}}{{usableregion}}'],
  ['a distant namesake', 'Rome (Georgia)', 'Other. {{geo|34.3|-85.2}}'],
  ['a namesake without a position', 'Rome (New York)', 'Other.'],
])('the page of %s does not replace the city page', async (_case, title, wikitext) => {
  await importDump('wikivoyage', { Rome: 'The capital.\n{{geo|41.9|12.5}}', [title]: wikitext });
  expect((await findCityPage(database, ROME.id, 'en')).sections).toMatchObject([
    { paragraphs: ['The capital.'] },
  ]);
});

test('an Arabic article gives a city its Arabic page and name', async () => {
  await importDump('wikipedia', { روما: ARABIC_CITY_ARTICLE });
  expect((await findCityPage(database, ROME.id, 'ar')).sources[0].url).toContain(
    '//ar.wikipedia.org/',
  );
  expect((await findCityRow(database, ROME.id)).name_ar).toBe('روما');
});

test('a title without a position that two large cities share matches neither', async () => {
  await insertCity(database, {
    id: '2',
    name: 'Roma',
    alternate_names: ['روما'],
    population: 500_000,
  });
  expect((await importDump('wikipedia', { روما: ARABIC_CITY_ARTICLE })).cityPages.addedCount).toBe(
    0,
  );
});

test('an article in a third language is skipped', async () => {
  const wikitext = '{{Infobox settlement}}\nRom ist die Hauptstadt Italiens.';
  expect((await importDump('wikipedia', { Rome: wikitext })).cityPages.addedCount).toBe(0);
});
