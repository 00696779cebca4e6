import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const TIMEOUT_MS = 120_000;

/** Resolves once a GET of `url` succeeds. */
export async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${TIMEOUT_MS} ms`);
}
