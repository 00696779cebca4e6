import { fireEvent, screen } from '@testing-library/react-native';

import { addRecentSearch } from '@/database/searchHistoryRepository';

import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
} from '../../../dev/testing/app/renderApp';
import { createTestServices } from '../../../dev/testing/app/testServices';

async function typeCollectionName(name) {
  await pressControl('New collection');
  fireEvent.changeText(screen.getByLabelText('Collection name'), name);
}

async function submitCollectionName(name) {
  await typeCollectionName(name);
  await pressControl('Create');
  await advanceTime(500);
}

async function renderWithRecentSearch(query) {
  const services = await createTestServices();
  await addRecentSearch(services.database, query);
  await launchApp(services, '/saved');
}

test('a new install explains how to save a place', async () => {
  await renderApp('/saved');
  expect(screen.getByText(/^Tap the bookmark on any place/)).toBeOnTheScreen();
});

test('a created collection is listed', async () => {
  await renderApp('/saved');
  await submitCollectionName('Été');
  expect(screen.getByRole('button', { name: 'Été, 0 places' })).toBeOnTheScreen();
});

test('a duplicate name is refused beside the field', async () => {
  await renderApp('/saved');
  await submitCollectionName('Été');
  await submitCollectionName(' été ');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have a collection with this name.',
  );
});

test('a typed name survives dismissing the sheet', async () => {
  await renderApp('/saved');
  await typeCollectionName('Rome day');
  await pressControl('Close');
  await advanceTime(500);
  await pressControl('New collection');
  expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Rome day');
});

test('a typed name survives a failed write', async () => {
  const { database } = await renderApp('/saved');
  await database.runStatement('PRAGMA query_only = ON');
  await submitCollectionName('Rome day');
  expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Rome day');
});

test('an empty collection leads to Discover', async () => {
  await renderApp('/saved');
  await pressControl(/^Favourites/);
  await pressControl('Find places');
  expect(screen).toHavePathname('/');
});

test('a recent search runs again in Discover', async () => {
  await renderWithRecentSearch('pantheon');
  await pressControl('pantheon');
  expect(await screen.findByText('Pantheon')).toBeOnTheScreen();
});

test('Clear empties the recent searches', async () => {
  await renderWithRecentSearch('pantheon');
  await pressControl('Clear recent searches');
  expect(screen.getByText('What you search for shows up here.')).toBeOnTheScreen();
});
