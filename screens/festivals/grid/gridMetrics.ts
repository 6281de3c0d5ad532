import { clamp, mapValues } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import type { GridMetrics } from '../../../domain/stageGrid';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../../theme/metrics';

export const BLOCK_GAP = { horizontal: 4, vertical: 2 };
export const BLOCK_PADDING = 4;
/** Above the first hour and below the last. */
export const GRID_MARGIN = 16;
/** Fits "10:30 PM" in the badge font. */
const HOUR_COLUMN_WIDTH = 68;

const UNSCALED_METRICS: GridMetrics = {
  hourHeight: 138,
  // A 20-minute set is just tall enough to tap.
  minBlockHeight: MIN_TARGET_SIZE + BLOCK_GAP.vertical,
  minColumnWidth: 122,
  minLaneWidth: 104,
};

/** The grid grows with the system's text size, so a block holds the same text at every size. */
export function getGridScale(fontScale: number): number {
  return clamp(fontScale, 1, 2);
}

export function getGridMetrics(fontScale: number): GridMetrics {
  return mapValues(UNSCALED_METRICS, points => Math.round(points * getGridScale(fontScale)));
}

/** The hour column grows less than the grid, because it never scrolls out of view. */
export function useHourColumn(): { width: number; scale: number } {
  const scale = clamp(useWindowDimensions().fontScale, 1, COMPACT_MAX_FONT_SCALE);
  return { width: Math.round(HOUR_COLUMN_WIDTH * scale), scale };
}
