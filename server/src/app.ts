import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAskRouter } from './ask/askRouter';
import { createCityRouter } from './cities/cityRouter';
import type { ServerConfig } from './config';
import type { Database } from './database/database';
import { createEventRouter } from './events/eventRouter';
import { createErrorHandler } from './http/errorHandler';
import { HttpError } from './http/httpError';
import { createRequestLog } from './http/requestLog';
import { createStatusRouter } from './http/statusRouter';
import { createUploadBudget } from './http/uploadBudget';
import type { LanguageModel } from './language-model/languageModel';
import { createPhotoRouter } from './photos/photoRouter';
import { createPlaceRouter } from './places/placeRouter';
import { createPlanRouter } from './planning/planRouter';
import { createModelRequestLimit, createRequestLimit } from './rate-limits/requestLimits';
import { createReportRouter } from './reports/reportRouter';
import type { RoutePlanner } from './routing/routePlanner';
import { createRouteRouter } from './routing/routeRouter';
import { createScanRouter } from './scans/scanRouter';
import { createStoryRouter } from './stories/storyRouter';
import type { StoryService } from './stories/storyService';
import { createTelemetryRouter } from './telemetry/telemetryRouter';
import { createWalkRouter } from './walks/walkRouter';

export type AppDependencies = {
  config: ServerConfig;
  database: Database;
  languageModel: LanguageModel;
  logger: Logger;
  routePlanner: RoutePlanner;
  storyService: StoryService;
};

const BODY_LIMIT = '100kb';
const MAX_SCAN_BODY_BYTES = 6 * 1024 * 1024;
const MAX_CONCURRENT_SCAN_BYTES = 96 * 1024 * 1024;
const COMPRESSION_THRESHOLD = '4kb';

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Responses carry `fetchedAt`, so their ETags would never match.
  app.set('etag', false);
  app.use(createRequestLog(logger), helmet(), compression({ threshold: COMPRESSION_THRESHOLD }));

  app.use(createStatusRouter(dependencies), createPhotoRouter(dependencies));

  app.use(createRequestLimit(dependencies));
  app.use(['/story', '/ask', '/scan', '/reports'], createModelRequestLimit(dependencies));
  app.use(
    '/scan',
    createUploadBudget(MAX_SCAN_BODY_BYTES, MAX_CONCURRENT_SCAN_BYTES),
    express.json({ limit: MAX_SCAN_BODY_BYTES, inflate: false }),
  );
  app.use(express.json({ limit: BODY_LIMIT }));

  app.use(
    createPlaceRouter(dependencies),
    createCityRouter(dependencies),
    createWalkRouter(dependencies),
    createEventRouter(dependencies),
    createStoryRouter(dependencies),
    createAskRouter(dependencies),
    createScanRouter(dependencies),
    createRouteRouter(dependencies),
    createPlanRouter(dependencies),
    createReportRouter(dependencies),
    createTelemetryRouter(dependencies),
  );

  app.use((request) => {
    throw new HttpError(404, 'not_found', `path: no ${request.method} endpoint has this path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
