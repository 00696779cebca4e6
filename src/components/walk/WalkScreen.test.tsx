import { screen } from '@testing-library/react-native';

import { savePlannedWalk } from '@/database/plannedWalkRepository';

import { COLOSSEUM, EGYPTIAN_MUSEUM, ROME_WALK } from '../../../dev/fakes/app/fixedRecords';
import { ROME_PLAN } from '../../../dev/testing/app/planFixtures';
import { launchApp, pressControl, renderApp } from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

const WALK_URL = '/walk/rome-highlights';

async function renderChangedWalk(changes) {
  const services = await createTestServices();
  services.guideApi.records.walks = [{ ...ROME_WALK, ...changes }];
  jest.spyOn(services.guideApi, 'getRoute');
  await launchApp(services, WALK_URL);
  return services;
}

test('the stops are listed in order', async () => {
  await renderApp(WALK_URL);
  const rows = screen.getAllByRole('button', { name: /, Landmark/ });
  const names = rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
  expect(names).toEqual(['Colosseum', 'Roman Forum', 'Trevi Fountain', 'Pantheon']);
});

test('the total distance and duration are shown', async () => {
  await renderApp(WALK_URL);
  expect(screen.getByText('2.6 km')).toBeOnTheScreen();
  expect(screen.getByText('2 h 30 min')).toBeOnTheScreen();
});

test('a stop opens its place', async () => {
  await renderApp(WALK_URL);
  await pressControl(/^Pantheon/);
  expect(screen).toHavePathname('/place/pantheon');
});

test('the legs of a step-free walk are requested step-free', async () => {
  const { guideApi } = await renderChangedWalk({ isStepFree: true });
  expect(guideApi.getRoute.mock.calls.map(([{ stepFree }]) => stepFree)).toEqual([
    true,
    true,
    true,
  ]);
});

test('directions to the start of a step-free walk are step-free', async () => {
  const { location } = await renderChangedWalk({ isStepFree: true });
  location.position = { lat: 41.9, lng: 12.5 };
  await pressControl('Directions to the first stop');
  await pressControl('Use my location');
  expect(screen.getByRole('switch', { name: 'Step-free route' })).toBeChecked();
});

test('a leg beyond the route limit is unavailable, without a request', async () => {
  const { guideApi } = await renderChangedWalk({ stops: [COLOSSEUM, EGYPTIAN_MUSEUM] });
  expect(screen.getByText('Route unavailable.')).toBeOnTheScreen();
  expect(guideApi.getRoute).not.toHaveBeenCalled();
});

test.each([
  ['Continue', 'Stop 2 of 4'],
  ['Start over', 'Stop 1 of 4'],
])('after leaving at the second stop, %s opens %s', async (label, expectedText) => {
  await renderApp(WALK_URL);
  await pressControl('Start');
  await pressControl('Next');
  await pressControl('Leave the walk for now');
  await pressControl(label);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a planned walk starts without being requested from the server', async () => {
  const services = await createTestServices();
  await savePlannedWalk(services.database, ROME_PLAN);
  await launchApp(services, '/walk/plan-1');
  await pressControl('Start');
  expect(screen.getByText('Stop 1 of 2')).toBeOnTheScreen();
  expect(services.guideApi.requestLog).not.toContain('getWalk');
});

test('a link to a plan that this phone lacks shows the missing page', async () => {
  await renderApp('/walk/plan-unknown');
  expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();
});
