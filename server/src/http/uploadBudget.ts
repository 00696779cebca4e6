import { finished } from 'node:stream';

import type { RequestHandler } from 'express';

import { HttpError } from './httpError';

const RETRY_AFTER_SECONDS = 2;

/**
 * Refuses a request once the bodies in flight would exceed `maxTotalBytes`, which bounds their
 * memory. A body of undeclared length counts as `maxBodyBytes`.
 */
export function createUploadBudget(maxBodyBytes: number, maxTotalBytes: number): RequestHandler {
  let totalBytes = 0;
  return (request, response, next) => {
    const bodyBytes = Math.min(Number(request.get('Content-Length') ?? Infinity), maxBodyBytes);
    if (totalBytes + bodyBytes > maxTotalBytes) {
      const message = `body: the server accepts at most ${maxTotalBytes} bytes of uploads at a time`;
      throw new HttpError(429, 'rate_limited', message, RETRY_AFTER_SECONDS);
    }
    totalBytes += bodyBytes;
    // Unlike a `close` listener, this also fires if the client has already disconnected.
    finished(response, () => (totalBytes -= bodyBytes));
    next();
  };
}
