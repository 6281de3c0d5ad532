import fc from 'fast-check';
import { buildFestival } from '../test/builders';
import { buildDays, buildSet, FRIDAY, getFestivalInstant } from '../test/festivalBuilders';
import { buildStageGrid, findInRange } from './stageGrid';
import { buildStageLineups } from './stageLineups';

const METRICS = { hourHeight: 120, minBlockHeight: 44, minColumnWidth: 120, minLaneWidth: 100 };

function buildGrid(sets) {
  const timetable = { festival: buildFestival(), days: buildDays(sets) };
  return buildStageGrid(buildStageLineups(timetable, FRIDAY), METRICS);
}

function getBlocks(grid) {
  return grid.columns.flatMap(column => column.blocks);
}

test('returns null for a day without sets', () => {
  expect(buildGrid([])).toBeNull();
});

test('covers the sets with whole hours', () => {
  const grid = buildGrid([buildSet('A', '23:30-24:10')]);

  expect(grid.hours).toEqual([getFestivalInstant('23:00'), getFestivalInstant('24:00')]);
});

test('starts on a whole hour of a device in a half-hour zone', () => {
  setTimeZone('Asia/Kolkata');

  expect(buildGrid([buildSet('A', '12:00-13:00')]).startAt).toBe(getFestivalInstant('11:30'));
});

test('positions a block by its times', () => {
  const grid = buildGrid([buildSet('A', '19:30-20:15')]);

  expect(getBlocks(grid)).toMatchObject([{ top: 60, height: 90 }]);
});

test('omits a stage without sets', () => {
  const grid = buildGrid([buildSet('A', '19:00-20:00', 'Stage B')]);

  expect(grid.columns).toMatchObject([{ left: 0, lineup: { stage: 'Stage B' } }]);
});

test('splits a column only where its sets overlap', () => {
  const grid = buildGrid([
    buildSet('A', '19:00-20:00'),
    buildSet('B', '19:30-20:30'),
    buildSet('C', '20:30-21:00'),
  ]);

  expect(getBlocks(grid)).toMatchObject([
    { left: 0, width: 100 },
    { left: 100, width: 100 },
    { left: 0, width: 200 },
  ]);
});

describe('for any sets', () => {
  const setsArbitrary = fc
    .array(
      fc.record({
        startMinute: fc.integer({ min: 0, max: 600 }),
        minutes: fc.integer({ min: 1, max: 180 }),
        stage: fc.constantFrom('Stage A', 'Stage B', null),
      }),
      { minLength: 1, maxLength: 40, size: 'max' },
    )
    .map(records =>
      records.map(({ startMinute, minutes, stage }, index) =>
        buildSet(`Act ${index}`, `12:${startMinute}-12:${startMinute + minutes}`, stage),
      ),
    );

  function assertProperty(assertGrid) {
    const property = fc.property(setsArbitrary, sets => assertGrid(buildGrid(sets), sets));
    fc.assert(property, { seed: 1 });
  }

  test('each set has a block that is large enough to tap', () => {
    assertProperty((grid, sets) => {
      const blocks = getBlocks(grid).filter(({ width, height }) => Math.min(width, height) >= 44);

      expect(blocks).toHaveLength(sets.length);
    });
  });

  test('no block covers another', () => {
    assertProperty(grid => {
      for (const block of getBlocks(grid)) {
        const intersectingBlocks = findInRange(getBlocks(grid), block).filter(
          ({ top, height }) => top < block.top + block.height && block.top < top + height,
        );

        expect(intersectingBlocks).toEqual([block]);
      }
    });
  });

  test('no block extends past the grid', () => {
    assertProperty(grid => {
      const overflowingBlocks = getBlocks(grid).filter(
        ({ left, top, width, height }) => left + width > grid.width || top + height > grid.height,
      );

      expect(overflowingBlocks).toEqual([]);
    });
  });
});
