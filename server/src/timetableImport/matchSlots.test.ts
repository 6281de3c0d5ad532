import { addSeconds } from 'date-fns';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { matchSlots } from './matchSlots.ts';

const SATURDAY = { festivalDate: '2027-05-22' };

function buildSet(time, { festivalDate = '2027-05-21', ...fields } = {}) {
  const startAt = `${festivalDate}T${time}:00.000Z`;
  return { artistKey: 'gulls', stageKey: 'tent', festivalDate, startAt, ...fields };
}

function buildSlot(time, fields) {
  return { id: crypto.randomUUID(), ...buildSet(time, fields) };
}

function findMatches(slots, sets) {
  return matchSlots(slots, sets, () => true).matches;
}

test('leaves a replaced artist and its replacement unmatched', () => {
  const slot = buildSlot('19:00');
  const set = buildSet('19:00', { artistKey: 'ida' });

  expect(matchSlots([slot], [set], () => true)).toEqual({
    matches: [],
    unmatchedSlots: [slot],
    unmatchedSets: [set],
  });
});

test('prefers the same day to the same stage', () => {
  const slot = buildSlot('19:00');
  const set = buildSet('13:00', { stageKey: 'river' });

  expect(findMatches([slot], [buildSet('19:00', SATURDAY), set])).toEqual([{ slot, set }]);
});

test('prefers the same stage to the same time', () => {
  const slot = buildSlot('19:00');
  const set = buildSet('22:00');
  const otherSet = buildSet('19:00', { stageKey: 'river' });

  expect(findMatches([slot], [otherSet, set])).toEqual([{ slot, set }]);
});

test('pairs the nearest times first', () => {
  const slot = buildSlot('18:00');
  const set = buildSet('18:10');

  expect(findMatches([buildSlot('14:00'), slot], [set, buildSet('22:00')])).toContainEqual({
    slot,
    set,
  });
});

test('pairs the sole remaining slot and set across days', () => {
  const slot = buildSlot('19:00');
  const set = buildSet('15:00', SATURDAY);

  expect(findMatches([buildSlot('13:00'), slot], [buildSet('13:00'), set])).toContainEqual({
    slot,
    set,
  });
});

test('does not choose between two remaining slots across days', () => {
  const slots = [buildSlot('13:00'), buildSlot('19:00')];

  expect(findMatches(slots, [buildSet('19:00', SATURDAY)])).toEqual([]);
});

test('pairs all of 10,000 moved sets of one artist', () => {
  function repeatEverySecond(entry) {
    return range(10_000).map(seconds => ({
      ...entry,
      startAt: addSeconds(entry.startAt, seconds).toISOString(),
    }));
  }
  const slots = repeatEverySecond(buildSlot('08:00'));
  const sets = repeatEverySecond(buildSet('18:00'));

  expect(findMatches(slots, sets)).toHaveLength(10_000);
});
