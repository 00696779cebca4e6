import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, renderApp } from '../../../dev/testing/app/renderApp';

function openStory(deviceLanguage = 'en') {
  return renderApp('/place/colosseum', { isPremium: true, deviceLanguage });
}

async function startStory() {
  const { speech } = await openStory();
  await pressControl('Play story');
  return speech;
}

function getHighlightedIndex() {
  return screen
    .getAllByTestId('story-paragraph')
    .findIndex(({ props }) => props.accessibilityState.selected);
}

test('Play queues every paragraph at once', async () => {
  const speech = await startStory();
  expect(speech.queue.map(({ text }) => text)).toEqual(
    [1, 2, 3].map((part) => `Colosseum story, part ${part}.`),
  );
});

test('the highlight moves as each paragraph ends', async () => {
  const speech = await startStory();
  for (const expectedIndex of [0, 1, 2]) {
    expect(getHighlightedIndex()).toBe(expectedIndex);
    act(speech.finishUtterance);
  }
});

test('the audio session is held only while the story plays', async () => {
  const speech = await startStory();
  expect(speech.isAudioSessionActive).toBe(true);
  while (speech.queue.length > 0) act(speech.finishUtterance);
  await advanceTime();
  expect(speech.isAudioSessionActive).toBe(false);
});

test('Play after Pause restarts the current paragraph', async () => {
  const speech = await startStory();
  act(speech.finishUtterance);
  await pressControl('Pause story');
  await pressControl('Play story');
  expect(speech.queue[0].text).toBe('Colosseum story, part 2.');
});

test('onDone after Pause does not move the highlight', async () => {
  const [utterance] = (await startStory()).queue;
  await pressControl('Pause story');
  act(utterance.onDone);
  expect(getHighlightedIndex()).toBe(0);
});

test('onDone of an earlier story does not move the highlight', async () => {
  const [utterance] = (await startStory()).queue;
  act(() => router.push('/place/pantheon'));
  await advanceTime();
  await pressControl('Pantheon story, part 1.');
  act(utterance.onDone);
  expect(getHighlightedIndex()).toBe(0);
});

test('tapping a paragraph plays from it', async () => {
  const { speech } = await openStory();
  await pressControl('Colosseum story, part 3.');
  expect(speech.queue.map(({ text }) => text)).toEqual(['Colosseum story, part 3.']);
});

test('a speed change applies to the story in progress', async () => {
  const speech = await startStory();
  await pressControl('Speed 1×');
  expect(speech.queue.map(({ rate }) => rate)).toEqual([1.25, 1.25, 1.25]);
});

test('the story bar follows playback on another screen', async () => {
  const speech = await startStory();
  await pressControl('Back');
  act(speech.finishUtterance);
  expect(within(screen.getByTestId('story-bar')).getByText('Paragraph 2 of 3')).toBeOnTheScreen();
});

test('closing the story bar stops the speech', async () => {
  const speech = await startStory();
  await pressControl('Close story');
  expect(speech.queue).toEqual([]);
  expect(screen.queryByTestId('story-bar')).toBeNull();
});

test('with no Arabic voice, help shows beside the transcript', async () => {
  const { speech } = await openStory('ar');
  speech.installedLanguages = ['en'];
  await pressControl('تشغيل الحكاية');
  expect(screen.getByText(/لا يوجد صوت عربي/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('story-paragraph')).toHaveLength(3);
});

test('speech that never starts is reported', async () => {
  const { speech } = await openStory();
  speech.enqueueUtterance = () => {};
  await pressControl('Play story');
  await advanceTime(8000);
  expect(screen.getByText(/The voice didn't start/)).toBeOnTheScreen();
});
