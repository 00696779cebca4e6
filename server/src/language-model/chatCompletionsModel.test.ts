import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createChatCompletionsModel } from './chatCompletionsModel';
import { createCompletionHandler, startModelServer } from '../../../dev/testing/server/modelServer';

const server = await startModelServer();

beforeEach(() => server.setHandler(createCompletionHandler('Hello')));
afterEach(() => vi.unstubAllEnvs());
afterAll(() => server.stop());

function createCompletion(requestOverrides = {}, configOverrides = {}) {
  return createChatCompletionsModel({ ...server.config, ...configOverrides }).createCompletion({
    task: 'answer',
    instructions: 'Answer briefly.',
    input: { question: 'Why?' },
    outputSchema: z.object({ text: z.string() }),
    timeoutMs: 20_000,
    ...requestOverrides,
  });
}

describe('request', () => {
  test('sends the input as JSON, apart from the instructions', async () => {
    await createCompletion();
    expect(server.requests[0].body.messages).toEqual([
      { role: 'system', content: 'Answer briefly.' },
      { role: 'user', content: '{"question":"Why?"}' },
    ]);
  });

  test('asks for a strict JSON schema', async () => {
    await createCompletion();
    expect(server.requests[0].body.response_format).toMatchObject({
      type: 'json_schema',
      json_schema: { strict: true, schema: { required: ['text'], additionalProperties: false } },
    });
  });

  test('sends an image as a data URL', async () => {
    await createCompletion({ jpegImage: Buffer.from('abc') });
    expect(server.requests[0].body.messages[1].content).toContainEqual({
      type: 'image_url',
      image_url: { url: 'data:image/jpeg;base64,YWJj' },
    });
  });

  test('limits the output through the configured field alone', async () => {
    await createCompletion({}, { LLM_MAX_TOKENS_FIELD: 'max_tokens' });
    const fieldNames = Object.keys(server.requests[0].body);
    expect(fieldNames.filter((name) => name.startsWith('max_'))).toEqual(['max_tokens']);
  });

  test('sends the configured key', async () => {
    await createCompletion({}, { LLM_API_KEY: 'test-key' });
    expect(server.requests[0].headers.authorization).toBe('Bearer test-key');
  });

  test('sends no Authorization header without a key', async () => {
    await createCompletion();
    expect(server.requests[0].headers).not.toHaveProperty('authorization');
  });

  test('ignores the OPENAI_* variables', async () => {
    vi.stubEnv('OPENAI_BASE_URL', `${server.config.LLM_BASE_URL}/unrelated`);
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Token: unrelated');
    for (const suffix of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
      vi.stubEnv(`OPENAI_${suffix}`, 'unrelated');
    }
    await createCompletion();
    expect(JSON.stringify(server.requests)).not.toContain('unrelated');
  });
});

describe('response', () => {
  test('returns the text', async () => {
    expect(await createCompletion()).toEqual({ text: 'Hello', isTruncated: false });
  });

  test('marks text that reached the token limit', async () => {
    server.setHandler(createCompletionHandler('Hel', { finishReason: 'length' }));
    expect(await createCompletion()).toEqual({ text: 'Hel', isTruncated: true });
  });

  test.each([
    ['a refusal', 'model_refused', createCompletionHandler(null, { refusal: 'No.' })],
    [
      'filtered content',
      'model_refused',
      createCompletionHandler('', { finishReason: 'content_filter' }),
    ],
    ['status 401', 'model_misconfigured', (response) => response.sendStatus(401)],
    ['status 429', 'model_busy', (response) => response.sendStatus(429)],
    ['status 500', 'model_unavailable', (response) => response.sendStatus(500)],
    ['a dropped connection', 'model_unavailable', (response) => response.destroy()],
    ['malformed JSON', 'model_unavailable', (response) => response.type('json').send('{"choi')],
    ['an HTML page', 'model_output_invalid', (response) => response.send('<html></html>')],
    ['no choices', 'model_output_invalid', (response) => response.json({ choices: [] })],
  ])('reports %s as %s without retrying', async (_name, code, handler) => {
    server.setHandler(handler);
    await expect(createCompletion()).rejects.toMatchObject({ code });
    expect(server.requests).toHaveLength(1);
  });

  test.each([
    ['before the headers', () => {}],
    ['in the body', (response) => response.type('json').write('{')],
  ])('times out when the server hangs %s', async (_name, handler) => {
    server.setHandler(handler);
    await expect(createCompletion({ timeoutMs: 300 })).rejects.toMatchObject({
      code: 'model_timeout',
    });
  });

  test('passes Retry-After on', async () => {
    server.setHandler((response) => response.set('Retry-After', '7').sendStatus(429));
    await expect(createCompletion()).rejects.toMatchObject({ retryAfterSeconds: 7 });
  });

  test("does not repeat the server's error text, which can quote the key", async () => {
    server.setHandler((response) => response.status(401).json({ error: { message: 'test-key' } }));
    await expect(createCompletion()).rejects.toMatchObject({
      message: 'LLM_BASE_URL responded with status 401',
    });
  });
});
