import { createOptions } from '../../../../components/controls/choices';
import { getLocalDate } from '../../../../domain/dates';
import { getDefaultShowTimes, getDefaultSlotTimes } from '../../../../domain/editor/showTimes';
import { getInstant, getWallClock } from '../../../../domain/editor/wallClock';
import { getFestivalDate } from '../../../../domain/festivalDays';
import { PERFORMANCE_TYPE_LABELS } from '../../../../formatters/performances';
import { INPUT_LIMITS } from '../../../../services/api/inputLimits.generated';
import type { Performance } from '../../../../services/api/types';
import { NAME_INPUT_PROPS, URL_INPUT_PROPS, type RowsDescriptor } from '../fieldDescriptors';
import type { FormDefinition } from '../formDefinition';
import { CancelShowButton } from './CancelShowButton';
import * as edits from './performanceEdits';
import { performanceSchema, type PerformanceValues } from './performanceSchema';
import { MoveSetsOffer, TimesNote } from './performanceNotes';

const DEFAULT_START_TIME = '20:00';
/** An earlier set belongs to the night before. */
const DAY_START_TIME = '06:00';

const STATUS_OPTIONS = createOptions<Performance['status']>({
  scheduled: 'Scheduled',
  changed: 'Changed',
  cancelled: 'Cancelled',
});

function getTimeZone(values: PerformanceValues): string {
  return values.timeZone;
}

function getSlotStart({ lineup, startAt }: PerformanceValues, slotIndex: number): string {
  return lineup[slotIndex]?.startAt ?? startAt;
}

const lineupField: RowsDescriptor<PerformanceValues> = {
  kind: 'rows',
  name: 'lineup',
  label: 'Lineup',
  rowNoun: 'set',
  maxRowCount: INPUT_LIMITS.PerformanceInput.lineup.maxItems,
  getRowFields: index => [
    {
      kind: 'reference',
      name: `lineup.${index}.artist`,
      apiName: `lineup.${index}.artistId`,
      label: 'Artist',
      entityType: 'artist',
    },
    {
      kind: 'dateTime',
      getTimeZone,
      name: `lineup.${index}.startAt`,
      label: 'Set starts',
      getDayStart: values => ({
        date: getFestivalDate(getSlotStart(values, index), values.timeZone),
        time: DAY_START_TIME,
      }),
      initialMode: 'time',
      deriveValues: (startAt, values) => (startAt ? edits.moveSlot(startAt, values, index) : {}),
    },
    {
      kind: 'dateTime',
      getTimeZone,
      name: `lineup.${index}.endAt`,
      label: 'Set ends',
      getDayStart: values => getWallClock(getSlotStart(values, index), values.timeZone),
      initialMode: 'time',
    },
    { kind: 'text', name: `lineup.${index}.stage`, label: 'Stage', inputProps: NAME_INPUT_PROPS },
  ],
  summarizeRows: ({ lineup, timeZone }) =>
    lineup.map(({ artist, stage, startAt, endAt }) => ({
      title: artist?.title ?? '',
      detail: stage,
      schedule: { startAt, endAt, timeZone },
      warning: artist?.published === false ? 'Hidden while the artist is a draft' : undefined,
    })),
  createRow: values => ({
    artist: null,
    stage: values.lineup.at(-1)?.stage ?? '',
    ...getDefaultSlotTimes(values, values.lineup.at(-1)),
  }),
  moveRowUp: edits.swapWithPreviousSlot,
};

export const performanceForm: FormDefinition<'performance', PerformanceValues> = {
  entityType: 'performance',
  schema: performanceSchema,
  items: [
    {
      kind: 'group',
      fields: [
        { kind: 'image', name: 'posterUrl', label: 'Poster' },
        { kind: 'text', name: 'title', label: 'Title', inputProps: NAME_INPUT_PROPS },
      ],
    },
    {
      kind: 'reference',
      name: 'venue',
      apiName: 'venueId',
      label: 'Venue',
      entityType: 'venue',
      deriveValues: edits.convertToVenueTimeZone,
    },
    {
      kind: 'dateTime',
      getTimeZone,
      name: 'startAt',
      label: 'Starts',
      deriveValues: (startAt, values) => (startAt ? edits.moveShow(startAt, values) : {}),
    },
    { kind: 'component', Component: MoveSetsOffer },
    {
      kind: 'dateTime',
      getTimeZone,
      name: 'endAt',
      label: 'Ends',
      getDayStart: ({ startAt, timeZone }) => getWallClock(startAt, timeZone),
      initialMode: 'time',
    },
    { kind: 'component', Component: TimesNote },
    lineupField,
    { kind: 'text', name: 'priceText', label: 'Price' },
    { kind: 'text', name: 'ticketUrl', label: 'Ticket link', inputProps: URL_INPUT_PROPS },
    {
      kind: 'dateTime',
      getTimeZone,
      name: 'ticketOpenAt',
      label: 'Tickets on sale',
      isOptional: true,
    },
    {
      kind: 'reference',
      name: 'festival',
      apiName: 'festivalId',
      label: 'Festival',
      hint: 'Only if this show is one day of a festival.',
      entityType: 'festival',
      isOptional: true,
      deriveValues: (festival, { type }) => ({
        type: festival ? 'festival' : type,
        festivalDate: null,
      }),
    },
    {
      kind: 'group',
      fields: [
        {
          kind: 'choice',
          name: 'type',
          label: 'Type',
          options: createOptions(PERFORMANCE_TYPE_LABELS),
        },
        { kind: 'choice', name: 'status', label: 'Status', options: STATUS_OPTIONS },
      ],
    },
  ],
  createValues({ now, defaultTimeZone }) {
    const startAt = getInstant(
      { date: getLocalDate(now), time: DEFAULT_START_TIME },
      defaultTimeZone,
    );
    return {
      ...getDefaultShowTimes(startAt),
      published: false,
      title: '',
      posterUrl: null,
      venue: null,
      lineup: [],
      type: 'gig',
      status: 'scheduled',
      priceText: '',
      ticketUrl: '',
      ticketOpenAt: null,
      festival: null,
      festivalDate: null,
      timeZone: defaultTimeZone,
      lineupBaseAt: startAt,
    };
  },
  loadValues(performance, getReference) {
    const venue = getReference(performance.venueId);
    return {
      ...performance,
      venue,
      festival: performance.festivalId === null ? null : getReference(performance.festivalId),
      ticketUrl: performance.ticketUrl ?? '',
      lineup: performance.lineup.map(({ id, artistId, stage, startAt, endAt }) => ({
        slotId: id,
        artist: getReference(artistId),
        stage: stage ?? '',
        startAt,
        endAt,
      })),
      timeZone: venue.timeZone ?? 'UTC',
      lineupBaseAt: performance.startAt,
    };
  },
  duplicateValues: edits.duplicateShow,
  mergeRows: edits.mergeLineups,
  isNotifyingChange: edits.isNotifyingChange,
  Footer: CancelShowButton,
};
