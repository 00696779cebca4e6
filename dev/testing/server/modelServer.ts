import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type Response } from 'express';
import type { OpenAI } from 'openai';

import type { LanguageModelConfig } from '../../../server/src/config';

type ModelRequest = { headers: IncomingHttpHeaders; body: OpenAI.ChatCompletionCreateParams };

/** A handler that never writes to `response` is a model that hangs. */
type ModelHandler = (response: Response, request: ModelRequest) => void;

export type ModelServer = {
  /** The `LLM_*` variables that point at this server. */
  config: LanguageModelConfig;
  /** The requests since the last `setHandler`. */
  requests: ModelRequest[];
  setHandler: (handler: ModelHandler) => void;
  stop: () => void;
};

type CompletionOptions = { finishReason?: string; refusal?: string };

/** Returns a handler that replies with `content`, as JSON unless it is a string or null. */
export function createCompletionHandler(
  content: string | object | null,
  { finishReason = 'stop', refusal }: CompletionOptions = {},
): ModelHandler {
  const text = content instanceof Object ? JSON.stringify(content) : content;
  const message = { role: 'assistant', content: text, refusal };
  return (response) => {
    response.json({ choices: [{ index: 0, finish_reason: finishReason, message }] });
  };
}

/** Starts a chat-completions server on a free loopback port. */
export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelRequest[] = [];
  let handleRequest = createCompletionHandler('');
  const server = express()
    .post(
      '/v1/chat/completions',
      express.json({ limit: '10mb' }),
      ({ headers, body }, response) => {
        requests.push({ headers, body });
        handleRequest(response, { headers, body });
      },
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    config: {
      LLM_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      LLM_MODEL: 'loopback-model',
      LLM_MAX_TOKENS_FIELD: 'max_completion_tokens',
    },
    requests,
    setHandler(handler) {
      requests.length = 0;
      handleRequest = handler;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
