import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Only a number is repeated, since text may be long or secret. It needs zod's `reportInput`. */
function formatMessage({ message, input }: z.core.$ZodIssue): string {
  return Number.isFinite(input) && !message.includes('received')
    ? `${message}, received ${input}`
    : message;
}

/** Returns one line that names the fields at fault, such as `limit: Too big: …`. */
export function describeIssues(error: z.ZodError, rootName = 'body'): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${z.core.toDotPath(issue.path) || rootName}: ${formatMessage(issue)}`)
    .join('; ');
}
