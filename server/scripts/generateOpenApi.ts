import { writeFile } from 'node:fs/promises';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { z } from 'zod';
import packageManifest from '../package.json' with { type: 'json' };
import type { Route } from '../src/http/defineRoute.ts';
import { errorResponseSchema } from '../src/http/errors.ts';
import { routes } from '../src/routes.ts';

const JSON_MEDIA_TYPE = 'application/json';

function describeSuccess(route: Route): ZodOpenApiResponsesObject {
  if (!route.response) {
    return { 204: { description: 'Success' } };
  }
  const content = { [route.responseMediaType ?? JSON_MEDIA_TYPE]: { schema: route.response } };
  return { [route.successStatus ?? 200]: { description: 'Success', content } };
}

function describeRoute(route: Route): ZodOpenApiOperationObject {
  return {
    summary: route.summary,
    'x-permission': route.permission,
    security: route.permission === 'guest' ? [] : [{ sessionToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
    },
    requestBody: route.body && {
      required: true,
      content: { [route.bodyParser?.mediaType ?? JSON_MEDIA_TYPE]: { schema: route.body } },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { [JSON_MEDIA_TYPE]: { schema: errorResponseSchema } },
      },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const route of routes) {
  paths[route.path] = { ...paths[route.path], [route.method]: describeRoute(route) };
}

const document = createDocument({
  openapi: '3.1.0',
  info: { title: 'Sidestage API', version: packageManifest.version },
  components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
  paths,
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
