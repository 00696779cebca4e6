import { expect, onTestFinished, test, vi } from 'vitest';

import { createTaskQueue } from './taskQueue';

async function createBusyQueue() {
  const enqueue = createTaskQueue({ concurrency: 1, maxPendingCount: 1, timeoutMs: 1000 });
  const finishRunningTask = await new Promise((onStart) => enqueue(() => new Promise(onStart)));
  return { enqueue, finishRunningTask };
}

test('starts a task only when a running one has finished', async () => {
  const { enqueue, finishRunningTask } = await createBusyQueue();
  const task = vi.fn(async () => 'result');
  const result = enqueue(task);
  await new Promise(setImmediate);
  expect(task).not.toHaveBeenCalled();

  finishRunningTask();
  expect(await result).toBe('result');
});

test('refuses a task when the queue is full', async () => {
  const { enqueue } = await createBusyQueue();
  void enqueue(vi.fn());
  await expect(enqueue(vi.fn())).rejects.toMatchObject({ status: 503 });
});

test('drops a task that waited longer than timeoutMs', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const { enqueue, finishRunningTask } = await createBusyQueue();
  const result = enqueue(vi.fn());

  vi.advanceTimersByTime(1001);
  finishRunningTask();
  await expect(result).rejects.toMatchObject({ status: 503 });
});
