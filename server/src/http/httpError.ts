/** A failure that the client may see. The error handler sends it as `{ error: { code, message } }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Example: `createNotFoundError('placeId', 'osm-n1', 'place')`. */
export function createNotFoundError(
  parameterName: string,
  id: string,
  recordType: string,
): HttpError {
  return new HttpError(404, 'not_found', `${parameterName}: no ${recordType} has the ID ${id}`);
}

export function createInvalidInputError(message: string): HttpError {
  return new HttpError(400, 'invalid_input', message);
}
