import { screen } from '@testing-library/react-native';

import { FAVOURITES_ID } from '@/domain/collections';

import { CAIRO, COLOSSEUM, FIXED_NOW, FORUM, TREVI } from '../../../dev/fakes/app/fixedRecords';
import { createServicesWithFavourites } from '../../../dev/testing/app/planFixtures';
import { launchApp, pressControl } from '../../../dev/testing/app/renderApp';

async function openOptions(phoneState) {
  const services = await createServicesWithFavourites([COLOSSEUM, FORUM], phoneState);
  await launchApp(services, `/plan/${FAVOURITES_ID}`);
  return services;
}

async function submitOptions({ guideApi }) {
  const planDay = jest.spyOn(guideApi, 'planDay');
  await pressControl('Plan my day');
  return planDay.mock.lastCall[0];
}

async function chooseStartPoint(name) {
  await pressControl(/^Start from/);
  await pressControl(name, 'radio');
}

test('by default a day that has begun starts now, at its first stop', async () => {
  expect(await submitOptions(await openOptions())).toEqual({
    placeIds: [COLOSSEUM.id, FORUM.id],
    startsAt: expect.stringContaining(FIXED_NOW.slice(0, 16)),
    stepFree: false,
    lang: 'en',
  });
});

test("a date in a later month and a time are sent on the city's clock", async () => {
  const services = await openOptions();
  await pressControl('Date, Today');
  await pressControl('Next month');
  await pressControl('Monday 15 February 2027');
  await pressControl(/^Start time/);
  await pressControl('10:30');
  expect(await submitOptions(services)).toMatchObject({ startsAt: '2027-02-15T09:30:00.000Z' });
});

test('a past date is disabled', async () => {
  await openOptions();
  await pressControl('Date, Today');
  expect(screen.getByRole('button', { name: 'Tuesday 12 January 2027' })).toBeDisabled();
});

test("today's times begin after the current time in the city", async () => {
  await openOptions();
  await pressControl(/^Start time/);
  expect(screen.getAllByText(/^\d\d:\d\d$/)[0]).toHaveTextContent('11:30');
});

test('step-free is sent', async () => {
  const services = await openOptions();
  await pressControl(/^Step-free/, 'switch');
  expect(await submitOptions(services)).toMatchObject({ stepFree: true });
});

test.each([
  ['My location', TREVI],
  ['Roman Forum', FORUM],
])('a start from %s sends its position', async (name, { lat, lng }) => {
  const services = await openOptions({ position: TREVI });
  await chooseStartPoint(name);
  expect(await submitOptions(services)).toMatchObject({ startPosition: { lat, lng } });
});

test('a known position beyond walking range is not offered', async () => {
  await openOptions({ position: CAIRO });
  await pressControl(/^Start from/);
  expect(screen.queryByText('My location')).toBeNull();
});

test('a position that turns out to be beyond walking range is refused', async () => {
  const { location } = await openOptions();
  location.position = CAIRO;
  await chooseStartPoint('My location');
  expect(screen.getByText(/^You're too far/)).toBeOnTheScreen();
});

test('a denied location permission is explained', async () => {
  const { location } = await openOptions();
  location.promptAnswer = 'denied';
  await chooseStartPoint('My location');
  expect(screen.getByText('Location is off for Rawi.')).toBeOnTheScreen();
});
