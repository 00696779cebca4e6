import * as fc from 'fast-check';

import {
  appendMessage,
  completeQuestion,
  failQuestion,
  listFollowUpHistory,
  listMessages,
  MESSAGE_PAGE_SIZE,
  startQuestion,
} from './chatRepository';
import { failInterruptedRequests, readRemainingCount } from './quotaRepository';
import { createMemoryDatabase } from '../../dev/testing/app/nodeSqlite';

let database;
beforeEach(() => {
  database = createMemoryDatabase();
});

function createMessage(id, cityId = 'rome') {
  return { id, cityId, text: id, places: [] };
}

async function storeExchange(id) {
  await startQuestion(database, createMessage(id));
  await completeQuestion(database, id, createMessage(`${id}-answer`));
}

function getIds(messages) {
  return messages.map(({ id }) => id);
}

test('each city has its own chat', async () => {
  await startQuestion(database, createMessage('in-rome'));
  await startQuestion(database, createMessage('in-cairo', 'cairo'));
  expect(getIds(await listMessages(database, 'cairo'))).toEqual(['in-cairo']);
});

test('pages neither repeat nor skip a message', async () => {
  const ids = Array.from({ length: MESSAGE_PAGE_SIZE + 3 }, (_, index) => `message-${index}`);
  for (const id of ids) {
    await appendMessage(database, { ...createMessage(id), role: 'user', status: 'sent' });
  }
  const firstPage = await listMessages(database, 'rome');
  const secondPage = await listMessages(database, 'rome', firstPage.at(-1).sequence);
  expect(secondPage).toHaveLength(3);
  expect(getIds([...firstPage, ...secondPage])).toEqual(ids.toReversed());
});

test('the follow-up history is the last three exchanges, oldest first', async () => {
  for (const id of ['a', 'b', 'c', 'd']) await storeExchange(id);
  const expectedIds = ['b', 'b-answer', 'c', 'c-answer', 'd', 'd-answer'];
  expect(getIds(await listFollowUpHistory(database, 'rome'))).toEqual(expectedIds);
});

test('the follow-up history leaves out failed questions', async () => {
  await startQuestion(database, createMessage('a'));
  await failQuestion(database, 'a', 'network');
  expect(await listFollowUpHistory(database, 'rome')).toEqual([]);
});

test('a resent question moves to the end of the chat', async () => {
  await startQuestion(database, createMessage('a'));
  await failQuestion(database, 'a', 'network');
  await storeExchange('b');
  await storeExchange('a');
  expect(getIds(await listMessages(database, 'rome'))).toEqual(['a-answer', 'a', 'b-answer', 'b']);
});

test('an answered question cannot be sent again', async () => {
  await storeExchange('a');
  expect(await startQuestion(database, createMessage('a'))).toBe('ignored');
});

test('concurrent questions in different cities cannot exceed the limit', async () => {
  const outcomes = await Promise.all(
    Array.from('abcdefgh', (id) => startQuestion(database, createMessage(id, `city-${id}`))),
  );
  expect(outcomes.filter((outcome) => outcome === 'started')).toHaveLength(5);
});

test('the answer to a deleted question is not stored', async () => {
  await completeQuestion(database, 'deleted', createMessage('answer'));
  expect(await listMessages(database, 'rome')).toEqual([]);
});

test('answers, questions in flight and the remaining count always add up to the limit', async () => {
  const operations = {
    start: (id) => startQuestion(database, createMessage(id)),
    complete: (id) => completeQuestion(database, id, createMessage(`${id}-answer`)),
    exchange: storeExchange,
    fail: (id) => failQuestion(database, id, 'network'),
    relaunch: () => failInterruptedRequests(database),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.constantFrom(...'abcdefgh'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
      database = createMemoryDatabase();
      for (const [name, id] of steps) await operations[name](id);
      const countedMessages = (await listMessages(database, 'rome')).filter(
        ({ role, status }) => role === 'assistant' || status === 'sending',
      );
      expect(countedMessages.length + (await readRemainingCount(database, 'questions'))).toBe(5);
    }),
    { seed: 6, numRuns: 50 },
  );
});
