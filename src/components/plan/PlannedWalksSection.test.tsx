import { screen } from '@testing-library/react-native';

import { listPlannedWalks, savePlannedWalk } from '@/database/plannedWalkRepository';
import { createPlanText } from '@/domain/shareText';

import { ROME_PLAN } from '../../../dev/testing/app/planFixtures';
import { launchApp, pressControl } from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

const ROW_LABEL = /^A day in Rome, Thu,? 14 Jan · 08:10 · 2 stops$/;

async function openSaved() {
  const services = await createTestServices();
  await savePlannedWalk(services.database, ROME_PLAN);
  await launchApp(services, '/saved');
  return services;
}

test('a plan opens with its timeline', async () => {
  await openSaved();
  await pressControl(ROW_LABEL);
  expect(screen.getByText('08:10–10:00')).toBeOnTheScreen();
});

test('an opened plan can be shared', async () => {
  const { links } = await openSaved();
  await pressControl(ROW_LABEL);
  await pressControl('Share this plan');
  expect(links.shareText).toHaveBeenCalledWith(createPlanText(ROME_PLAN));
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('%s in the confirmation leaves %i plans', async (label, expectedCount) => {
  const { database } = await openSaved();
  await pressControl(/^Delete A day in Rome/);
  await pressControl(label);
  expect(await listPlannedWalks(database)).toHaveLength(expectedCount);
});
