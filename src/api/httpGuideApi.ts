import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import type { ZodType } from 'zod';

import { answerSchema } from '@contract/ask';
import { citySchema } from '@contract/cities';
import { INSTALL_ID_HEADER, type Language, REQUEST_TIMEOUT_MS } from '@contract/common';
import { cityEventSchema } from '@contract/events';
import { placeSchema } from '@contract/places';
import { routeResponseSchema } from '@contract/routes';
import { scanResultSchema } from '@contract/scans';
import { searchResponseSchema, suggestResponseSchema } from '@contract/search';
import { storySchema } from '@contract/stories';
import { dayPlanSchema, walkSchema } from '@contract/walks';

import type { GuideApi } from './guideApi';
import { classifyStatus, RequestError } from './requestError';

export function createHttpGuideApi(apiUrl: string, getInstallId: () => Promise<string>): GuideApi {
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });
  let abortController = new AbortController();

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await client.request({
        signal: abortController.signal,
        ...config,
        headers: { [INSTALL_ID_HEADER]: await getInstallId() },
      });
    } catch (cause) {
      const status = isAxiosError(cause) ? cause.response?.status : undefined;
      throw new RequestError(classifyStatus(status), { cause });
    }
  }

  /** A 200 that fails `schema`, such as a captive portal's page, counts as a network failure. */
  async function fetchJson<Body>(schema: ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
    const result = schema.safeParse((await sendRequest(config)).data);
    if (!result.success) throw new RequestError('network', { cause: result.error });
    return result.data;
  }

  function fetchRecord<Body>(
    schema: ZodType<Body>,
    path: string,
    id: string,
    lang: Language,
  ): Promise<Body> {
    return fetchJson(schema, { url: `${path}/${encodeURIComponent(id)}`, params: { lang } });
  }

  function postJson<Body>(schema: ZodType<Body>, url: string, data: object): Promise<Body> {
    return fetchJson(schema, { method: 'post', url, data });
  }

  async function postWithoutReply(url: string, data: object): Promise<void> {
    const { status } = await sendRequest({ method: 'post', url, data });
    if (status !== 204) throw new RequestError('network');
  }

  return {
    searchItems(query, signal) {
      const params = {
        ...query,
        bbox: query.bbox?.join(','),
        amenities: query.amenities?.join(','),
      };
      return fetchJson(searchResponseSchema, { url: '/places/search', params, signal });
    },
    getSuggestions: (params) =>
      fetchJson(suggestResponseSchema, { url: '/places/suggest', params }),
    getPlace: (id, language) => fetchRecord(placeSchema, '/places', id, language),
    getCity: (id, language) => fetchRecord(citySchema, '/cities', id, language),
    getWalk: (id, language) => fetchRecord(walkSchema, '/walks', id, language),
    getEvent: (id, language) => fetchRecord(cityEventSchema, '/events', id, language),
    getStory: (request) => postJson(storySchema, '/story', request),
    getRoute: async (request) => (await postJson(routeResponseSchema, '/route', request)).route,
    planDay: (request) => postJson(dayPlanSchema, '/walks/plan', request),
    askQuestion: (request) => postJson(answerSchema, '/ask', request),
    scanImage: (request) => postJson(scanResultSchema, '/scan', request),
    sendReport: (report) => postWithoutReply('/reports', report),
    sendTelemetry: (batch) => postWithoutReply('/telemetry', batch),
    resolvePhotoUrl: (url) => client.getUri({ url }),
    async downloadPhoto(url) {
      const { data, headers } = await sendRequest({ url, responseType: 'arraybuffer' });
      if (!String(headers['content-type']).startsWith('image/')) throw new RequestError('network');
      return new Uint8Array(data);
    },
    cancelRequests() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
