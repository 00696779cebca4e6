import { HttpError } from '../http/httpError';

const STATUS_BY_CODE = {
  model_busy: 503,
  model_misconfigured: 502,
  model_output_invalid: 502,
  model_refused: 502,
  model_timeout: 504,
  model_unavailable: 502,
};

type LanguageModelErrorCode = keyof typeof STATUS_BY_CODE;

/** `message` reaches clients, so it never quotes the prompt or the model server's response. */
export class LanguageModelError extends HttpError {
  constructor(code: LanguageModelErrorCode, message: string, retryAfterSeconds?: number) {
    super(STATUS_BY_CODE[code], code, message, retryAfterSeconds);
  }
}

export function createInvalidOutputError(reason: string): LanguageModelError {
  return new LanguageModelError('model_output_invalid', `The language model's output ${reason}`);
}

export function hasModelErrorCode(
  error: unknown,
  ...codes: LanguageModelErrorCode[]
): error is LanguageModelError {
  return error instanceof LanguageModelError && codes.some((code) => code === error.code);
}
