import { createReadStream } from 'node:fs';
import { toFormData } from 'axios';
import { cloneDeepWith } from 'es-toolkit';
import type { ResponseOf } from '../../services/api/types';
import { ARTWORK_PATHS_BY_URL } from '../sampleCatalog/artworkFiles';
import { buildSampleCatalog } from '../sampleCatalog/buildSampleCatalog';
import type { Catalog } from '../sampleCatalog/types';
import { sendRequest } from './sendRequest';

/** Uploads every image, and returns the server's URLs by sample URL. */
async function uploadArtwork(apiUrl: string, token: string): Promise<Map<string, string>> {
  const uploads = [...ARTWORK_PATHS_BY_URL].map(async ([sampleUrl, filePath]) => {
    const body = toFormData({ image: createReadStream(filePath) });
    const { url } = await sendRequest<ResponseOf<'/editor/images', 'post'>>(apiUrl, {
      method: 'POST',
      path: '/editor/images',
      body,
      token,
    });
    return [sampleUrl, url] as const;
  });
  return new Map(await Promise.all(uploads));
}

/** Creates the sample catalog through the editor API, and returns it with the server's ids. */
export async function loadSampleCatalog(
  apiUrl: string,
  editorToken: string,
  now: Date,
): Promise<Catalog> {
  const catalog = buildSampleCatalog(now);
  // The server's image URLs and ids, by their sample values.
  const serverValues = await uploadArtwork(apiUrl, editorToken);

  async function createEntities<Entity extends { id: string }>(
    path: string,
    entities: Entity[],
  ): Promise<Entity[]> {
    const createdEntities: Entity[] = [];
    for (const entity of entities) {
      const body = cloneDeepWith(entity, (value: unknown) =>
        typeof value === 'string' ? serverValues.get(value) : undefined,
      );
      const createdEntity = await sendRequest<Entity>(apiUrl, {
        method: 'POST',
        path,
        body,
        token: editorToken,
      });
      serverValues.set(entity.id, createdEntity.id);
      createdEntities.push(createdEntity);
    }
    return createdEntities;
  }

  // Each resource refers only to those before it.
  return {
    artists: await createEntities('/editor/artists', catalog.artists),
    venues: await createEntities('/editor/venues', catalog.venues),
    albums: await createEntities('/editor/albums', catalog.albums),
    festivals: await createEntities('/editor/festivals', catalog.festivals),
    performances: await createEntities('/editor/performances', catalog.performances),
    setlists: await createEntities('/editor/setlists', catalog.setlists),
    news: await createEntities('/editor/news', catalog.news),
  };
}
