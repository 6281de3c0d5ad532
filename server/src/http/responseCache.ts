import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import { getCatalogVersion, type CatalogVersion } from '../catalog/catalogVersion.ts';
import type { Dependencies } from '../dependencies.ts';

const MAX_CACHE_BYTES = 32 * 2 ** 20;
const MAX_ENTRY_COUNT = 5000;
const TTL_MS = 60_000;

/** An entry is compressed once. The filtered strategy suits JSON that is full of random ids. */
const GZIP_OPTIONS = {
  level: zlib.constants.Z_BEST_COMPRESSION,
  strategy: zlib.constants.Z_FILTERED,
};

const gzip = promisify(zlib.gzip);

interface CacheEntry {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

type ResultLoader = () => Promise<unknown>;

export interface ResponseCache {
  sendResponse: (request: Request, response: Response, loadResult: ResultLoader) => Promise<void>;
}

async function createEntry(loadResult: ResultLoader): Promise<CacheEntry> {
  const body = Buffer.from(JSON.stringify(await loadResult()));
  // The copy releases zlib's 16 KB output chunk, which a short result would otherwise retain.
  const gzipBody = Buffer.from(await gzip(body, GZIP_OPTIONS));
  return { body, gzipBody, etag: `W/"${hash('sha1', body, 'base64url')}"` };
}

/** `send` answers 304 when the request has the entry's ETag. */
function sendEntry(request: Request, response: Response, entry: CacheEntry): void {
  response
    .set({ 'Cache-Control': 'no-cache', ETag: entry.etag })
    .vary('Accept-Encoding')
    .type('json');
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(entry.gzipBody);
  } else {
    response.send(entry.body);
  }
}

/**
 * Caches public responses by catalog version. Every request reads the version from the database,
 * so a write through any server process is visible to the next request.
 */
export function createResponseCache({ database, getNow }: Dependencies): ResponseCache {
  const entries = new LRUCache<string, CacheEntry, ResultLoader>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (entry, key) => key.length + entry.body.length + entry.gzipBody.length,
    ttl: TTL_MS,
    ttlResolution: 0,
    perf: { now: () => getNow().getTime() },
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleEntry, { context }) => createEntry(context),
  });
  let scheduledVersionRead: Promise<CatalogVersion> | undefined;

  /** Requests that arrive in the same event loop iteration share one query. */
  function readVersion(): Promise<CatalogVersion> {
    scheduledVersionRead ??= setImmediate().then(() => {
      scheduledVersionRead = undefined;
      return getCatalogVersion(database);
    });
    return scheduledVersionRead;
  }

  return {
    async sendResponse(request, response, loadResult) {
      const { epoch, version } = await readVersion();
      const key = `${epoch} ${version} ${request.originalUrl}`;
      sendEntry(request, response, await entries.forceFetch(key, { context: loadResult }));
    },
  };
}
