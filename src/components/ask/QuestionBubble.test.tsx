import { screen } from '@testing-library/react-native';

import { RequestError } from '@/api/requestError';

import { askQuestion, FAKE_ANSWER_TEXT, renderAsk } from '../../../dev/testing/app/askActions';
import { deferAiRequests } from '../../../dev/testing/app/deferAiRequests';
import { pressControl, relaunchApp } from '../../../dev/testing/app/renderApp';

const QUESTION = 'Any coffee?';

async function askOffline() {
  const { guideApi } = await renderAsk();
  guideApi.isOffline = true;
  await askQuestion(QUESTION);
  guideApi.isOffline = false;
}

function rejectInserts(database, role) {
  return database.runStatement(`
    CREATE TRIGGER reject_inserts BEFORE INSERT ON chat_messages WHEN NEW.role = '${role}'
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
}

test('a question in flight shows that an answer is coming', async () => {
  deferAiRequests((await renderAsk()).guideApi);
  await askQuestion();
  expect(screen.getByLabelText('Rawi is answering')).toBeOnTheScreen();
});

test('a question sent offline shows the offline state', async () => {
  await askOffline();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a failure that the server reported names its cause', async () => {
  const { guideApi } = await renderAsk();
  jest.spyOn(guideApi, 'askQuestion').mockRejectedValue(new RequestError('rateLimited'));
  await askQuestion();
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
});

test('a resent question is answered without being duplicated', async () => {
  await askOffline();
  await pressControl('Retry');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(screen.getByText(FAKE_ANSWER_TEXT)).toBeOnTheScreen();
});

test('a failed question can be deleted', async () => {
  await askOffline();
  await pressControl('Delete');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('a question in flight when the app is killed becomes failed', async () => {
  const services = await renderAsk();
  deferAiRequests(services.guideApi);
  await askQuestion();
  await relaunchApp(services, '/ask');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a question that cannot be stored stays in the composer', async () => {
  await rejectInserts((await renderAsk()).database, 'user');
  await askQuestion(QUESTION);
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a question whose answer cannot be stored can be resent', async () => {
  await rejectInserts((await renderAsk()).database, 'assistant');
  await askQuestion();
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
