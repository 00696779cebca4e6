import { fireEvent, screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';

import {
  askQuestion,
  FAKE_ANSWER_TEXT,
  renderAsk,
  typeQuestion,
} from '../../../dev/testing/app/askActions';
import { consumeQuota } from '../../../dev/testing/app/quotaFixtures';
import { advanceTime, pressControl } from '../../../dev/testing/app/renderApp';

test('the sixth question of a day opens the paywall and sends no request', async () => {
  const { guideApi } = await renderAsk();
  jest.spyOn(guideApi, 'askQuestion');
  for (let number = 1; number <= 6; number++) await askQuestion(`Question ${number}`);
  expect(screen).toHavePathnameWithParams('/paywall?reason=questions');
  expect(guideApi.askQuestion).toHaveBeenCalledTimes(5);
});

test('an answered question lowers the count', async () => {
  await renderAsk();
  await askQuestion();
  expect(screen.getByText('4 free questions left today')).toBeOnTheScreen();
});

test('a failed question does not lower the count', async () => {
  (await renderAsk()).guideApi.isOffline = true;
  await askQuestion();
  expect(screen.getByText('5 free questions left today')).toBeOnTheScreen();
});

async function pressSendRepeatedly() {
  typeQuestion('Any coffee?');
  const sendButton = screen.getByRole('button', { name: 'Send' });
  for (let pressCount = 0; pressCount < 8; pressCount++) fireEvent.press(sendButton);
  await advanceTime();
}

test('rapid taps on Send make one request', async () => {
  const { guideApi } = await renderAsk();
  jest.spyOn(guideApi, 'askQuestion');
  await pressSendRepeatedly();
  expect(guideApi.askQuestion).toHaveBeenCalledTimes(1);
});

test('rapid taps at the limit open one paywall', async () => {
  await consumeQuota((await renderAsk()).database, 'questions', 5);
  await pressSendRepeatedly();
  await pressControl('Back');
  expect(screen).toHavePathname('/ask');
});

test('the draft is kept when the paywall interrupts', async () => {
  await consumeQuota((await renderAsk()).database, 'questions', 5);
  await askQuestion('Any coffee?');
  await pressControl('Back');
  expect(screen.getByDisplayValue('Any coffee?')).toBeOnTheScreen();
});

test('a resend at the limit opens the paywall and sends no request', async () => {
  const { database, guideApi } = await renderAsk();
  guideApi.isOffline = true;
  await askQuestion();
  await consumeQuota(database, 'questions', 5);
  jest.spyOn(guideApi, 'askQuestion');
  await pressControl('Retry');
  expect(screen).toHavePathname('/paywall');
  expect(guideApi.askQuestion).not.toHaveBeenCalled();
});

test('the count resets at local midnight while the app stays open', async () => {
  await renderAsk();
  await askQuestion();
  jest.setSystemTime(endOfDay(new Date()));
  await advanceTime(10_000);
  expect(screen.getByText('5 free questions left today')).toBeOnTheScreen();
});

test('after buying Premium at the limit, the kept draft can be sent', async () => {
  await consumeQuota((await renderAsk()).database, 'questions', 5);
  await askQuestion();
  await pressControl(/^Buy/);
  await pressControl('Send');
  expect(screen.getByText(FAKE_ANSWER_TEXT)).toBeOnTheScreen();
});

test('Premium shows no count', async () => {
  await renderAsk({ isPremium: true });
  expect(screen.getByText('Unlimited questions with Premium')).toBeOnTheScreen();
});
