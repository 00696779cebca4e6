import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CAIRO, FORUM, TREVI } from '../../../dev/fakes/app/fixedRecords';
import { SchematicMap } from '../../../dev/fakes/app/map/SchematicMap';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';

const DIRECTIONS_URL = '/directions/colosseum';
const FIRST_STEP = 'Start along Via Sacra';

async function openDirectionsOffline() {
  const services = await renderApp('/place/colosseum', { position: FORUM });
  services.guideApi.isOffline = true;
  await relaunchApp(services, '/place/colosseum');
  await pressControl('Directions');
  return services;
}

async function walkToTreviFountain() {
  const { location } = await renderApp(DIRECTIONS_URL, { position: FORUM });
  act(() => location.moveTo({ lat: TREVI.lat, lng: TREVI.lng }));
  await advanceTime();
}

test('directions show the totals and the steps', async () => {
  await renderApp(DIRECTIONS_URL, { position: FORUM });
  expect(screen.getByText('630 m · 8 min')).toBeOnTheScreen();
  expect(screen.getByText(FIRST_STEP)).toBeOnTheScreen();
});

test('the map draws the route from the user to the place', async () => {
  await renderApp(DIRECTIONS_URL, { position: FORUM });
  expect(screen.UNSAFE_getByType(SchematicMap).props.lines).toMatchObject([
    {
      kind: 'route',
      positions: [
        { lat: 41.8925, lng: 12.4853 },
        { lat: 41.8902, lng: 12.4922 },
      ],
    },
  ]);
});

test('step distances follow the chosen units', async () => {
  await renderApp(DIRECTIONS_URL, { position: FORUM, preferences: { units: 'mi' } });
  expect(screen.getByText('0.4 mi')).toBeOnTheScreen();
});

test('the step-free switch requests a step-free route', async () => {
  const { guideApi } = await renderApp(DIRECTIONS_URL, { position: FORUM });
  const getRoute = jest.spyOn(guideApi, 'getRoute');
  await pressControl('Step-free route', 'switch');
  expect(getRoute).toHaveBeenCalledWith(expect.objectContaining({ stepFree: true }));
});

test('offline, directions to a cached place say so', async () => {
  await openDirectionsOffline();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('Retry loads the route once the connection is back', async () => {
  const { guideApi } = await openDirectionsOffline();
  guideApi.isOffline = false;
  await pressControl('Retry');
  expect(screen.getByText(FIRST_STEP)).toBeOnTheScreen();
});

test('with no route, the straight-line distance is shown', async () => {
  const { guideApi } = await renderApp(DIRECTIONS_URL, { position: FORUM });
  guideApi.getRoute = async () => null;
  await pressControl('Step-free route', 'switch');
  expect(screen.getByText('Route unavailable.')).toBeOnTheScreen();
  expect(screen.getByText('630 m in a straight line')).toBeOnTheScreen();
});

test('a place beyond the route limit is too far, without a request', async () => {
  const { guideApi } = await renderApp(DIRECTIONS_URL, { position: CAIRO });
  expect(screen.getByText(/too far to walk/)).toBeOnTheScreen();
  expect(guideApi.requestLog).not.toContain('getRoute');
});

test('with no position, system maps still open', async () => {
  const { links } = await renderApp(DIRECTIONS_URL);
  await pressControl('Open in system maps');
  const expectedHost = Platform.select({ ios: 'maps.apple.com', android: 'www.google.com' });
  expect(links.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

test('granting location loads the route', async () => {
  const { location } = await renderApp(DIRECTIONS_URL);
  location.position = { lat: FORUM.lat, lng: FORUM.lng };
  await pressControl('Use my location');
  expect(screen.getByText(FIRST_STEP)).toBeOnTheScreen();
});

test('the route keeps its origin as the user walks', async () => {
  await walkToTreviFountain();
  expect(screen.getByText('630 m · 8 min')).toBeOnTheScreen();
});

test('rerouting starts from the current position', async () => {
  await walkToTreviFountain();
  await pressControl('Route from where I am now');
  expect(screen.getByText('1.4 km · 19 min')).toBeOnTheScreen();
});
