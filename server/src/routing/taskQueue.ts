import pLimit from 'p-limit';

import { HttpError } from '../http/httpError';

type QueueLimits = { concurrency: number; maxPendingCount: number; timeoutMs: number };

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

function createOverloadError(): HttpError {
  return new HttpError(503, 'routing_overloaded', 'Too many route requests are queued', 1);
}

/** The queue refuses a task when it is full, and drops one that waited longer than `timeoutMs`. */
export function createTaskQueue({
  concurrency,
  maxPendingCount,
  timeoutMs,
}: QueueLimits): TaskQueue {
  const limit = pLimit(concurrency);
  return async (task) => {
    if (limit.pendingCount >= maxPendingCount) throw createOverloadError();
    const deadline = performance.now() + timeoutMs;
    return limit(() => {
      if (performance.now() > deadline) throw createOverloadError();
      return task();
    });
  };
}
