import { once } from 'node:events';

import { expect, test, vi } from 'vitest';

import { createUploadBudget } from './uploadBudget';
import { createTestClient } from '../../../dev/testing/server/testClient';

const BODY = { text: 'x'.repeat(60) };

test('refuses an upload while another one holds the budget', async () => {
  const heldResponses = [];
  const client = createTestClient(createUploadBudget(100, 100), (_request, response) =>
    heldResponses.push(response),
  );
  const firstReply = client.post('/').send(BODY).then();
  await vi.waitUntil(() => heldResponses.length === 1, { timeout: 10_000 });

  expect((await client.post('/').send(BODY)).status).toBe(429);
  heldResponses[0].end();
  await firstReply;
});

test('a finished upload releases its bytes', async () => {
  const client = createTestClient(createUploadBudget(100, 100), (_request, response) =>
    response.end(),
  );
  await client.post('/').send(BODY).expect(200);
  await client.post('/').send(BODY).expect(200);
});

test('a client that disconnected before its upload was counted releases its bytes', async () => {
  async function disconnectOnRequest(request, response, next) {
    if (request.path === '/disconnect') {
      request.socket.destroy();
      await once(response, 'close');
    }
    next();
  }
  const client = createTestClient(
    disconnectOnRequest,
    createUploadBudget(100, 100),
    (_request, response) => response.end(),
  );
  await expect(client.post('/disconnect').send(BODY)).rejects.toThrow();
  await client.post('/').send(BODY).expect(200);
});
