import { TEST_NOW } from '../../../../test/builders';
import { describeChanges } from '../describeChanges';
import {
  isNotifyingChange,
  mergeLineups,
  moveSlot,
  swapWithPreviousSlot,
} from './performanceEdits';
import { performanceForm } from './performanceForm';

function buildSlotValues(title, startHour) {
  return {
    slotId: `slot of ${title}`,
    artist: { entityType: 'artist', id: title, title, published: true },
    stage: '',
    startAt: `2027-05-14T${startHour}:00:00.000Z`,
    endAt: `2027-05-14T${startHour}:45:00.000Z`,
  };
}

const show = {
  ...performanceForm.createValues({ now: TEST_NOW, defaultTimeZone: 'UTC' }),
  published: true,
  lineup: [buildSlotValues('Ada Fern', 20), buildSlotValues('Paper Harbor', 21)],
};

test('keeps each slot id with its artist when two acts change order', () => {
  expect(swapWithPreviousSlot(show, 1).lineup).toEqual([
    buildSlotValues('Paper Harbor', 20),
    buildSlotValues('Ada Fern', 21),
  ]);
});

test('reviews a moved slot with its old and new times', () => {
  const editedShow = { ...show, ...moveSlot('2027-05-14T21:30:00.000Z', show, 1) };

  expect(describeChanges(performanceForm.items, show, editedShow)).toEqual([
    {
      label: 'Lineup',
      oldLines: ['Paper Harbor · Fri 14 May · 21:00–21:45'],
      newLines: ['Paper Harbor · Fri 14 May · 21:30–22:15'],
    },
  ]);
});

test.each([{ status: 'cancelled' }, { startAt: TEST_NOW }, { lineup: [] }])(
  'notifies members of %j',
  edits => {
    expect(isNotifyingChange(show, { ...show, ...edits }, TEST_NOW)).toBe(true);
  },
);

test('notifies nobody of a corrected title', () => {
  expect(isNotifyingChange(show, { ...show, title: 'Corrected' }, TEST_NOW)).toBe(false);
});

test('notifies nobody of a change to a draft', () => {
  const draft = { ...show, published: false };

  expect(isNotifyingChange(draft, { ...draft, lineup: [] }, TEST_NOW)).toBe(false);
});

test('notifies nobody of a change to a show that has ended', () => {
  expect(isNotifyingChange(show, { ...show, lineup: [] }, show.endAt)).toBe(false);
});

test('merges changes to different slots', () => {
  const editedShow = { ...show, lineup: [buildSlotValues('Ada Fern', 19), show.lineup[1]] };
  const latestShow = { ...show, lineup: [show.lineup[0], buildSlotValues('Paper Harbor', 22)] };

  expect(mergeLineups(show, editedShow, latestShow).lineup).toEqual([
    editedShow.lineup[0],
    latestShow.lineup[1],
  ]);
});

test('merges the slots that each version added', () => {
  const unsavedSlots = [18, 19].map(hour => ({
    ...buildSlotValues('Tin Lantern', hour),
    slotId: undefined,
  }));
  const editedShow = { ...show, lineup: [...show.lineup, ...unsavedSlots] };
  const latestShow = { ...show, lineup: [...show.lineup, buildSlotValues('Cold Porch', 22)] };

  expect(mergeLineups(show, editedShow, latestShow).lineup).toEqual([
    ...latestShow.lineup,
    ...unsavedSlots,
  ]);
});

test('omits a slot that either version removed', () => {
  const editedShow = { ...show, lineup: [show.lineup[0]] };
  const latestShow = { ...show, lineup: [show.lineup[1]] };

  expect(mergeLineups(show, editedShow, latestShow).lineup).toEqual([]);
});
