import {
  deletePlannedWalk,
  listPlannedWalks,
  readPlannedWalk,
  savePlannedWalk,
} from './plannedWalkRepository';
import { createWalkProgress, readActiveProgress } from './walkProgressRepository';
import { ROME_WALK } from '../../dev/fakes/app/fixedRecords';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

function createPlan(id) {
  return {
    walk: { ...ROME_WALK, id },
    visits: [],
    skipped: [{ placeId: 'cafe', reason: 'closed' }],
  };
}

const PLAN = createPlan('plan-1');

let database;

beforeEach(async () => {
  database = createMemoryDatabase();
  await savePlannedWalk(database, PLAN);
});

test('a saved plan is read back unchanged', async () => {
  expect(await readPlannedWalk(database, 'plan-1')).toEqual(PLAN);
});

test('plans are listed newest first', async () => {
  jest.advanceTimersByTime(1000);
  await savePlannedWalk(database, createPlan('plan-2'));
  expect((await listPlannedWalks(database)).map(({ walk }) => walk.id)).toEqual([
    'plan-2',
    'plan-1',
  ]);
});

test('a deleted plan is no longer listed', async () => {
  await deletePlannedWalk(database, 'plan-1');
  expect(await listPlannedWalks(database)).toEqual([]);
});

test('deleting a plan deletes its progress', async () => {
  await createWalkProgress(database, PLAN.walk);
  await deletePlannedWalk(database, 'plan-1');
  expect(await readActiveProgress(database)).toBeNull();
});
