import type { z } from 'zod';

import { answerSchema, askRequestSchema } from './ask';
import { citySchema } from './cities';
import { idParametersSchema, languageQuerySchema } from './common';
import { cityEventSchema } from './events';
import { placeSchema } from './places';
import { reportSchema } from './reports';
import { routeRequestSchema, routeResponseSchema } from './routes';
import { scanRequestSchema, scanResultSchema } from './scans';
import {
  searchQuerySchema,
  searchResponseSchema,
  suggestQuerySchema,
  suggestResponseSchema,
} from './search';
import { storyRequestSchema, storySchema } from './stories';
import { telemetryBatchSchema } from './telemetry';
import { dayPlanSchema, planRequestSchema, walkSchema } from './walks';

export type Endpoint = {
  method: 'get' | 'post';
  path: string;
  summary: string;
  pathParameters?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Absent for an endpoint that answers 204. */
  response?: z.ZodType;
};

function defineRecordEndpoint(path: string, summary: string, response: z.ZodType): Endpoint {
  return {
    method: 'get',
    path,
    summary,
    pathParameters: idParametersSchema,
    query: languageQuerySchema,
    response,
  };
}

/** Every endpoint that requires the install ID header. */
export const ENDPOINTS: Endpoint[] = [
  {
    method: 'get',
    path: '/places/search',
    summary: 'Search places, walks and events',
    query: searchQuerySchema,
    response: searchResponseSchema,
  },
  {
    method: 'get',
    path: '/places/suggest',
    summary: 'Suggest cities and places for partly typed text',
    query: suggestQuerySchema,
    response: suggestResponseSchema,
  },
  defineRecordEndpoint('/places/{id}', 'Get a place', placeSchema),
  defineRecordEndpoint('/cities/{id}', 'Get a city page', citySchema),
  defineRecordEndpoint('/walks/{id}', 'Get a walk with its stops', walkSchema),
  defineRecordEndpoint('/events/{id}', 'Get an event with its venue', cityEventSchema),
  {
    method: 'post',
    path: '/story',
    summary: 'Get or generate the story of a place',
    body: storyRequestSchema,
    response: storySchema,
  },
  {
    method: 'post',
    path: '/ask',
    summary: 'Answer a question about a city',
    body: askRequestSchema,
    response: answerSchema,
  },
  {
    method: 'post',
    path: '/scan',
    summary: 'Read and explain a photo of a sign',
    body: scanRequestSchema,
    response: scanResultSchema,
  },
  {
    method: 'post',
    path: '/route',
    summary: 'Find a walking route',
    body: routeRequestSchema,
    response: routeResponseSchema,
  },
  {
    method: 'post',
    path: '/walks/plan',
    summary: 'Order places into a day that respects their opening hours',
    body: planRequestSchema,
    response: dayPlanSchema,
  },
  { method: 'post', path: '/reports', summary: 'Report generated text', body: reportSchema },
  {
    method: 'post',
    path: '/telemetry',
    summary: 'Add usage and error counts to the daily totals',
    body: telemetryBatchSchema,
  },
];
