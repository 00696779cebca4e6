import { setLanguage } from '@/i18n/formatMessage';

import { readLocalizedPlan } from './localizedPlan';
import { savePlannedWalk } from './plannedWalkRepository';
import { writeCachedRecord } from './recordCache';
import { COLOSSEUM } from '../../dev/fakes/app/fixedRecords';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';
import { ROME_PLAN } from '../../dev/testing/app/planFixtures';

const ARABIC_NAMES = { name: 'الكولوسيوم', cityName: 'روما' };

async function readWalkWithCachedStop(language, changes) {
  const database = createMemoryDatabase();
  await savePlannedWalk(database, ROME_PLAN);
  await writeCachedRecord(
    database,
    { kind: 'place', id: COLOSSEUM.id, language },
    { ...COLOSSEUM, ...changes },
  );
  return (await readLocalizedPlan(database, ROME_PLAN.walk.id)).walk;
}

test('the title and the stops follow a change of language', async () => {
  setLanguage('ar');
  const { title, stops } = await readWalkWithCachedStop('ar', ARABIC_NAMES);
  expect([title, stops[0].name]).toEqual(['يوم في روما', 'الكولوسيوم']);
});

test.each([
  ['a record in the other language', 'ar', ARABIC_NAMES],
  ['an older record', 'en', { storyId: null, fetchedAt: '2026-01-01T00:00:00.000Z' }],
  ['a new position', 'en', { lat: 41.9 }],
])('a stop ignores %s', async (_description, language, changes) => {
  expect((await readWalkWithCachedStop(language, changes)).stops[0]).toEqual(COLOSSEUM);
});

test('the description gives the date and the hours of the plan', async () => {
  expect((await readWalkWithCachedStop('en')).description).toBe(
    'Thursday 14 January 2027 · 08:10–11:00',
  );
});
