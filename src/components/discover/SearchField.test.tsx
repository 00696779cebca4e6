import { fireEvent, screen } from '@testing-library/react-native';

import { CAIRO, ROME } from '../../../dev/fakes/app/fixedRecords';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/app/renderApp';

function getSearchField() {
  return screen.getByPlaceholderText('Search a city or place');
}

async function typeText(text, pauseMs = 200) {
  fireEvent(getSearchField(), 'focus');
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(pauseMs);
}

async function submitText(text) {
  await typeText(text);
  fireEvent(getSearchField(), 'submitEditing');
  await advanceTime();
}

test('picking a suggested city shows its places', async () => {
  await renderApp();
  await typeText('Rom');
  await pressControl(/^Rome, Italy/);
  expect(screen.getByText('Colosseum')).toBeOnTheScreen();
});

test('submitting a city name switches to that city', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  await submitText('cairo');
  expect(screen.getByText('Egyptian Museum')).toBeOnTheScreen();
});

test('submitting other text searches the current city', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  await submitText('fountain');
  expect(screen.getByTestId('item-card')).toHaveTextContent(/Trevi Fountain/);
});

test('picking a suggested place opens it', async () => {
  await renderApp();
  await typeText('colos');
  await pressControl(/^Colosseum/);
  expect(screen).toHavePathname('/place/colosseum');
});

test('the last city is remembered after a restart', async () => {
  const services = await renderApp();
  await submitText('Rome');
  await relaunchApp(services);
  expect(screen.getByRole('header', { name: 'Rome' })).toBeOnTheScreen();
});

test('fast typing requests suggestions only for the first letter and the pause', async () => {
  const { guideApi } = await renderApp();
  const getSuggestions = jest.spyOn(guideApi, 'getSuggestions');
  for (const text of ['c', 'ca', 'cai']) await typeText(text, 30);
  await typeText('cair');
  expect(getSuggestions.mock.calls.map(([{ q }]) => q)).toEqual(['c', 'cair']);
});

test('a late response does not replace newer suggestions', async () => {
  const { guideApi } = await renderApp();
  const lateResponse = { cities: [CAIRO], places: [], namedCityId: null };
  jest
    .spyOn(guideApi, 'getSuggestions')
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5000, lateResponse)),
    );
  await typeText('ro');
  await typeText('rome', 6000);
  expect(screen.getByText('Rome')).toBeOnTheScreen();
  expect(screen.queryByText('Cairo')).toBeNull();
});

test('an empty field offers the recent searches', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  await submitText('fountain');
  await typeText('');
  expect(screen.getByRole('button', { name: 'fountain' })).toBeOnTheScreen();
});
