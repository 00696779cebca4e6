import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createPhotoDownloader } from './photoDownloader';
import { MAX_PHOTO_BYTES } from './photoStorage';

const PHOTO_URL = 'https://photos.example/a.jpg';

let fetch, downloadPhoto;

beforeEach(() => {
  vi.useFakeTimers({ now: 1 });
  fetch = vi.fn(async () => new Response('image'));
  downloadPhoto = createPhotoDownloader({ fetch, contact: 'ops@example.com' });
});

afterEach(() => vi.useRealTimers());

/** Returns the body or the error message, after advancing the clock as far as the download waits. */
async function runDownload() {
  const outcome = downloadPhoto(PHOTO_URL).then(String, (error) => error.message);
  await vi.runAllTimersAsync();
  return outcome;
}

function createEmptyResponse(status, headers = {}) {
  return new Response(null, { status, headers });
}

test('identifies the client and its operator', async () => {
  await runDownload();
  expect(fetch.mock.calls[0][1].headers['User-Agent']).toBe(
    'RawiPhotoImporter/1.0 (ops@example.com)',
  );
});

test('follows a relative redirect', async () => {
  fetch.mockResolvedValueOnce(createEmptyResponse(302, { Location: '/b.jpg' }));
  expect(await runDownload()).toBe('image');
  expect(fetch.mock.calls[1][0].href).toBe('https://photos.example/b.jpg');
});

test('does not follow a redirect to http', async () => {
  fetch.mockResolvedValueOnce(createEmptyResponse(302, { Location: 'http://photos.example/b' }));
  expect(await runDownload()).toBe('URL or its redirect is not https');
  expect(fetch).toHaveBeenCalledOnce();
});

test('ends a redirect loop', async () => {
  fetch.mockImplementation(async () => createEmptyResponse(301, { Location: PHOTO_URL }));
  expect(await runDownload()).toBe('download failed after 6 requests');
});

test('reports the status of a failed request', async () => {
  fetch.mockResolvedValueOnce(createEmptyResponse(404));
  expect(await runDownload()).toBe('download failed with HTTP status 404');
});

test('spaces requests to one host by 300 ms', async () => {
  await runDownload();
  await runDownload();
  expect(Date.now()).toBe(301);
});

test('retries after the Retry-After delay', async () => {
  fetch.mockResolvedValueOnce(createEmptyResponse(429, { 'Retry-After': '30' }));
  expect(await runDownload()).toBe('image');
  expect(Date.now()).toBe(30_001);
});

test('sends no more requests to a host with a long Retry-After', async () => {
  fetch.mockResolvedValueOnce(createEmptyResponse(429, { 'Retry-After': '3600' }));
  await runDownload();
  expect(await runDownload()).toBe('photos.example asked to retry later');
  expect(fetch).toHaveBeenCalledOnce();
});

test('stops reading an endless body at the byte limit', async () => {
  const body = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1_000_000)) });
  fetch.mockResolvedValueOnce(new Response(body));
  expect(await runDownload()).toBe(`file is larger than ${MAX_PHOTO_BYTES} bytes`);
});

test('aborts a request that gets no response', async () => {
  fetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  expect(await runDownload()).toBe('download timed out after 60000 ms');
});
