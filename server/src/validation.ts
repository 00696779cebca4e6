import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Returns one line that names the fields at fault, such as `limit: Too big: …`. */
export function describeIssues(error: z.ZodError, rootName = 'body'): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${z.core.toDotPath(issue.path) || rootName}: ${issue.message}`)
    .join('; ');
}
