import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/app/renderApp';

const LISTEN_LABEL = 'Listen to the story';

test('the footer of a place plays its unlocked story', async () => {
  const { speech } = await renderApp('/place/colosseum', { isPremium: true });
  await pressControl(LISTEN_LABEL);
  expect(speech.queue[0].text).toBe('Colosseum story, part 1.');
});

test('the story bar replaces the footer', async () => {
  await renderApp('/place/colosseum', { isPremium: true });
  await pressControl(LISTEN_LABEL);
  expect(screen.queryByText(LISTEN_LABEL)).toBeNull();
});

test('a free story that fails to load is reported outside the story section', async () => {
  const { guideApi } = await renderApp('/place/colosseum');
  guideApi.isOffline = true;
  await pressControl('Play my free story');
  expect(screen.getByText(/^Couldn't load the story\. Check your connection/)).toBeOnTheScreen();
});
