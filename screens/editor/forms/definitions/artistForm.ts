import { z } from 'zod';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import { NAME_INPUT_PROPS, type TextDescriptor } from '../fieldDescriptors';
import { baseFieldSchemas, createListSchema, createTextSchema } from '../fieldSchemas';
import type { FormDefinition } from '../formDefinition';

const LIMITS = INPUT_LIMITS.ArtistInput;

const schema = z.object({
  ...baseFieldSchemas,
  name: createTextSchema(LIMITS.name),
  genre: createTextSchema(LIMITS.genre),
  photoUrl: z.string().nullable(),
  bio: createTextSchema(LIMITS.bio),
  members: createListSchema(
    z.object({
      name: createTextSchema(LIMITS.members.name),
      role: createTextSchema(LIMITS.members.role),
    }),
    LIMITS.members,
  ),
});

export type ArtistValues = z.input<typeof schema>;

const nameField: TextDescriptor<ArtistValues> = {
  kind: 'text',
  name: 'name',
  label: 'Name',
  inputProps: NAME_INPUT_PROPS,
  duplicateType: 'artist',
};
const genreField: TextDescriptor<ArtistValues> = { kind: 'text', name: 'genre', label: 'Genre' };

/** What a picker asks for to create an artist in place. */
export const INLINE_ARTIST_FIELDS = [nameField, genreField];

export const artistForm: FormDefinition<'artist', ArtistValues> = {
  entityType: 'artist',
  schema,
  items: [
    { kind: 'group', fields: [{ kind: 'image', name: 'photoUrl', label: 'Photo' }, nameField] },
    genreField,
    { kind: 'text', name: 'bio', label: 'Bio', inputProps: { multiline: true } },
    {
      kind: 'rows',
      name: 'members',
      label: 'Members',
      rowNoun: 'member',
      maxRowCount: LIMITS.members.maxItems,
      getRowFields: index => [
        {
          kind: 'text',
          name: `members.${index}.name`,
          label: 'Member’s name',
          inputProps: NAME_INPUT_PROPS,
        },
        { kind: 'text', name: `members.${index}.role`, label: 'Role' },
      ],
      summarizeRows: ({ members }) =>
        members.map(({ name, role }) => ({ title: name, detail: role })),
      createRow: () => ({ name: '', role: '' }),
    },
  ],
  createValues: () => ({
    published: false,
    name: '',
    genre: '',
    photoUrl: null,
    bio: '',
    members: [],
  }),
  loadValues: artist => artist,
};
