import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
} from 'zod-openapi';

import { errorResponseSchema } from '@contract/common';
import { type Endpoint, ENDPOINTS } from '@contract/endpoints';
import { INSTALL_ID_HEADER } from '@contract/protocol';

import { version } from '../../../package.json';

function describeJson(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

const ERROR_RESPONSE = {
  description: 'An error; message names the parameter at fault',
  content: describeJson(errorResponseSchema),
};

function describeOperation({
  summary,
  pathParameters,
  query,
  body,
  response,
}: Endpoint): ZodOpenApiOperationObject {
  const successResponse = response
    ? { 200: { description: 'Success', content: describeJson(response) } }
    : { 204: { description: 'Stored' } };
  return {
    summary,
    requestParams: {
      header: z.object({ [INSTALL_ID_HEADER]: z.guid() }),
      ...(pathParameters && { path: pathParameters }),
      ...(query && { query }),
    },
    requestBody: body && { required: true, content: describeJson(body) },
    responses: {
      ...successResponse,
      default: ERROR_RESPONSE,
    } as ZodOpenApiOperationObject['responses'],
  };
}

export function createOpenApiDocument(): object {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Rawi API', version },
    paths: {
      ...Object.fromEntries(
        ENDPOINTS.map((endpoint) => [
          endpoint.path,
          { [endpoint.method]: describeOperation(endpoint) },
        ]),
      ),
      '/health': {
        get: {
          summary: 'Check that the server reaches its database',
          responses: { 200: { description: 'Healthy' }, default: ERROR_RESPONSE },
        },
      },
    },
  });
}
