import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from 'vitest';

import { drainServer } from './drainServer';

test('a request in flight is answered before the server closes', async () => {
  const server = createServer({ keepAliveTimeout: 600_000 });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const pendingReply = fetch(`http://127.0.0.1:${server.address().port}`);
  const [, response] = await once(server, 'request');

  const drained = drainServer(server);
  response.end('answer');

  expect(await (await pendingReply).text()).toBe('answer');
  await drained;
});
