import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, FlatList, Platform, View } from 'react-native';

import { appendMessage, MESSAGE_PAGE_SIZE } from '@/database/chatRepository';

import { CAFE, COLOSSEUM, ROME } from '../../../dev/fakes/app/fixedRecords';
import {
  askQuestion,
  FAKE_ANSWER_TEXT,
  renderAsk,
  typeQuestion,
} from '../../../dev/testing/app/askActions';
import { deferAiRequests } from '../../../dev/testing/app/deferAiRequests';
import { advanceTime, pressControl, relaunchApp } from '../../../dev/testing/app/renderApp';

test('without a city, Ask leads to the city search', async () => {
  await renderAsk({ preferences: { city: null } });
  expect(screen.getByText('Pick a city first')).toBeOnTheScreen();
  await pressControl('Search a city');
  expect(screen.getByLabelText('Close search')).toBeOnTheScreen();
});

test('a question is sent with the city, the language and the position', async () => {
  const { guideApi } = await renderAsk({ position: COLOSSEUM });
  jest.spyOn(guideApi, 'askQuestion');
  await askQuestion(' Any coffee? ');
  expect(guideApi.askQuestion).toHaveBeenCalledWith({
    city: ROME.id,
    text: 'Any coffee?',
    lang: 'en',
    position: { lat: COLOSSEUM.lat, lng: COLOSSEUM.lng },
    history: [],
  });
});

test('sending empties the composer', async () => {
  await renderAsk();
  await askQuestion();
  expect(screen.getByLabelText('Ask the city')).toHaveDisplayValue('');
});

test('a follow-up carries the earlier exchange', async () => {
  const { guideApi } = await renderAsk();
  await askQuestion('Any coffee?');
  jest.spyOn(guideApi, 'askQuestion');
  await askQuestion('Is it open?');
  expect(guideApi.askQuestion.mock.lastCall[0].history).toEqual([
    { role: 'user', text: 'Any coffee?', placeRefs: [] },
    { role: 'assistant', text: FAKE_ANSWER_TEXT, placeRefs: [CAFE.id] },
  ]);
});

test("a starter sends its question in the app's language", async () => {
  const { guideApi } = await renderAsk({ deviceLanguage: 'ar' });
  jest.spyOn(guideApi, 'askQuestion');
  await pressControl('مقهى قريب');
  expect(guideApi.askQuestion).toHaveBeenCalledWith(
    expect.objectContaining({ text: 'أين أجد مقهى بالقرب مني؟', lang: 'ar' }),
  );
});

test('a blank question cannot be sent', async () => {
  await renderAsk();
  typeQuestion(' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the composer counts toward a limit of 500 characters', async () => {
  await renderAsk();
  typeQuestion('Hello');
  expect(screen.getByText('5 / 500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask the city')).toHaveProp('maxLength', 500);
});

test('a screen reader speaks the answer when it arrives', async () => {
  const { guideApi } = await renderAsk();
  const resolveRequests = deferAiRequests(guideApi);
  await askQuestion();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await resolveRequests();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[FAKE_ANSWER_TEXT]]);
});

test('older messages load only when the list reaches them', async () => {
  const services = await renderAsk();
  const message = { cityId: ROME.id, role: 'user', status: 'sent', text: 'Hello', places: [] };
  for (let index = 0; index <= MESSAGE_PAGE_SIZE; index++) {
    await appendMessage(services.database, { ...message, id: `message-${index}` });
  }
  await relaunchApp(services, '/ask');
  expect(screen.getByTestId('message-list').props.data).toHaveLength(MESSAGE_PAGE_SIZE);
  fireEvent(screen.getByTestId('message-list'), 'endReached');
  await advanceTime();
  expect(screen.getByTestId('message-list').props.data).toHaveLength(MESSAGE_PAGE_SIZE + 1);
});

test.each([
  [200, 0],
  [500, 212],
])('an answer %i high in a list 300 high scrolls to offset %i', async (height, expectedOffset) => {
  await renderAsk();
  await askQuestion();
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  fireEvent(screen.getByTestId('message-list'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  fireEvent(screen.getByText(FAKE_ANSWER_TEXT), 'layout', { nativeEvent: { layout: { height } } });
  expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: expectedOffset });
});

test('the chat ends at the top of the keyboard', async () => {
  const [chatTop, chatHeight, keyboardTop] = [140, 620, 500];
  await renderAsk();
  const area = screen.getByTestId('keyboard-avoiding-area');
  View.prototype.measure.mockImplementationOnce((callback) =>
    callback(0, 0, 390, chatHeight, 0, chatTop),
  );
  fireEvent(screen.getByTestId('keyboard-avoiding-frame'), 'layout');
  fireEvent(area, 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 0, height: chatHeight } },
  });
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: keyboardTop } }),
  );
  expect(area).toHaveStyle({ paddingBottom: chatTop + chatHeight - keyboardTop });
});

describe('after a cold start offline', () => {
  beforeEach(async () => {
    const services = await renderAsk();
    await askQuestion();
    services.guideApi.isOffline = true;
    await relaunchApp(services, '/ask');
  });

  test('the chat is readable', () => {
    expect(screen.getByText(FAKE_ANSWER_TEXT)).toBeOnTheScreen();
  });

  test('a chip opens a place that was never opened before', async () => {
    await pressControl(CAFE.name);
    expect(screen.getByRole('header', { name: CAFE.name })).toBeOnTheScreen();
  });
});
