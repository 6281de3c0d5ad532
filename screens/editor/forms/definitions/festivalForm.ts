import { StackActions } from '@react-navigation/native';
import { z } from 'zod';
import { getLocalDate } from '../../../../domain/dates';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import type { ApiSchemas } from '../../../../services/api/types';
import { NAME_INPUT_PROPS } from '../fieldDescriptors';
import {
  baseFieldSchemas,
  createListSchema,
  createRequiredReferenceSchema,
  createTextSchema,
} from '../fieldSchemas';
import type { FormDefinition } from '../formDefinition';
import { FestivalTimetableSection } from './FestivalTimetableSection';

const LIMITS = INPUT_LIMITS.FestivalInput;

const schema = z
  .object({
    ...baseFieldSchemas,
    name: createTextSchema(LIMITS.name),
    posterUrl: z.string().nullable(),
    venue: createRequiredReferenceSchema('Choose a venue'),
    startDate: z.string(),
    endDate: z.string(),
    stages: createListSchema(
      z.object({ name: createTextSchema(INPUT_LIMITS.LineupSlotInput.stage) }),
      LIMITS.stages,
    ),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first day',
  })
  .transform(({ venue, stages, ...fields }): ApiSchemas['FestivalInput'] => ({
    ...fields,
    venueId: venue,
    stages: stages.map(stage => stage.name),
  }));

export type FestivalValues = z.input<typeof schema>;

export const festivalForm: FormDefinition<'festival', FestivalValues> = {
  entityType: 'festival',
  schema,
  items: [
    {
      kind: 'group',
      fields: [
        { kind: 'image', name: 'posterUrl', label: 'Poster' },
        { kind: 'text', name: 'name', label: 'Name', inputProps: NAME_INPUT_PROPS },
      ],
    },
    { kind: 'reference', name: 'venue', apiName: 'venueId', label: 'Venue', entityType: 'venue' },
    {
      kind: 'group',
      fields: [
        {
          kind: 'date',
          name: 'startDate',
          label: 'First day',
          deriveValues: (startDate, { endDate }) =>
            endDate < startDate ? { endDate: startDate } : {},
        },
        { kind: 'date', name: 'endDate', label: 'Last day' },
      ],
    },
    {
      kind: 'rows',
      name: 'stages',
      label: 'Stages',
      rowNoun: 'stage',
      maxRowCount: LIMITS.stages.maxItems,
      getRowFields: index => [
        {
          kind: 'text',
          name: `stages.${index}.name`,
          apiName: `stages.${index}`,
          label: 'Stage name',
          inputProps: NAME_INPUT_PROPS,
        },
      ],
      summarizeRows: ({ stages }) => stages.map(stage => ({ title: stage.name })),
      createRow: () => ({ name: '' }),
    },
  ],
  createValues: ({ now }) => ({
    published: false,
    name: '',
    posterUrl: null,
    venue: null,
    startDate: getLocalDate(now),
    endDate: getLocalDate(now),
    stages: [],
  }),
  loadValues: (festival, getReference) => ({
    ...festival,
    venue: getReference(festival.venueId),
    stages: festival.stages.map(name => ({ name })),
  }),
  getActionAfterCreate: festivalId => StackActions.replace('TimetableImport', { festivalId }),
  Footer: FestivalTimetableSection,
};
