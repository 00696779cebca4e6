import axios, { AxiosError } from 'axios';

import { createHttpGuideApi } from './httpGuideApi';
import { COLOSSEUM } from '../../dev/fakes/app/fixedRecords';

const PORTAL_REPLY = {
  status: 200,
  data: '<html>Sign in to Wi-Fi</html>',
  headers: { 'content-type': 'text/html' },
};

const adapter = jest.fn();
axios.defaults.adapter = adapter;
const guideApi = createHttpGuideApi('https://api.example.com/v1', async () => 'install-1');

beforeEach(() => {
  adapter.mockResolvedValue({ status: 200, data: COLOSSEUM });
});

function getLastRequest() {
  return adapter.mock.lastCall[0];
}

test('a request carries the install ID', async () => {
  await guideApi.getPlace('colosseum', 'en');
  expect(getLastRequest().headers['X-Install-Id']).toBe('install-1');
});

test('a request times out after 15 s', async () => {
  await guideApi.getPlace('colosseum', 'en');
  expect(getLastRequest().timeout).toBe(15_000);
});

test('an ID from a link stays one path segment', async () => {
  await guideApi.getPlace('../health?x', 'ar');
  expect(axios.getUri(getLastRequest())).toBe(
    'https://api.example.com/v1/places/..%2Fhealth%3Fx?lang=ar',
  );
});

test('lists are sent comma-separated', async () => {
  adapter.mockResolvedValue({ status: 200, data: { items: [], nextCursor: null, city: null } });
  await guideApi.searchItems({ bbox: [1, 2, 3, 4], amenities: ['parking', 'restroom'] });
  expect(axios.getUri(getLastRequest())).toContain('?bbox=1,2,3,4&amenities=parking,restroom');
});

test.each([
  [undefined, 'network'],
  [400, 'rejected'],
  [404, 'notFound'],
  [429, 'rateLimited'],
  [503, 'server'],
])('status %s fails with kind %s', async (status, kind) => {
  adapter.mockRejectedValue(
    new AxiosError('failed', undefined, undefined, undefined, status && { status }),
  );
  await expect(guideApi.getPlace('colosseum', 'en')).rejects.toMatchObject({ kind });
});

test.each([
  ['a record', () => guideApi.getPlace('colosseum', 'en')],
  ['a report', () => guideApi.sendReport({})],
  ['a photo', () => guideApi.downloadPhoto('/photos/a.webp')],
])("a captive portal's page in reply to %s is a network failure", async (_label, sendRequest) => {
  adapter.mockResolvedValue(PORTAL_REPLY);
  await expect(sendRequest()).rejects.toMatchObject({ kind: 'network' });
});

test.each(['/photos/a.webp', 'https://other.example.com/a.webp'])(
  'the photo URL %s resolves on our own server',
  (url) => {
    expect(guideApi.resolvePhotoUrl(url)).toMatch(/^https:\/\/api\.example\.com\/v1\//);
  },
);
