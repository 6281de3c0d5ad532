import fc from 'fast-check';
import { range, sortBy } from 'es-toolkit';
import { buildNamedSlot, getFestivalInstant } from '../test/festivalBuilders';
import {
  buildTimetable,
  findCurrentSlots,
  findOverlappingSlots,
  getOverlapMinutes,
  getStageMove,
} from './timetable';

test('finds overlaps between all picks, not only consecutive ones', () => {
  const entries = buildTimetable([
    buildNamedSlot('A', '18:00-21:00'),
    buildNamedSlot('B', '18:30-19:00'),
    buildNamedSlot('C', '20:00-20:30'),
    buildNamedSlot('D', '21:00-22:00'),
  ]);

  const overlappingIds = entries.map(entry => entry.overlappingSlots.map(slot => slot.id));
  expect(overlappingIds).toEqual([['B', 'C'], ['A'], ['A'], []]);
});

test.each([
  ['19:30', -10, true],
  ['19:40', 0, true],
  ['19:49', 9, true],
  ['19:50', 10, false],
])(
  'a slot at %s after one that ends at 19:40 has gapMinutes %d',
  (time, gapMinutes, isShortGap) => {
    const nextSlot = buildNamedSlot('B', `${time}-21:00`, 'Stage B');

    expect(getStageMove(buildNamedSlot('A', '19:00-19:40'), nextSlot)).toEqual({
      stage: 'Stage B',
      gapMinutes,
      isShortGap,
    });
  },
);

test('returns no move between slots on the same stage', () => {
  expect(
    getStageMove(buildNamedSlot('A', '19:00-19:40'), buildNamedSlot('B', '19:45-20:30')),
  ).toBeNull();
});

describe('findCurrentSlots', () => {
  const slots = [
    buildNamedSlot('A', '19:00-19:40'),
    buildNamedSlot('B', '19:30-20:10'),
    buildNamedSlot('C', '24:15-25:15'),
  ];

  test.each([
    ['18:45', undefined, 'A'],
    ['19:00', 'A', 'B'],
    ['19:35', 'B', 'C'],
    ['24:40', 'C', undefined],
    ['25:15', undefined, undefined],
  ])('at %s the running slot is %s and the next is %s', (time, runningId, nextId) => {
    const { runningSlot, nextSlot } = findCurrentSlots(slots, getFestivalInstant(time));

    expect([runningSlot?.id, nextSlot?.id]).toEqual([runningId, nextId]);
  });
});

describe('for any picks', () => {
  const slotsArbitrary = fc
    .array(fc.tuple(fc.nat(240), fc.integer({ min: 1, max: 90 })), { minLength: 2, maxLength: 12 })
    .map(rows =>
      rows.map(([start, duration], index) => ({
        ...buildNamedSlot(`slot-${index}`, `22:${start}-22:${start + duration}`, `Stage ${index}`),
        minutes: range(start, start + duration),
      })),
    );

  function assertProperty(predicate) {
    fc.assert(fc.property(slotsArbitrary, predicate), { seed: 20270521, numRuns: 300 });
  }

  function countSharedMinutes(first, second) {
    return first.minutes.filter(minute => second.minutes.includes(minute)).length;
  }

  test('slots overlap exactly when they share a minute', () => {
    assertProperty(([slot, ...otherSlots]) => {
      expect(findOverlappingSlots(slot, [slot, ...otherSlots])).toEqual(
        otherSlots.filter(otherSlot => countSharedMinutes(slot, otherSlot) > 0),
      );
    });
  });

  test('the overlap equals the count of shared minutes', () => {
    assertProperty(([first, second]) => {
      expect(Math.max(0, getOverlapMinutes(first, second))).toBe(countSharedMinutes(first, second));
    });
  });

  test('a gap is negative exactly when the pick overlaps the previous one', () => {
    assertProperty(slots => {
      const [firstEntry, { stageMove, overlappingSlots }] = buildTimetable(
        sortBy(slots, ['startAt']),
      );

      expect(stageMove.gapMinutes < 0).toBe(overlappingSlots.includes(firstEntry.slot));
    });
  });
});
