import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { Session } from '../sessions/authorizeRequest.ts';
import { parseInput } from './parseInput.ts';

export type Permission = 'guest' | 'member' | 'editor';

interface RouteDescription<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/artists/{id}`. */
  path: string;
  summary: string;
  permission: Permission;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Without it, the route answers 204. */
  response?: z.ZodType<Result>;
  successStatus?: 200 | 201;
  /** Caches the response by URL and catalog version. Only for public catalog reads. */
  isCached?: boolean;
  /** Replaces the default JSON parser. It runs after authorization. */
  bodyParser?: { mediaType: string; middleware: RequestHandler };
  /** Sends the result as a body of this media type instead of JSON. */
  responseMediaType?: string;
}

interface RouteInput<RoutePermission, Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  session: RoutePermission extends 'guest' ? null : Session;
  request: Request;
  response: Response;
}

type UnparsedInput = Pick<
  RouteInput<Permission, never, never, never>,
  'session' | 'request' | 'response'
>;

export interface Route extends RouteDescription {
  handle: (input: UnparsedInput, dependencies: Dependencies) => Promise<unknown>;
}

/** Declares a route. Its schemas validate the request, type `handle` and generate openapi.json. */
export function defineRoute<RoutePermission extends Permission, Params, Query, Body, Result = void>(
  definition: RouteDescription<Params, Query, Body, Result> & {
    permission: RoutePermission;
    handle: (
      input: RouteInput<RoutePermission, Params, Query, Body>,
      dependencies: Dependencies,
    ) => Promise<NoInfer<Result>>;
  },
): Route {
  const { params, query, body } = definition;
  return {
    ...definition,
    handle: (input, dependencies) => {
      const parsedInput = {
        ...input,
        params: params && parseInput(params, input.request.params),
        query: query && parseInput(query, input.request.query),
        body: body && parseInput(body, input.request.body ?? {}),
      };
      return definition.handle(
        parsedInput as RouteInput<RoutePermission, Params, Query, Body>,
        dependencies,
      );
    },
  };
}
