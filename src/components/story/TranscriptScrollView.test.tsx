import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { pressControl, renderApp } from '../../../dev/testing/app/renderApp';

const PARAGRAPH_TOP = 900;
const PARAGRAPH_HEIGHT = 100;

async function startStory() {
  View.prototype.measureLayout.mockImplementation((_content, onMeasured) =>
    onMeasured(0, PARAGRAPH_TOP, 350, PARAGRAPH_HEIGHT),
  );
  const { speech } = await renderApp('/place/colosseum', { isPremium: true });
  fireEvent(screen.getByTestId('transcript-scroll-view'), 'layout', {
    nativeEvent: { layout: { height: 668 } },
  });
  await pressControl('Listen to the story');
  ScrollView.prototype.scrollTo.mockClear();
  return speech;
}

function dragToOffset(y) {
  const scrollView = screen.getByTestId('transcript-scroll-view');
  fireEvent(scrollView, 'scrollBeginDrag');
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y } } });
  fireEvent(scrollView, 'scrollEndDrag');
}

test('the spoken paragraph is centred below the top bar', async () => {
  const speech = await startStory();
  act(speech.finishUtterance);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 582 });
});

test('the page does not scroll back after the user has left the transcript', async () => {
  const speech = await startStory();
  dragToOffset(0);
  act(speech.finishUtterance);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('the page follows again once the spoken paragraph is in view', async () => {
  const speech = await startStory();
  dragToOffset(700);
  act(speech.finishUtterance);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalled();
});
