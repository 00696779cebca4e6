import { act, fireEvent, screen } from '@testing-library/react-native';

import { Typography } from '@/design-system/Typography';

import { ROME } from '../../dev/fakes/app/fixedRecords';
import { advanceTime, pressControl, renderApp } from '../../dev/testing/app/renderApp';

// All text goes through Typography, so its calls show what was rendered again.
jest.mock('@/design-system/Typography', () => ({
  Typography: jest.fn(jest.requireActual('@/design-system/Typography').Typography),
}));

async function listTextsRenderedBy(action) {
  Typography.mockClear();
  act(action);
  await advanceTime(500);
  return [...new Set(Typography.mock.calls.map(([{ children }]) => children))].sort();
}

test('a paragraph change re-renders only the transcript and the story bar', async () => {
  const { speech } = await renderApp('/place/colosseum', { isPremium: true });
  await pressControl('Play story');
  expect(await listTextsRenderedBy(speech.finishUtterance)).toEqual([
    'Colosseum',
    'Colosseum story, part 1.',
    'Colosseum story, part 2.',
    'Paragraph 2 of 3',
  ]);
});

test('typing re-renders no card', async () => {
  await renderApp('/', { preferences: { city: ROME } });
  const searchField = screen.getByPlaceholderText('Search a city or place');
  fireEvent(searchField, 'focus');
  await advanceTime();
  expect(await listTextsRenderedBy(() => fireEvent.changeText(searchField, 'xyz'))).toEqual([
    'Search for “xyz”',
  ]);
});
