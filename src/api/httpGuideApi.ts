import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';

import type { Answer } from '@contract/ask';
import type { Language } from '@contract/common';
import { REQUEST_TIMEOUT_MS } from '@contract/limits';
import { INSTALL_ID_HEADER } from '@contract/protocol';
import type { Route } from '@contract/routes';
import type { ScanResult } from '@contract/scans';
import type { SearchResponse, SuggestResponse } from '@contract/search';
import type { Story } from '@contract/stories';
import type { DayPlan } from '@contract/walks';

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

  /** A 200 without `expectedField`, such as a captive portal's page, counts as a network failure. */
  async function fetchJson<Body>(
    config: AxiosRequestConfig,
    expectedField: keyof Body,
  ): Promise<Body> {
    const { data } = await sendRequest(config);
    if (data?.[expectedField] === undefined) throw new RequestError('network');
    return data;
  }

  function fetchRecord<Body extends { id: string }>(
    path: string,
    id: string,
    lang: Language,
  ): Promise<Body> {
    return fetchJson<Body>({ url: `${path}/${encodeURIComponent(id)}`, params: { lang } }, 'id');
  }

  function postJson<Body>(url: string, data: object, expectedField: keyof Body): Promise<Body> {
    return fetchJson({ method: 'post', url, data }, expectedField);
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
      return fetchJson<SearchResponse>({ url: '/places/search', params, signal }, 'items');
    },
    getSuggestions: (params) =>
      fetchJson<SuggestResponse>({ url: '/places/suggest', params }, 'cities'),
    getPlace: (id, language) => fetchRecord('/places', id, language),
    getCity: (id, language) => fetchRecord('/cities', id, language),
    getWalk: (id, language) => fetchRecord('/walks', id, language),
    getEvent: (id, language) => fetchRecord('/events', id, language),
    getStory: (request) => postJson<Story>('/story', request, 'paragraphs'),
    getRoute: async (request) =>
      (await postJson<{ route: Route | null }>('/route', request, 'route')).route,
    planDay: (request) => postJson<DayPlan>('/walks/plan', request, 'visits'),
    askQuestion: (request) => postJson<Answer>('/ask', request, 'placeRefs'),
    scanImage: (request) => postJson<ScanResult>('/scan', request, 'extractedText'),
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
