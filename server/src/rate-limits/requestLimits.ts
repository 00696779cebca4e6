import { hash } from 'node:crypto';

import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Logger } from 'pino';

import { createBatchedLimiter } from './batchedLimiter';
import { createSharedLimiter, type Limiter } from './sharedLimiter';
import type { ServerConfig } from '../config';
import type { Database } from '../database/database';
import { readInstallId } from '../http/installId';

type Dependencies = { database: Database; config: ServerConfig; logger: Logger };

/** Returns an IPv4 address, or the /64 prefix of an IPv6 one, since one subscriber holds all of it. */
function getNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** The install is checked first, so that one blocked phone does not use up a shared address. */
function combineLimiters(limitInstall: Limiter, limitAddress: Limiter): RequestHandler {
  return async (request, _response, next) => {
    await limitInstall(readInstallId(request));
    await limitAddress(hash('sha256', getNetwork(request)));
    next();
  };
}

/** Requires an install ID, and limits all requests by it and by the client's address. */
export function createRequestLimit({ database, config, logger }: Dependencies): RequestHandler {
  const installLimit = {
    name: 'requests per X-Install-Id',
    maxCount: config.INSTALL_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  };
  const addressLimit = {
    name: 'requests per address',
    maxCount: config.ADDRESS_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  };
  return combineLimiters(
    createBatchedLimiter(database, installLimit, logger),
    createBatchedLimiter(database, addressLimit, logger),
  );
}

/** A lower, exact limit for the endpoints that call the language model or store its text. */
export function createModelRequestLimit({ database, config }: Dependencies): RequestHandler {
  const installLimit = {
    name: 'model requests per X-Install-Id',
    maxCount: config.INSTALL_MODEL_REQUESTS_PER_HOUR,
    windowSeconds: 3600,
  };
  const addressLimit = {
    name: 'model requests per address',
    maxCount: config.ADDRESS_MODEL_REQUESTS_PER_HOUR,
    windowSeconds: 3600,
  };
  return combineLimiters(
    createSharedLimiter(database, installLimit),
    createSharedLimiter(database, addressLimit),
  );
}
