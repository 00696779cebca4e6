type ErrorSummary = { name: string; code?: unknown; stackFrames?: string[] };

/** Returns the loggable part of `error`. Its message is omitted: it can quote a user's input. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { name: typeof error };
  const stackWithoutMessage = error.stack?.replace(error.message, '') ?? '';
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: stackWithoutMessage
      .split('\n')
      .slice(1)
      .map((line) => line.trim()),
  };
}
