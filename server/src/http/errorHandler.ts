import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isDatabaseUnavailable } from '../database/connectionErrors';
import { summarizeError } from '../logging';
import { HttpError } from './httpError';

/** The shape of the 4xx errors that Express and its body parser throw. */
const expressErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) {
    return new HttpError(400, 'invalid_input', 'id: must be valid percent-encoding');
  }
  const { data: expressError } = expressErrorSchema.safeParse(error);
  if (expressError?.type === 'entity.too.large') {
    return new HttpError(
      413,
      'body_too_large',
      `body: must be at most ${expressError.limit} bytes`,
    );
  }
  if (expressError) {
    return new HttpError(expressError.status, 'invalid_input', 'body: must be valid UTF-8 JSON');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable', 1);
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, retryAfterSeconds } = convertToHttpError(error);
    if (status >= 500) {
      const route = request.route?.path;
      logger.error({ route, status, code, error: summarizeError(error) }, message);
    }
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: { code, message } });
  };
}
