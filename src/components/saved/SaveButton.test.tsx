import { fireEvent, screen } from '@testing-library/react-native';

import { listSavedItems } from '@/database/savedItemRepository';
import { FAVOURITES_ID } from '@/domain/collections';

import { COLOSSEUM } from '../../../dev/fakes/app/fixedRecords';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';

const SAVED_LABEL = 'Saved. Change collections';

async function openSaveSheet() {
  const services = await renderApp('/place/colosseum');
  await pressControl('Save');
  return services;
}

async function saveToFavourites() {
  const services = await openSaveSheet();
  await pressControl(/^Favourites/, 'checkbox');
  return services;
}

test('a place saved to a new collection appears in that collection in Saved', async () => {
  await openSaveSheet();
  await pressControl('New collection');
  fireEvent.changeText(screen.getByLabelText('Collection name'), 'Rome day 1');
  await pressControl('Create and save');
  await advanceTime(500);
  await pressControl('Back');
  await pressControl('Saved', 'tab');
  await pressControl('Rome day 1, 1 place');
  expect(screen.getByTestId('saved-item-name')).toHaveTextContent('Colosseum');
});

test('the button shows that the place is saved', async () => {
  await saveToFavourites();
  expect(await screen.findByRole('button', { name: SAVED_LABEL })).toBeOnTheScreen();
});

test('a double tap saves the place once', async () => {
  const { database } = await openSaveSheet();
  const row = screen.getByRole('checkbox');
  fireEvent.press(row);
  await advanceTime();
  fireEvent.press(row);
  await advanceTime();
  expect(await listSavedItems(database, FAVOURITES_ID)).toHaveLength(1);
});

test('unchecking a collection removes a place that was saved under a former ID', async () => {
  const services = await saveToFavourites();
  services.guideApi.records.places[0] = { ...COLOSSEUM, id: 'merged', formerIds: [COLOSSEUM.id] };
  await relaunchApp(services, '/place/merged');
  await pressControl(SAVED_LABEL);
  await pressControl(/^Favourites/, 'checkbox');
  expect(await listSavedItems(services.database, FAVOURITES_ID)).toEqual([]);
});

test('a failed save is reported and the place stays unsaved', async () => {
  const { database } = await openSaveSheet();
  await database.runStatement('PRAGMA query_only = ON');
  await pressControl(/^Favourites/, 'checkbox');
  expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a saved place shows its details after a cold start offline', async () => {
  const services = await saveToFavourites();
  services.guideApi.isOffline = true;
  await relaunchApp(services, '/saved');
  await pressControl(/^Favourites/);
  await pressControl(/^Colosseum/);
  expect(screen.getByText('Book a timed ticket.')).toBeOnTheScreen();
});
