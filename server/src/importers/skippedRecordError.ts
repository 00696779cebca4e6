/** One record cannot be imported, and the import continues. `message` is the summary's reason. */
export class SkippedRecordError extends Error {}

/** Returns the reason of a `SkippedRecordError`, and rethrows any other `error`. */
export function getSkipReason(error: unknown): string {
  if (error instanceof SkippedRecordError) return error.message;
  throw error;
}
