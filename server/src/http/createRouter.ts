import { promisify } from 'node:util';
import express, { type RequestHandler, type Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { authorizeRequest } from '../sessions/authorizeRequest.ts';
import type { Route } from './defineRoute.ts';
import { createResponseCache, type ResponseCache } from './responseCache.ts';

const JSON_BODY_LIMITS = { guest: '100kb', member: '100kb', editor: '5mb' };

function createHandler(
  route: Route,
  dependencies: Dependencies,
  cache: ResponseCache,
): RequestHandler {
  const parseBody = promisify(
    route.bodyParser?.middleware ?? express.json({ limit: JSON_BODY_LIMITS[route.permission] }),
  );

  return async (request, response) => {
    const session = await authorizeRequest(request, route.permission, dependencies);
    if (route.body) {
      await parseBody(request, response);
    }
    const input = { request, response, session };
    if (route.isCached) {
      await cache.sendResponse(request, response, () => route.handle(input, dependencies));
      return;
    }

    response.setHeader('Cache-Control', 'no-store');
    const result = await route.handle(input, dependencies);
    if (!route.response) {
      response.status(204).end();
    } else if (route.responseMediaType) {
      response.type(route.responseMediaType).send(result);
    } else {
      response.status(route.successStatus ?? 200).json(result);
    }
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = express.Router();
  const cache = createResponseCache(dependencies);
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createHandler(route, dependencies, cache));
  }
  return router;
}
