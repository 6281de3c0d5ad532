import { getLocalDate } from '../../../../domain/dates';
import { parseTrackList } from '../../../../domain/editor/parseTrackList';
import { getServiceName, parseLinkList, parseWebUrl } from '../../../../domain/editor/webLinks';
import { createOptions } from '../../../../components/controls/choices';
import { formatTrackLength, RELEASE_TYPE_LABELS } from '../../../../formatters/albums';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import {
  NAME_INPUT_PROPS,
  NUMBER_INPUT_PROPS,
  URL_INPUT_PROPS,
  type RowsDescriptor,
} from '../fieldDescriptors';
import type { FormDefinition } from '../formDefinition';
import { albumSchema, type AlbumValues } from './albumSchema';

const tracksField: RowsDescriptor<AlbumValues> = {
  kind: 'rows',
  name: 'tracks',
  label: 'Tracks',
  rowNoun: 'track',
  maxRowCount: INPUT_LIMITS.AlbumInput.tracks.maxItems,
  getRowFields: index => [
    {
      kind: 'text',
      name: `tracks.${index}.title`,
      label: 'Track title',
      inputProps: NAME_INPUT_PROPS,
    },
    {
      kind: 'text',
      name: `tracks.${index}.duration`,
      apiName: `tracks.${index}.durationSeconds`,
      label: 'Length',
      inputProps: { ...NUMBER_INPUT_PROPS, placeholder: '3:42' },
    },
  ],
  summarizeRows: ({ tracks }) => tracks.map(({ title, duration }) => ({ title, detail: duration })),
  createRow: () => ({ title: '', duration: '' }),
  paste: {
    placeholder: '1. First song 3:42\n2. Second song 4:05',
    parseText: text => ({ rows: parseTrackList(text) }),
  },
};

const linksField: RowsDescriptor<AlbumValues> = {
  kind: 'rows',
  name: 'links',
  label: 'Links',
  rowNoun: 'link',
  maxRowCount: INPUT_LIMITS.AlbumInput.links.maxItems,
  getRowFields: index => [
    {
      kind: 'text',
      name: `links.${index}.url`,
      label: 'Streaming link',
      inputProps: URL_INPUT_PROPS,
    },
    {
      kind: 'text',
      name: `links.${index}.label`,
      label: 'Service',
      inputProps: { ...NAME_INPUT_PROPS, placeholder: 'Named from the address' },
    },
  ],
  summarizeRows: ({ links }) =>
    links.map(({ url, label }) => ({
      title: label || getServiceName(parseWebUrl(url) ?? ''),
      detail: url,
    })),
  createRow: () => ({ url: '', label: '' }),
  paste: {
    placeholder: 'artist.bandcamp.com/album/…\nhttps://open.spotify.com/album/…',
    parseText: parseLinkList,
  },
};

export const albumForm: FormDefinition<'album', AlbumValues> = {
  entityType: 'album',
  schema: albumSchema,
  items: [
    {
      kind: 'group',
      fields: [
        { kind: 'image', name: 'coverUrl', label: 'Cover' },
        {
          kind: 'text',
          name: 'title',
          label: 'Title',
          inputProps: NAME_INPUT_PROPS,
          duplicateType: 'album',
        },
      ],
    },
    {
      kind: 'reference',
      name: 'artist',
      apiName: 'artistId',
      label: 'Artist',
      entityType: 'artist',
    },
    {
      kind: 'group',
      fields: [
        { kind: 'date', name: 'releaseDate', label: 'Release date' },
        {
          kind: 'choice',
          name: 'releaseType',
          label: 'Type',
          options: createOptions(RELEASE_TYPE_LABELS),
        },
      ],
    },
    tracksField,
    linksField,
    {
      kind: 'referenceList',
      name: 'additionalArtists',
      apiName: 'additionalArtistIds',
      label: 'Other artists',
      hint: 'For a split or joint release.',
      entityTypes: ['artist'],
    },
    { kind: 'text', name: 'recordLabel', label: 'Record label', inputProps: NAME_INPUT_PROPS },
    { kind: 'text', name: 'description', label: 'Description', inputProps: { multiline: true } },
    {
      kind: 'text',
      name: 'externalId',
      label: 'External ID',
      hint: 'A barcode, or its ID in another catalog.',
      inputProps: { autoCapitalize: 'none', autoCorrect: false },
    },
  ],
  createValues: ({ now }) => ({
    published: false,
    title: '',
    coverUrl: null,
    artist: null,
    additionalArtists: [],
    releaseDate: getLocalDate(now),
    releaseType: 'album',
    tracks: [],
    links: [],
    recordLabel: '',
    description: '',
    externalId: '',
  }),
  loadValues: (album, getReference) => ({
    ...album,
    artist: getReference(album.artistId),
    additionalArtists: album.additionalArtistIds.map(getReference),
    tracks: album.tracks.map(({ title, durationSeconds }) => ({
      title,
      duration: durationSeconds === null ? '' : formatTrackLength(durationSeconds),
    })),
    externalId: album.externalId ?? '',
  }),
};
