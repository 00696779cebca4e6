import { fireEvent, screen } from '@testing-library/react-native';

import { createCollection } from '@/database/collectionRepository';
import { INITIAL_ITEM_LIMIT } from '@/database/savedItemRepository';
import { savePlace } from '@/database/savedItemWrites';
import { FAVOURITES_ID } from '@/domain/collections';

import { COLOSSEUM, createPlace, FORUM, PANTHEON } from '../../../dev/fakes/app/fixedRecords';
import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

const TRIP_URL = '/collection/trip';
const SAVED_ORDER = ['Colosseum', 'Roman Forum', 'Pantheon'];

async function openTrip(places = [COLOSSEUM, FORUM, PANTHEON]) {
  const services = await createTestServices();
  await createCollection(services.database, { id: 'trip', name: 'Trip' });
  for (const place of places) await savePlace(services.database, { collectionId: 'trip', place });
  await launchApp(services, '/saved');
  await pressControl(/^Trip/);
  return services;
}

function getListedNames() {
  return screen.getAllByTestId('saved-item-name').map(({ props }) => props.children);
}

async function fireDragEvent(eventName, from, to) {
  fireEvent(screen.getByTestId('saved-item-list'), eventName, { from, to });
  await advanceTime();
}

async function dropItem(from, to) {
  await fireDragEvent('dragEnd', from, to);
  await fireDragEvent('reorder', from, to);
  await advanceTime(500);
}

async function chooseMenuAction(menuLabel, actionLabel) {
  await pressControl(menuLabel);
  await pressControl(actionLabel);
  await advanceTime(500);
}

async function typeNote(note) {
  await chooseMenuAction('Options for Colosseum', 'Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

test('a dragged order survives a restart', async () => {
  const services = await openTrip();
  await dropItem(0, 2);
  await relaunchApp(services, TRIP_URL);
  expect(getListedNames()).toEqual(['Roman Forum', 'Pantheon', 'Colosseum']);
});

test('a drop that ends without a reorder event still moves the place', async () => {
  await openTrip();
  await fireDragEvent('dragEnd', 0, 1);
  await advanceTime(500);
  expect(getListedNames()).toEqual(['Roman Forum', 'Colosseum', 'Pantheon']);
});

test('a long collection loads more rows at the end of the list', async () => {
  const places = Array.from({ length: INITIAL_ITEM_LIMIT + 1 }, (_, index) =>
    createPlace({ id: `place-${index}`, name: `Place ${index}` }),
  );
  await openTrip(places);
  const list = screen.getByTestId('saved-item-list');
  expect(list.props.data).toHaveLength(INITIAL_ITEM_LIMIT);
  fireEvent(list, 'endReached');
  await advanceTime();
  expect(list.props.data).toHaveLength(places.length);
});

test('a failed move returns to the stored order', async () => {
  const { database } = await openTrip();
  await database.runStatement('PRAGMA query_only = ON');
  await dropItem(0, 2);
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(getListedNames()).toEqual(SAVED_ORDER);
});

test('a screen reader moves a place with an action', async () => {
  await openTrip();
  fireEvent(screen.getByRole('button', { name: /^Colosseum/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime();
  expect(getListedNames()).toEqual(['Roman Forum', 'Colosseum', 'Pantheon']);
});

test('the menu moves a place to the top', async () => {
  await openTrip();
  await chooseMenuAction('Options for Pantheon', 'Move to top');
  expect(getListedNames()).toEqual(['Pantheon', 'Colosseum', 'Roman Forum']);
});

test('Undo returns a removed place to its position', async () => {
  await openTrip();
  await chooseMenuAction('Options for Roman Forum', 'Remove from collection');
  expect(getListedNames()).toEqual(['Colosseum', 'Pantheon']);
  await pressControl('Undo');
  expect(getListedNames()).toEqual(SAVED_ORDER);
});

test('Undo works after the last place was removed', async () => {
  await openTrip([COLOSSEUM]);
  await chooseMenuAction('Options for Colosseum', 'Remove from collection');
  await pressControl('Undo');
  expect(getListedNames()).toEqual(['Colosseum']);
});

test.each(['Save', 'Close'])('%s stores the typed note', async (buttonLabel) => {
  const services = await openTrip();
  await typeNote('Meet at the arch');
  await pressControl(buttonLabel);
  await relaunchApp(services, TRIP_URL);
  expect(screen.getByText('Meet at the arch')).toBeOnTheScreen();
});

test('a typed note survives a failed write', async () => {
  const { database } = await openTrip();
  await typeNote('Meet at the arch');
  await database.runStatement('PRAGMA query_only = ON');
  await pressControl('Close');
  await advanceTime(500);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Meet at the arch');
});

test('a rename shows in the title', async () => {
  await openTrip();
  await chooseMenuAction('Collection options', 'Rename');
  fireEvent.changeText(screen.getByDisplayValue('Trip'), 'Ancient Rome');
  await pressControl('Save');
  await advanceTime(500);
  expect(screen.getByRole('header', { name: 'Ancient Rome' })).toBeOnTheScreen();
});

test('a confirmed deletion removes the collection and its items', async () => {
  const { database } = await openTrip();
  await chooseMenuAction('Collection options', 'Delete collection');
  await pressControl('Delete');
  expect(screen).toHavePathname('/saved');
  expect(screen.queryByText('Trip')).toBeNull();
  expect(await database.getRows('SELECT * FROM saved_items')).toEqual([]);
});

test('a cancelled deletion keeps the places', async () => {
  const services = await openTrip();
  await chooseMenuAction('Collection options', 'Delete collection');
  await pressControl('Cancel');
  await relaunchApp(services, TRIP_URL);
  expect(getListedNames()).toEqual(SAVED_ORDER);
});

test('Favourites offers no deletion', async () => {
  await renderApp(`/collection/${FAVOURITES_ID}`);
  expect(screen.getByRole('header', { name: 'Favourites' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Collection options')).toBeNull();
});

test('one place is too few to plan a day', async () => {
  await openTrip([COLOSSEUM]);
  expect(screen.queryByRole('button', { name: 'Plan a day' })).toBeNull();
});

test('two places can be planned', async () => {
  await openTrip([COLOSSEUM, FORUM]);
  await pressControl('Plan a day');
  expect(screen).toHavePathname('/plan/trip');
});

test('recently stored places are not requested again', async () => {
  const { guideApi } = await openTrip();
  expect(guideApi.requestLog).not.toContain('getPlace');
});

test('old records are refreshed, and one that the server has dropped stays', async () => {
  const services = await openTrip([COLOSSEUM, FORUM]);
  services.guideApi.records.places = [{ ...FORUM, name: 'Forum Romanum' }];
  jest.setSystemTime(Date.parse('2027-02-01T10:00:00Z'));
  await relaunchApp(services, TRIP_URL);
  await advanceTime();
  expect(getListedNames()).toEqual(['Colosseum', 'Forum Romanum']);
});

test('a change of language offline keeps the saved places readable', async () => {
  const services = await openTrip();
  services.guideApi.isOffline = true;
  await relaunchApp(services, '/settings');
  await pressControl(/^Language/);
  await pressControl('العربية', 'radio');
  await relaunchApp(services, TRIP_URL);
  expect(screen.getByText(/^3 أماكن/)).toBeOnTheScreen();
  expect(getListedNames()).toEqual(SAVED_ORDER);
});

test('a link to a deleted collection leads to Saved', async () => {
  await renderApp('/collection/unknown');
  await pressControl('See your collections');
  expect(screen).toHavePathname('/saved');
});
