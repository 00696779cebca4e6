import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from '../../../dev/testing/app/renderApp';

async function dragPhoto(translationX) {
  act(() => fireGestureHandler(getByGestureTestId('photo-drag'), [{ translationX, velocityX: 0 }]));
  await advanceTime();
}

test.each([
  ['en', -600, '2 / 3'],
  ['ar', 600, '2 من 3'],
])(
  'in %s, a drag of %i points shows the next photo',
  async (deviceLanguage, translationX, expectedCounter) => {
    await renderApp('/place/colosseum', { deviceLanguage });
    await dragPhoto(translationX);
    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  },
);

test('a drag before the first photo stays on it', async () => {
  await renderApp('/place/colosseum');
  await dragPhoto(600);
  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
});

test('a screen reader steps through the photos', async () => {
  await renderApp('/place/colosseum');
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('a tap opens the current photo full screen with its credit', async () => {
  await renderApp('/place/colosseum');
  await dragPhoto(-600);
  act(() => fireGestureHandler(getByGestureTestId('photo-tap')));
  await advanceTime();
  expect(screen.getByText('Author of colosseum-dusk')).toBeOnTheScreen();
});

test('a place with no photo has nothing to open', async () => {
  await renderApp('/place/cafe');
  expect(screen.queryByRole('button', { name: 'Open photos full screen' })).toBeNull();
});
