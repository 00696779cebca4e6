import express, { Router } from 'express';

import { getPhotoDirectory, PHOTO_URL_PATH } from './photoFiles';
import type { ServerConfig } from '../config';
import { HttpError } from '../http/httpError';

type PhotoRouterDependencies = { config: Pick<ServerConfig, 'DATA_DIRECTORY'> };

/** Serves photo files. A name holds the hash of its content, so clients may cache it for good. */
export function createPhotoRouter({ config }: PhotoRouterDependencies): Router {
  const serveFile = express.static(getPhotoDirectory(config.DATA_DIRECTORY), {
    immutable: true,
    maxAge: '1y',
    index: false,
    redirect: false,
    setHeaders: (response) => response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'),
  });
  return Router().use(PHOTO_URL_PATH, serveFile, () => {
    throw new HttpError(404, 'not_found', 'file: no photo has this name');
  });
}
