/** `network` covers no connection, a timeout, and a reply that did not come from Rawi's server. */
export type RequestFailureKind = 'network' | 'notFound' | 'rateLimited' | 'rejected' | 'server';

export class RequestError extends Error {
  readonly kind: RequestFailureKind;

  constructor(kind: RequestFailureKind, options?: ErrorOptions) {
    super(`Request failed with kind ${kind}`, options);
    this.kind = kind;
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof RequestError && error.kind === 'notFound';
}

/** `status` is undefined when no response arrived. */
export function classifyStatus(status: number | undefined): RequestFailureKind {
  if (status === undefined) return 'network';
  if (status === 404) return 'notFound';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'server' : 'rejected';
}
