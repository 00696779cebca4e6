import { assertPhotoByteCount } from './photoStorage';
import { SkippedRecordError } from '../skippedRecordError';

/** Returns the body at `url`, or throws a `SkippedRecordError`. */
export type PhotoDownloader = (url: string) => Promise<Buffer>;

type DownloaderOptions = {
  fetch: typeof fetch;
  /** The operator's email address or website, which hosts expect in the User-Agent. */
  contact: string;
};

type Reply = { status: number; headers: Headers; body: Buffer };

const REQUEST_TIMEOUT_MS = 60_000;
/** Redirects and retries included. */
const MAX_REQUESTS_PER_PHOTO = 6;
/** 200 requests a minute. */
const MIN_REQUEST_INTERVAL_MS = 300;
/** 25 Mbit/s. */
const MAX_BYTES_PER_MS = 3125;
const DEFAULT_RETRY_DELAY_MS = 10_000;
const MAX_DELAY_MS = 120_000;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const RETRY_STATUSES = [429, 503];

function parseHttpsUrl(text: string, base?: URL): URL {
  const url = URL.canParse(text, base?.href) ? new URL(text, base) : undefined;
  if (url?.protocol !== 'https:') throw new SkippedRecordError('URL or its redirect is not https');
  return url;
}

/** `retryAfter` is a number of seconds or an HTTP date. */
function parseRetryDelayMs(retryAfter: string): number {
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * 1000;
  return Date.parse(retryAfter) - Date.now() || DEFAULT_RETRY_DELAY_MS;
}

/** Returns how long the host of `reply` is left alone before the next request. */
function getRequestIntervalMs(reply: Reply): number {
  const intervalMs = RETRY_STATUSES.includes(reply.status)
    ? parseRetryDelayMs(reply.headers.get('Retry-After') ?? '')
    : reply.body.length / MAX_BYTES_PER_MS;
  return Math.max(intervalMs, MIN_REQUEST_INTERVAL_MS);
}

async function readBody(response: Response): Promise<Buffer> {
  assertPhotoByteCount(Number(response.headers.get('Content-Length')));
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    assertPhotoByteCount(byteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function sendRequest({ fetch, contact }: DownloaderOptions, url: URL): Promise<Reply> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': `RawiPhotoImporter/1.0 (${contact})` },
      redirect: 'manual',
      signal: controller.signal,
    });
    const body = response.status === 200 ? await readBody(response) : Buffer.alloc(0);
    return { status: response.status, headers: response.headers, body };
  } catch (cause) {
    if (cause instanceof SkippedRecordError) throw cause;
    const reason = controller.signal.aborted
      ? `download timed out after ${REQUEST_TIMEOUT_MS} ms`
      : `connection to ${url.host} failed`;
    throw new SkippedRecordError(reason, { cause });
  } finally {
    clearTimeout(timer);
    // Releases the connection of an unread body.
    controller.abort();
  }
}

/** Creates a downloader for serial use. It throttles requests per host and obeys `Retry-After`. */
export function createPhotoDownloader(options: DownloaderOptions): PhotoDownloader {
  const nextRequestTimeByHost = new Map<string, number>();

  async function sendThrottledRequest(url: URL): Promise<Reply> {
    const delayMs = (nextRequestTimeByHost.get(url.host) ?? 0) - Date.now();
    if (delayMs > MAX_DELAY_MS) throw new SkippedRecordError(`${url.host} asked to retry later`);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    nextRequestTimeByHost.set(url.host, Date.now() + MIN_REQUEST_INTERVAL_MS);
    const reply = await sendRequest(options, url);
    nextRequestTimeByHost.set(url.host, Date.now() + getRequestIntervalMs(reply));
    return reply;
  }

  return async (initialUrl) => {
    let url = parseHttpsUrl(initialUrl);
    for (let requestCount = 0; requestCount < MAX_REQUESTS_PER_PHOTO; requestCount++) {
      const { status, headers, body } = await sendThrottledRequest(url);
      if (status === 200) return body;
      if (REDIRECT_STATUSES.includes(status)) {
        url = parseHttpsUrl(headers.get('Location') ?? '', url);
      } else if (!RETRY_STATUSES.includes(status)) {
        throw new SkippedRecordError(`download failed with HTTP status ${status}`);
      }
    }
    throw new SkippedRecordError(`download failed after ${MAX_REQUESTS_PER_PHOTO} requests`);
  };
}
