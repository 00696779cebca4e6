import type { Answer, AskRequest } from '@contract/ask';
import type { City } from '@contract/cities';
import type { Language } from '@contract/common';
import type { CityEvent } from '@contract/events';
import type { Place } from '@contract/places';
import type { Report } from '@contract/reports';
import type { Route, RouteRequest } from '@contract/routes';
import type { ScanRequest, ScanResult } from '@contract/scans';
import type { SearchQuery, SearchResponse, SuggestQuery, SuggestResponse } from '@contract/search';
import type { Story, StoryRequest } from '@contract/stories';
import type { TelemetryBatch } from '@contract/telemetry';
import type { DayPlan, PlanRequest, Walk } from '@contract/walks';

/** All that the app asks of its server. A failed call rejects with a `RequestError`. */
export type GuideApi = {
  searchItems: (query: SearchQuery, signal?: AbortSignal) => Promise<SearchResponse>;
  getSuggestions: (query: SuggestQuery) => Promise<SuggestResponse>;
  getPlace: (id: string, language: Language) => Promise<Place>;
  getCity: (id: string, language: Language) => Promise<City>;
  getWalk: (id: string, language: Language) => Promise<Walk>;
  getEvent: (id: string, language: Language) => Promise<CityEvent>;
  getStory: (request: StoryRequest) => Promise<Story>;
  getRoute: (request: RouteRequest) => Promise<Route | null>;
  planDay: (request: PlanRequest) => Promise<DayPlan>;
  askQuestion: (request: AskRequest) => Promise<Answer>;
  scanImage: (request: ScanRequest) => Promise<ScanResult>;
  sendReport: (report: Report) => Promise<void>;
  sendTelemetry: (batch: TelemetryBatch) => Promise<void>;
  /** Turns a record's relative `photoUrl` into an address that an image view can load. */
  resolvePhotoUrl: (photoUrl: string) => string;
  downloadPhoto: (photoUrl: string) => Promise<Uint8Array>;
  /** Rejects every request in flight. */
  cancelRequests: () => void;
};
