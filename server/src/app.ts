import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { Database } from './database/database';
import { createErrorHandler } from './http/errorHandler';
import { HttpError } from './http/httpError';
import { createRequestLog } from './http/requestLog';
import { createStatusRouter } from './http/statusRouter';
import { createModelRequestLimit, createRequestLimit } from './rate-limits/requestLimits';
import { createTelemetryRouter } from './telemetry/telemetryRouter';

export type AppDependencies = {
  config: ServerConfig;
  database: Database;
  logger: Logger;
};

const BODY_LIMIT = '100kb';
const SCAN_BODY_LIMIT = '6mb';

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  // Responses carry `fetchedAt`, so their ETags would never match.
  app.set('etag', false);
  app.use(createRequestLog(logger), helmet());

  app.use(createStatusRouter(dependencies));

  app.use(createRequestLimit(dependencies));
  app.use(['/story', '/ask', '/scan', '/reports'], createModelRequestLimit(dependencies));
  app.use('/scan', express.json({ limit: SCAN_BODY_LIMIT }));
  app.use(express.json({ limit: BODY_LIMIT }));

  app.use(createTelemetryRouter(dependencies));

  app.use((request) => {
    throw new HttpError(404, 'not_found', `path: no ${request.method} endpoint has this path`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
