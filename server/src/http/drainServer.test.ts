import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from 'vitest';

import { drainServer } from './drainServer';

async function startPendingRequest() {
  const server = createServer({ keepAliveTimeout: 600_000 });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const pendingReply = fetch(`http://127.0.0.1:${server.address().port}`);
  const [, response] = await once(server, 'request');
  return { server, pendingReply, response };
}

test('a request in flight is answered before the server closes', async () => {
  const { server, pendingReply, response } = await startPendingRequest();

  const drained = drainServer(server, 600_000);
  response.end('answer');

  expect(await (await pendingReply).text()).toBe('answer');
  await drained;
});

test('a request that outlasts the timeout is disconnected', async () => {
  const { server, pendingReply } = await startPendingRequest();

  const drained = drainServer(server, 10);

  await expect(pendingReply).rejects.toThrow('fetch failed');
  await drained;
});
