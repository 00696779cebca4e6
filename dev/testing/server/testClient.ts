import { randomUUID } from 'node:crypto';

import express, { type RequestHandler } from 'express';
import pino from 'pino';
import supertest from 'supertest';

import { INSTALL_ID_HEADER } from '@contract/protocol';

import { createErrorHandler } from '../../../server/src/http/errorHandler';

/** Returns a client for `routers` alone, behind the JSON parser and the error handler. */
export function createTestClient(...routers: RequestHandler[]): supertest.Agent {
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
  const app = express().use(
    express.json({ limit: '10mb' }),
    ...routers,
    createErrorHandler(logger),
  );
  return supertest.agent(app).set(INSTALL_ID_HEADER, randomUUID());
}
