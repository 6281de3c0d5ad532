import { z } from 'zod';
import { parseDuration } from '../../../../domain/editor/parseNumbers';
import { getServiceName } from '../../../../domain/editor/webLinks';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import type { Album, ApiSchemas } from '../../../../services/api/types';
import {
  allowBlank,
  baseFieldSchemas,
  createListSchema,
  createNumberSchema,
  createRequiredReferenceSchema,
  createTextSchema,
  createWebUrlSchema,
  referenceSchema,
} from '../fieldSchemas';

const LIMITS = INPUT_LIMITS.AlbumInput;

const trackSchema = z.object({
  title: createTextSchema(LIMITS.tracks.title),
  duration: allowBlank(
    createNumberSchema(parseDuration, LIMITS.tracks.durationSeconds, 'Enter a length, like 3:42'),
  ),
});

const linkSchema = z.object({
  url: createWebUrlSchema(LIMITS.links.url),
  label: allowBlank(createTextSchema(LIMITS.links.label)),
});

export const albumSchema = z
  .object({
    ...baseFieldSchemas,
    title: createTextSchema(LIMITS.title),
    coverUrl: z.string().nullable(),
    artist: createRequiredReferenceSchema('Choose an artist'),
    additionalArtists: createListSchema(referenceSchema, LIMITS.additionalArtistIds),
    releaseDate: z.string(),
    releaseType: z.custom<Album['releaseType']>(),
    tracks: createListSchema(trackSchema, LIMITS.tracks),
    links: createListSchema(linkSchema, LIMITS.links),
    recordLabel: createTextSchema(LIMITS.recordLabel),
    description: createTextSchema(LIMITS.description),
    externalId: allowBlank(createTextSchema(LIMITS.externalId)),
  })
  .transform(
    ({ artist, additionalArtists, tracks, links, ...fields }): ApiSchemas['AlbumInput'] => ({
      ...fields,
      artistId: artist,
      additionalArtistIds: additionalArtists,
      tracks: tracks.map(({ title, duration }, index) => ({
        no: index + 1,
        title,
        durationSeconds: duration,
      })),
      links: links.map(({ url, label }) => ({ url, label: label ?? getServiceName(url) })),
    }),
  );

export type AlbumValues = z.input<typeof albumSchema>;
