import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { artists } from '../artists/tables.ts';
import { catalogColumns } from '../database/columns.ts';
import { RELEASE_TYPES, type Album } from './schemas.ts';

export const releaseType = pgEnum('release_type', RELEASE_TYPES);

export const albums = pgTable(
  'albums',
  {
    ...catalogColumns,
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    title: text().notNull(),
    releaseDate: date().notNull(),
    releaseType: releaseType().notNull(),
    recordLabel: text().notNull(),
    description: text().notNull(),
    coverUrl: text(),
    tracks: jsonb().$type<Album['tracks']>().notNull(),
    links: jsonb().$type<Album['links']>().notNull(),
    externalId: text(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(title) || normalize_track_titles(tracks)`),
  },
  table => [
    index('albums_updated_at').on(table.updatedAt, table.id),
    index('albums_artist_id').on(table.artistId),
    index('albums_release_date').on(table.releaseDate, table.id),
    index('albums_search_text').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export const additionalAlbumArtists = pgTable(
  'additional_album_artists',
  {
    albumId: uuid()
      .notNull()
      .references(() => albums.id, { onDelete: 'cascade' }),
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    order: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.albumId, table.artistId] }),
    index('additional_album_artists_artist_id').on(table.artistId),
  ],
);
