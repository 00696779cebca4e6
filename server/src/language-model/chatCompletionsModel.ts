import { APIError, OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import type { Completion, CompletionRequest, LanguageModel } from './languageModel';
import { createInvalidOutputError, LanguageModelError } from './languageModelError';
import type { LanguageModelConfig } from '../config';

/** Far above what any task needs, because reasoning models count their reasoning against it. */
const MAX_OUTPUT_TOKENS = 3000;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const responseSchema = z.object({ choices: z.array(choiceSchema).min(1) });

function createClient({ LLM_BASE_URL, LLM_API_KEY }: LanguageModelConfig): OpenAI {
  const headers = new Headers({ Accept: 'application/json', 'Content-Type': 'application/json' });
  if (LLM_API_KEY) headers.set('Authorization', `Bearer ${LLM_API_KEY}`);
  return new OpenAI({
    baseURL: LLM_BASE_URL,
    // The SDK requires a key and adds headers from OPENAI_* variables, which may hold another
    // service's credentials. Only `headers` is sent.
    apiKey: 'unused',
    fetch: (url, init) => fetch(url, { ...init, headers }),
    logLevel: 'off',
    maxRetries: 0,
  });
}

function createUserMessage(request: CompletionRequest): OpenAI.ChatCompletionUserMessageParam {
  const text = JSON.stringify(request.input);
  if (!request.jpegImage) return { role: 'user', content: text };
  const url = `data:image/jpeg;base64,${request.jpegImage.toString('base64')}`;
  return {
    role: 'user',
    content: [
      { type: 'text', text },
      { type: 'image_url', image_url: { url } },
    ],
  };
}

function convertRequestError(error: unknown): LanguageModelError {
  if (!(error instanceof APIError) || error.status === undefined) {
    return new LanguageModelError('model_unavailable', 'LLM_BASE_URL gave no readable response');
  }
  const message = `LLM_BASE_URL responded with status ${error.status}`;
  if (error.status === 429) {
    const retryAfterSeconds = Math.ceil(Number(error.headers?.get('Retry-After')));
    return new LanguageModelError('model_busy', message, retryAfterSeconds || undefined);
  }
  const code = error.status >= 500 ? 'model_unavailable' : 'model_misconfigured';
  return new LanguageModelError(code, message);
}

function readCompletion(responseBody: unknown): Completion {
  const { data: response } = responseSchema.safeParse(responseBody);
  if (!response) throw createInvalidOutputError('is not a chat completion');
  const [{ message, finish_reason: finishReason }] = response.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new LanguageModelError('model_refused', 'The language model refused the request');
  }
  return { text: message.content ?? '', isTruncated: finishReason === 'length' };
}

/** Returns a client for any server that speaks the OpenAI chat-completions protocol. */
export function createChatCompletionsModel(config: LanguageModelConfig): LanguageModel {
  const client = createClient(config);

  async function sendRequest(request: CompletionRequest): Promise<unknown> {
    // The SDK's own timeout ends with the response headers; a signal also covers the body.
    const signal = AbortSignal.timeout(request.timeoutMs);
    try {
      return await client.chat.completions.create(
        {
          model: config.LLM_MODEL,
          messages: [{ role: 'system', content: request.instructions }, createUserMessage(request)],
          response_format: zodResponseFormat(request.outputSchema, request.task),
          [config.LLM_MAX_TOKENS_FIELD]: MAX_OUTPUT_TOKENS,
        },
        { signal },
      );
    } catch (error) {
      if (!signal.aborted) throw convertRequestError(error);
      const message = `LLM_BASE_URL did not respond within ${request.timeoutMs} ms`;
      throw new LanguageModelError('model_timeout', message);
    }
  }

  return {
    name: config.LLM_MODEL,
    createCompletion: async (request) => readCompletion(await sendRequest(request)),
  };
}
