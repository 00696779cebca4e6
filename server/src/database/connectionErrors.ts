/** Socket errors, and the SQLSTATE classes for connections (08), resources (53) and shutdown (57). */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|53...|57...)$/;

/** The errors that `pg` raises without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // A Unix socket fails with ENOENT, a code that a missing file also has.
  if ('syscall' in error && error.syscall === 'connect') return true;
  return 'code' in error
    ? UNAVAILABLE_CODE_PATTERN.test(String(error.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(error.message);
}
