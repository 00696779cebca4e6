import { screen } from '@testing-library/react-native';

import { FAVOURITES_ID } from '@/domain/collections';
import { createPlanText } from '@/domain/shareText';

import {
  COLOSSEUM,
  createPlace,
  EGYPTIAN_MUSEUM,
  FORUM,
  PANTHEON,
} from '../../../dev/fakes/app/fixedRecords';
import { createServicesWithFavourites, ROME_PLAN } from '../../../dev/testing/app/planFixtures';
import { launchApp, pressControl } from '../../../dev/testing/app/renderApp';

async function openPlanner(places = [COLOSSEUM, FORUM, PANTHEON], phoneState = {}) {
  const services = await createServicesWithFavourites(places, phoneState);
  jest.spyOn(services.guideApi, 'planDay');
  await launchApp(services, `/plan/${FAVOURITES_ID}`);
  return services;
}

async function showPlan(changes) {
  const services = await openPlanner();
  services.guideApi.planDay.mockResolvedValue({ ...ROME_PLAN, ...changes });
  await pressControl('Plan my day');
  return services;
}

test('a link to an empty collection opens that collection', async () => {
  await openPlanner([]);
  expect(screen).toHavePathname(`/collection/${FAVOURITES_ID}`);
});

describe('choosing places', () => {
  test('a collection that spans cities is planned for one city', async () => {
    const { guideApi } = await openPlanner([EGYPTIAN_MUSEUM, COLOSSEUM, FORUM]);
    await pressControl('Continue');
    await pressControl('Plan my day');
    expect(guideApi.planDay.mock.lastCall[0].placeIds).toEqual([COLOSSEUM.id, FORUM.id]);
  });

  test('a city with one place cannot be planned', async () => {
    await openPlanner([EGYPTIAN_MUSEUM, COLOSSEUM, FORUM]);
    await pressControl('Cairo · 1 place');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('a sixteenth place is refused', async () => {
    const places = Array.from({ length: 16 }, (_place, index) =>
      createPlace({ id: `sight-${index}`, name: `Sight ${index}` }),
    );
    await openPlanner(places);
    for (const { name } of places) await pressControl(`${name}, Landmark`, 'checkbox');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(15);
  });

  test('a place can be dropped from a finished plan', async () => {
    const { guideApi } = await showPlan();
    await pressControl('Change places: 3 places');
    await pressControl(/^Roman Forum/, 'checkbox');
    await pressControl('Continue');
    await pressControl('Plan my day');
    expect(guideApi.planDay.mock.lastCall[0].placeIds).toEqual([COLOSSEUM.id, PANTHEON.id]);
  });
});

describe('the timeline', () => {
  test.each([
    ["a visit on the city's clock", '08:10–10:00'],
    ['a wait', 'Wait 20 min, opens 08:30'],
    ['a walk', 'Walk 10 min · 750 m'],
    ['unknown hours', 'Hours unknown'],
    ['its end', '11:00 · All done'],
  ])('shows %s', async (_description, expectedText) => {
    await showPlan();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('starts with the walk from a start point', async () => {
    const [firstVisit, secondVisit] = ROME_PLAN.visits;
    await showPlan({ visits: [{ ...firstVisit, walkMinutes: 25 }, secondVisit] });
    expect(screen.getByText('07:45 · Set off')).toBeOnTheScreen();
  });

  test('reads in Arabic', async () => {
    const { guideApi } = await openPlanner(undefined, { deviceLanguage: 'ar' });
    guideApi.planDay.mockResolvedValue(ROME_PLAN);
    await pressControl('رتّب يومي');
    expect(screen.getByText('من 08:10 إلى 10:00')).toBeOnTheScreen();
  });
});

describe('places that are left out', () => {
  test.each([
    ['closed', 'Closed that day'],
    ['doesNotFit', "Doesn't fit in the time left"],
    ['noRoute', 'No walking route'],
  ])('the reason %s reads "%s"', async (reason, expectedText) => {
    await showPlan({ skipped: [{ placeId: PANTHEON.id, reason }] });
    expect(screen.getByLabelText(`Pantheon, ${expectedText}`)).toBeOnTheScreen();
  });

  test('a place that the server has dropped does not fail the plan', async () => {
    const { guideApi } = await openPlanner();
    guideApi.records.places = [COLOSSEUM, FORUM];
    await pressControl('Plan my day');
    expect(screen.getByLabelText('Pantheon, No longer listed in Rawi')).toBeOnTheScreen();
  });

  test('a day without a walk cannot be saved', async () => {
    await showPlan({ walk: null, visits: [] });
    expect(screen.getByText("This day doesn't work out")).toBeOnTheScreen();
    expect(screen.queryByText('Save as a walk')).toBeNull();
  });
});

test('a plan that failed offline loads on Retry', async () => {
  const { guideApi } = await openPlanner();
  guideApi.isOffline = true;
  await pressControl('Plan my day');
  guideApi.isOffline = false;
  await pressControl('Retry');
  expect(screen.getByText('A day in Rome')).toBeOnTheScreen();
});

test('Share hands the plan to the share sheet', async () => {
  const { links } = await showPlan();
  await pressControl('Share this plan');
  expect(links.shareText).toHaveBeenCalledWith(createPlanText(ROME_PLAN));
});

test('a saved plan runs in Walk mode', async () => {
  await showPlan();
  await pressControl('Save as a walk');
  await pressControl('Start');
  expect(screen.getByText('Stop 1 of 2')).toBeOnTheScreen();
});

test('a failed save is reported, and the plan stays on the screen', async () => {
  const { database } = await showPlan();
  await database.runStatement('PRAGMA query_only = ON');
  await pressControl('Save as a walk');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen).toHavePathname(`/plan/${FAVOURITES_ID}`);
});
