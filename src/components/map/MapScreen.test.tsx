import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  CAIRO,
  COLOSSEUM,
  EGYPTIAN_MUSEUM,
  PANTHEON,
  ROME,
  TREVI,
} from '../../../dev/fakes/app/fixedRecords';
import { SchematicMap } from '../../../dev/fakes/app/map/SchematicMap';
import { CAMERA_IDLE_MS } from '../../../dev/fakes/app/map/useMovableCamera';
import { advanceTime, pressControl, renderApp } from '../../../dev/testing/app/renderApp';

async function renderRomeMap() {
  const services = await renderApp('/map', { preferences: { city: ROME } });
  await advanceTime(CAMERA_IDLE_MS);
  return services;
}

function getTargetCamera() {
  return screen.UNSAFE_getByType(SchematicMap).props.camera;
}

function listPinLabels() {
  return screen.queryAllByTestId('map-pin').map((pin) => pin.props.accessibilityLabel);
}

async function moveCamera(center, zoom) {
  fireEvent(screen.getByTestId('map'), 'cameraChange', { center, zoom });
  await advanceTime();
}

async function selectTreviFountain() {
  await renderRomeMap();
  await moveCamera(TREVI, 18);
  await pressControl('Trevi Fountain');
}

test('the map opens on the chosen city, wherever the user is', async () => {
  await renderApp('/map', { preferences: { city: CAIRO }, position: COLOSSEUM });
  expect(listPinLabels()).toEqual(['Egyptian Museum']);
});

test('with no chosen city the map opens on the user', async () => {
  await renderApp('/map', { position: TREVI });
  expect(getTargetCamera().center).toEqual({ lat: TREVI.lat, lng: TREVI.lng });
});

test('with no city and no position the map leads to the city search', async () => {
  await renderApp('/map');
  await pressControl('Search a city');
  expect(screen).toHavePathname('/');
});

test('Near me asks for the permission and shows the pins around the user', async () => {
  const { location } = await renderRomeMap();
  location.position = { lat: EGYPTIAN_MUSEUM.lat, lng: EGYPTIAN_MUSEUM.lng };
  await pressControl('Near me');
  await advanceTime(CAMERA_IDLE_MS);
  expect(listPinLabels()).toEqual(['Egyptian Museum']);
});

test('a pin opens a preview card that leads to the place', async () => {
  await selectTreviFountain();
  fireEvent.press(screen.getByTestId('item-card'));
  await advanceTime();
  expect(screen).toHavePathname('/place/trevi');
});

test('a press on the map closes the preview', async () => {
  await selectTreviFountain();
  const card = screen.getByTestId('item-card');
  fireEvent.press(screen.getByTestId('map-background'));
  expect(card).not.toBeOnTheScreen();
});

test('a cluster zooms in until its items separate', async () => {
  await renderRomeMap();
  await moveCamera(ROME, 9);
  await pressControl('7 results here');
  await advanceTime(CAMERA_IDLE_MS);
  expect(listPinLabels()).toEqual(expect.arrayContaining(['Trevi Fountain', 'Roman Forum']));
});

test('items at one position each get a preview card', async () => {
  await renderRomeMap();
  await moveCamera(PANTHEON, 19);
  await pressControl('2 results here');
  const [placeCard, eventCard] = screen.getAllByTestId('item-card');
  expect(within(placeCard).getByText('Pantheon')).toBeOnTheScreen();
  expect(within(eventCard).getByText('Evening concert')).toBeOnTheScreen();
});

test('the preview of a walk carries the Walk badge', async () => {
  await renderRomeMap();
  await pressControl('Walks');
  await pressControl('Highlights of Rome');
  expect(within(screen.getByTestId('item-card')).getByText('Walk')).toBeOnTheScreen();
});

test('a filter chosen in Discover applies to the map', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  await pressControl('Cafés');
  await pressControl('Map', 'tab');
  expect(listPinLabels()).toEqual(['Corner Café']);
});

test('an amenity filter removes the pins that lack the amenity', async () => {
  await renderRomeMap();
  await pressControl('Filters');
  await pressControl('Step-free', 'switch');
  await pressControl('Done');
  await advanceTime(1000);
  expect(listPinLabels()).toEqual(['Pantheon']);
});

test('Show all lifts a filter that matches nothing', async () => {
  await renderRomeMap();
  await moveCamera(TREVI, 19);
  await pressControl('Markets');
  await pressControl('Show all');
  expect(listPinLabels()).toEqual(['Trevi Fountain']);
});

test('a pin stays mounted through a pan whose response omits it', async () => {
  const { guideApi } = await renderRomeMap();
  await moveCamera(TREVI, 16);
  const pin = screen.getByLabelText('Trevi Fountain');
  guideApi.records.places = [PANTHEON];
  await moveCamera(PANTHEON, 16);
  expect(pin).toBeOnTheScreen();
});

test('offline, the map keeps its pins and says so', async () => {
  const { guideApi } = await renderRomeMap();
  guideApi.isOffline = true;
  await moveCamera(TREVI, 18);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(listPinLabels()).toContain('Trevi Fountain');
});

test('Retry loads the viewport that failed', async () => {
  const { guideApi } = await renderRomeMap();
  guideApi.isOffline = true;
  await moveCamera(CAIRO, 13);
  guideApi.isOffline = false;
  await pressControl('Retry');
  expect(listPinLabels()).toEqual(['Egyptian Museum']);
});
