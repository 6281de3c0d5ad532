import { z } from 'zod';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import type { ApiSchemas } from '../../../../services/api/types';
import {
  baseFieldSchemas,
  createListSchema,
  createTextSchema,
  referenceSchema,
} from '../fieldSchemas';
import type { FormDefinition } from '../formDefinition';

const LIMITS = INPUT_LIMITS.NewsItemInput;

const schema = z
  .object({
    ...baseFieldSchemas,
    title: createTextSchema(LIMITS.title),
    summary: createTextSchema(LIMITS.summary),
    body: createTextSchema(LIMITS.body),
    publishedAt: z.string(),
    related: createListSchema(referenceSchema, LIMITS.relatedIds),
  })
  .transform(({ related, ...fields }): ApiSchemas['NewsItemInput'] => ({
    ...fields,
    relatedIds: related,
  }));

export type NewsValues = z.input<typeof schema>;

export const newsForm: FormDefinition<'news', NewsValues> = {
  entityType: 'news',
  schema,
  items: [
    { kind: 'text', name: 'title', label: 'Headline' },
    { kind: 'text', name: 'summary', label: 'Summary', inputProps: { multiline: true } },
    { kind: 'text', name: 'body', label: 'Story', inputProps: { multiline: true } },
    {
      kind: 'dateTime',
      name: 'publishedAt',
      label: 'Date shown',
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    {
      kind: 'referenceList',
      name: 'related',
      apiName: 'relatedIds',
      label: 'Links to',
      entityTypes: ['artist', 'album', 'performance', 'festival', 'venue'],
    },
  ],
  createValues: ({ now }) => ({
    published: false,
    title: '',
    summary: '',
    body: '',
    publishedAt: now,
    related: [],
  }),
  loadValues: (newsItem, getReference) => ({
    ...newsItem,
    related: newsItem.relatedIds.map(getReference),
  }),
};
