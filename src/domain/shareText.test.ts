import { createCollectionText, createPlanText, MAX_SHARED_PLACE_COUNT } from './shareText';
import { COLOSSEUM, FORUM } from '../../dev/fakes/app/fixedRecords';
import { ROME_PLAN } from '../../dev/testing/app/planFixtures';

const COLOSSEUM_URL = 'https://www.google.com/maps/search/?api=1&query=41.890200%2C12.492200';
const FORUM_URL = 'https://www.google.com/maps/search/?api=1&query=41.892500%2C12.485300';

test('a collection lists its places in order, each with a map link', () => {
  expect(createCollectionText('Ruins', [COLOSSEUM, FORUM]).split('\n\n')).toEqual([
    'Ruins',
    `1. Colosseum · Rome\n${COLOSSEUM_URL}`,
    `2. Roman Forum · Rome\n${FORUM_URL}`,
  ]);
});

test('a collection over the limit ends with the count of omitted places', () => {
  const places = Array(MAX_SHARED_PLACE_COUNT + 3).fill(FORUM);
  expect(createCollectionText('Ruins', places)).toMatch(/\n\nAnd 3 more$/);
});

test("a plan lists its visits on the city's clock, each with a map link", () => {
  expect(createPlanText(ROME_PLAN).split('\n\n')).toEqual([
    'A day in Rome\nThursday 14 January 2027',
    `08:10–10:00 · Colosseum\n${COLOSSEUM_URL}`,
    `10:10–11:00 · Roman Forum · Hours unknown\n${FORUM_URL}`,
  ]);
});
