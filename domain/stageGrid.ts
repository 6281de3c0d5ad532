import { addHours, startOfHour } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { LineupSlot } from '../services/api/types';
import type { StageLineup } from './stageLineups';

/** In points. */
export interface GridMetrics {
  hourHeight: number;
  minBlockHeight: number;
  minColumnWidth: number;
  minLaneWidth: number;
}

interface HorizontalRange {
  left: number;
  width: number;
}

interface VerticalBlock {
  slot: LineupSlot;
  top: number;
  height: number;
}

export interface GridBlock extends VerticalBlock, HorizontalRange {}

export interface GridColumn extends HorizontalRange {
  lineup: StageLineup;
  blocks: GridBlock[];
}

interface TimeAxis {
  /** The instant at offset 0: a whole hour on the device's clock. */
  startAt: string;
  hourHeight: number;
}

export interface StageGrid extends TimeAxis {
  /** The instant at which each hour row starts. */
  hours: string[];
  columns: GridColumn[];
  width: number;
  height: number;
}

/** Returns the vertical offset of `instant`, which is outside the grid for another day's. */
export function getTimeOffset({ startAt, hourHeight }: TimeAxis, instant: string): number {
  const hourCount = (Date.parse(instant) - Date.parse(startAt)) / millisecondsInHour;
  return Math.round(hourCount * hourHeight);
}

export function findInRange<Item extends HorizontalRange>(
  items: Item[],
  { left, width }: HorizontalRange,
): Item[] {
  return items.filter(item => item.left < left + width && left < item.left + item.width);
}

function getBottom(block: VerticalBlock | undefined): number {
  return block ? block.top + block.height : 0;
}

/** Blocks that do not intersect, from top to bottom. */
type Lane = VerticalBlock[];

/** Groups `blocks`, which are sorted by `top`, into clusters of lanes that lie side by side. */
function buildClusters(blocks: VerticalBlock[]): Lane[][] {
  const clusters: Lane[][] = [];
  for (const block of blocks) {
    const lanes = clusters.at(-1) ?? [];
    const freeLanes = lanes.filter(lane => getBottom(lane.at(-1)) <= block.top);
    if (freeLanes.length === lanes.length) {
      clusters.push([[block]]);
    } else if (freeLanes[0]) {
      freeLanes[0].push(block);
    } else {
      lanes.push([block]);
    }
  }
  return clusters;
}

function buildColumn(
  lineup: StageLineup,
  left: number,
  axis: TimeAxis,
  { minBlockHeight, minColumnWidth, minLaneWidth }: GridMetrics,
): GridColumn {
  const clusters = buildClusters(
    lineup.slots.map(slot => {
      const top = getTimeOffset(axis, slot.startAt);
      return { slot, top, height: Math.max(getTimeOffset(axis, slot.endAt) - top, minBlockHeight) };
    }),
  );
  const width = Math.max(minColumnWidth, ...clusters.map(lanes => lanes.length * minLaneWidth));
  const blocks = clusters.flatMap(lanes => {
    const laneWidth = Math.floor(width / lanes.length);
    return lanes.flatMap((lane, laneIndex) =>
      lane.map(block => ({ ...block, left: left + laneIndex * laneWidth, width: laneWidth })),
    );
  });
  return { lineup, left, width, blocks };
}

/** Lays out one column for each lineup that has sets. Returns null if none has. */
export function buildStageGrid(lineups: StageLineup[], metrics: GridMetrics): StageGrid | null {
  const [firstStartAt] = lineups.flatMap(lineup => lineup.slots[0]?.startAt ?? []).sort();
  if (!firstStartAt) {
    return null;
  }

  const axis = { startAt: startOfHour(firstStartAt).toISOString(), hourHeight: metrics.hourHeight };
  const columns: GridColumn[] = [];
  let width = 0;
  for (const lineup of lineups.filter(({ slots }) => slots.length > 0)) {
    const column = buildColumn(lineup, width, axis, metrics);
    columns.push(column);
    width += column.width;
  }

  const bottom = Math.max(...columns.flatMap(column => column.blocks.map(getBottom)));
  const hours = range(Math.ceil(bottom / axis.hourHeight)).map(hourIndex =>
    addHours(axis.startAt, hourIndex).toISOString(),
  );
  return { ...axis, hours, columns, width, height: hours.length * axis.hourHeight };
}
