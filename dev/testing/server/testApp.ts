import { tmpdir } from 'node:os';

import type { Express } from 'express';
import pino from 'pino';

import { createApp } from '../../../server/src/app';
import { readConfig, serverConfigSchema } from '../../../server/src/config';
import type { Database } from '../../../server/src/database/database';
import { createStoryService } from '../../../server/src/stories/storyService';
import { createFakeLanguageModel } from '../../fakes/server/fakeLanguageModel';
import { createFakeRoutePlanner } from '../../fakes/server/fakeRoutePlanner';

type TestApp = { app: Express; logLines: string[] };

/** Returns the whole API on the stand-ins, configured by the environment `variables`. */
export function createTestApp(database: Database, variables: Record<string, string> = {}): TestApp {
  const config = readConfig(serverConfigSchema, {
    DATABASE_URL: 'postgres://',
    DATA_DIRECTORY: tmpdir(),
    ...variables,
  });
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const languageModel = createFakeLanguageModel();
  const storyService = createStoryService({ database, languageModel, logger });
  const app = createApp({
    config,
    database,
    languageModel,
    logger,
    routePlanner: createFakeRoutePlanner(),
    storyService,
  });
  return { app, logLines };
}
