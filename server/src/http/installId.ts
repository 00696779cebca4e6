import type { Request } from 'express';
import { z } from 'zod';

import { INSTALL_ID_HEADER } from '@contract/protocol';

import { createInvalidInputError } from './httpError';

/** Returns the request's install ID, or throws a 400. */
export function readInstallId(request: Request): string {
  const installId = request.get(INSTALL_ID_HEADER) ?? '';
  if (!z.regexes.guid.test(installId)) {
    throw createInvalidInputError(`${INSTALL_ID_HEADER}: the header must be a UUID`);
  }
  return installId.toLowerCase();
}
