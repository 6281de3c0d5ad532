import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { InMemoryApi } from './createInMemoryApi';
import { ARTWORK_PATHS_BY_URL } from '../sampleCatalog/artworkFiles';
import type { ApiResponse } from './types';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function setCorsHeaders({ headers }: IncomingMessage, response: ServerResponse): void {
  response.setHeader('Vary', 'Origin');
  if (headers.origin && LOOPBACK_ORIGIN.test(headers.origin)) {
    response.setHeader('Access-Control-Allow-Origin', headers.origin);
    response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT, PATCH, DELETE');
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
  }
}

async function readJsonBody(request: IncomingMessage): Promise<unknown> {
  const bodyText = await text(request);
  const isJson = request.headers['content-type']?.startsWith('application/json');
  return isJson && bodyText ? JSON.parse(bodyText) : undefined;
}

function sendJson(response: ServerResponse, { status, body }: ApiResponse): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

async function serveRequest(
  api: InMemoryApi,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { method = 'GET', url = '/', headers } = request;
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  const artworkPath = ARTWORK_PATHS_BY_URL.get(pathname);
  if (method === 'OPTIONS') {
    response.writeHead(204).end();
  } else if (artworkPath) {
    const image = await readFile(artworkPath);
    response
      .writeHead(200, { 'Content-Type': 'image/webp', 'Cache-Control': 'max-age=3600' })
      .end(image);
  } else {
    const body = await readJsonBody(request);
    const token = headers.authorization?.replace(/^Bearer /, '');
    sendJson(
      response,
      api.handleRequest({ method, path: pathname, query: searchParams, body, token }),
    );
  }
}

/** Returns a server for `api` and the sample artwork. It is not listening yet. */
export function createHttpServer(api: InMemoryApi): Server {
  return createServer((request, response) => {
    setCorsHeaders(request, response);
    serveRequest(api, request, response).catch((error: unknown) => {
      // Bodies are not validated, so a malformed one surfaces as an exception in its handler.
      const message = `The in-memory server cannot process this request (${String(error)}).`;
      sendJson(response, { status: 400, body: { code: 'malformed_request', message } });
    });
  });
}
