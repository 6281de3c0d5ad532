import { buildFestival, TEST_NOW } from '../test/builders';
import {
  buildDays,
  buildSet,
  FRIDAY,
  getFestivalInstant,
  SATURDAY,
  SUNDAY,
} from '../test/festivalBuilders';
import {
  buildStageLineups,
  findOtherDateWithSets,
  getLineupIndex,
  UNASSIGNED_STAGE,
} from './stageLineups';

function buildFridayLineups(sets) {
  return buildStageLineups({ festival: buildFestival(), days: buildDays(sets) }, FRIDAY);
}

test('lists a set at 25:30 after one at 23:00', () => {
  const [lineup] = buildFridayLineups([
    buildSet('Late', '25:30-26:00'),
    buildSet('Early', '23:00-24:00'),
  ]);

  expect(lineup.slots.map(slot => slot.artistId)).toEqual(['Early', 'Late']);
});

test('lists the festival’s stages, then unlisted ones, then sets without a stage', () => {
  const lineups = buildFridayLineups([
    buildSet('A', '18:00-19:00', null),
    buildSet('B', '19:00-20:00', 'constructor'),
  ]);

  expect(lineups.map(lineup => lineup.stage)).toEqual([
    'Stage A',
    'Stage B',
    'constructor',
    UNASSIGNED_STAGE,
  ]);
});

test('falls back from an unknown stage to the first one with sets', () => {
  const lineups = buildFridayLineups([buildSet('A', '18:00-19:00', 'Stage B')]);

  expect(getLineupIndex(lineups, 'Stage Z')).toBe(1);
});

describe('findOtherDateWithSets', () => {
  const days = buildDays([
    buildSet('A', '18:00-19:00', 'Stage A', FRIDAY),
    buildSet('B', '18:00-19:00', 'Stage B', SUNDAY),
  ]);

  test('prefers a later date', () => {
    expect(findOtherDateWithSets(days, SATURDAY, TEST_NOW)).toBe(SUNDAY);
  });

  test('returns an earlier date if the stage has no later sets', () => {
    expect(findOtherDateWithSets(days, SATURDAY, TEST_NOW, 'Stage A')).toBe(FRIDAY);
  });

  const allDays = buildDays(
    [FRIDAY, SATURDAY, SUNDAY].map(date => buildSet('A', '18:00-19:00', 'Stage A', date)),
  );

  test('returns the nearest of several earlier dates', () => {
    expect(findOtherDateWithSets(allDays, SUNDAY, TEST_NOW)).toBe(SATURDAY);
  });

  test('skips a day that has ended', () => {
    expect(findOtherDateWithSets(allDays, FRIDAY, getFestivalInstant('12:00', SUNDAY))).toBe(
      SUNDAY,
    );
  });
});
