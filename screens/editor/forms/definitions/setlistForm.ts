import { z } from 'zod';
import { parseSetlist } from '../../../../domain/editor/parseSetlist';
import { joinDetails } from '../../../../formatters/text';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import type { ApiSchemas } from '../../../../services/api/types';
import { NAME_INPUT_PROPS, URL_INPUT_PROPS } from '../fieldDescriptors';
import {
  allowBlank,
  baseFieldSchemas,
  createListSchema,
  createRequiredReferenceSchema,
  createTextSchema,
  createWebUrlSchema,
} from '../fieldSchemas';
import type { FormDefinition } from '../formDefinition';

const LIMITS = INPUT_LIMITS.SetlistInput.songs;
const EMPTY_SONG = { title: '', lyrics: '', mvUrl: '', isEncore: false };

const songSchema = z.object({
  title: createTextSchema(LIMITS.title),
  lyrics: allowBlank(createTextSchema(LIMITS.lyrics)),
  mvUrl: allowBlank(createWebUrlSchema(LIMITS.mvUrl)),
  isEncore: z.boolean(),
});

const schema = z
  .object({
    ...baseFieldSchemas,
    performance: createRequiredReferenceSchema('Choose a show'),
    artist: createRequiredReferenceSchema('Choose an artist'),
    songs: createListSchema(songSchema, LIMITS).min(LIMITS.minItems, 'Add at least one song'),
  })
  .transform(({ performance, artist, songs, ...fields }): ApiSchemas['SetlistInput'] => ({
    ...fields,
    performanceId: performance,
    artistId: artist,
    songs: songs.map((song, index) => ({ ...song, order: index + 1 })),
  }));

export type SetlistValues = z.input<typeof schema>;

export const setlistForm: FormDefinition<'setlist', SetlistValues> = {
  entityType: 'setlist',
  schema,
  items: [
    {
      kind: 'reference',
      name: 'performance',
      apiName: 'performanceId',
      label: 'Show',
      entityType: 'performance',
    },
    {
      kind: 'reference',
      name: 'artist',
      apiName: 'artistId',
      label: 'Artist',
      entityType: 'artist',
    },
    {
      kind: 'rows',
      name: 'songs',
      label: 'Songs',
      rowNoun: 'song',
      maxRowCount: LIMITS.maxItems,
      getRowFields: index => [
        {
          kind: 'text',
          name: `songs.${index}.title`,
          label: 'Song title',
          inputProps: NAME_INPUT_PROPS,
        },
        { kind: 'toggle', name: `songs.${index}.isEncore`, label: 'Encore' },
        {
          kind: 'text',
          name: `songs.${index}.mvUrl`,
          label: 'Music video link',
          inputProps: URL_INPUT_PROPS,
        },
        {
          kind: 'text',
          name: `songs.${index}.lyrics`,
          label: 'Lyrics',
          inputProps: { multiline: true },
        },
      ],
      summarizeRows: ({ songs }) =>
        songs.map(({ title, isEncore, lyrics, mvUrl }) => ({
          title,
          detail: joinDetails(isEncore && 'Encore', lyrics && 'Lyrics', mvUrl && 'Video'),
        })),
      createRow: ({ songs }) => ({ ...EMPTY_SONG, isEncore: songs.at(-1)?.isEncore ?? false }),
      paste: {
        placeholder: '1. First song\n2. Second song\nEncore:\n3. Last song',
        parseText: text => ({ rows: parseSetlist(text).map(song => ({ ...EMPTY_SONG, ...song })) }),
      },
    },
  ],
  createValues: () => ({ published: false, performance: null, artist: null, songs: [] }),
  loadValues: (setlist, getReference) => ({
    ...setlist,
    performance: getReference(setlist.performanceId),
    artist: getReference(setlist.artistId),
    songs: setlist.songs.map(({ title, lyrics, mvUrl, isEncore }) => ({
      title,
      lyrics: lyrics ?? '',
      mvUrl: mvUrl ?? '',
      isEncore,
    })),
  }),
};
