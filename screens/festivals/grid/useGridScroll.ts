import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { getTimeOffset, type StageGrid } from '../../../domain/stageGrid';
import { useServices } from '../../../hooks/useServices';
import { getCurrentInstant } from '../../../services/system';
import type { FinderTarget } from '../finder/finderRows';

interface GridScroll {
  verticalRef: RefObject<ScrollView | null>;
  horizontalRef: RefObject<ScrollView | null>;
  onContentSizeChange: () => void;
}

/** Scrolls the grid to the current time once it is laid out, and to each new `target`. */
export function useGridScroll(grid: StageGrid, target: FinderTarget | undefined): GridScroll {
  const { clock } = useServices();
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  function scrollToTime(instant: string): void {
    const offset = getTimeOffset(grid, instant);
    if (offset < grid.height) {
      const y = Math.max(0, offset - grid.hourHeight);
      verticalRef.current?.scrollTo({ y, animated: false });
    }
  }

  const scrollToNow = useEffectEvent(() => scrollToTime(getCurrentInstant(clock)));

  const scrollToTarget = useEffectEvent(({ stage, slotId }: FinderTarget) => {
    const column = grid.columns.find(({ lineup }) => lineup.stage === stage);
    const block = column?.blocks.find(({ slot }) => slot.id === slotId);
    if (column) {
      horizontalRef.current?.scrollTo({ x: (block ?? column).left, animated: false });
    }
    if (block) {
      scrollToTime(block.slot.startAt);
    }
  });

  useEffect(() => {
    if (isLaidOut) {
      scrollToNow();
    }
  }, [isLaidOut]);

  useEffect(() => {
    if (isLaidOut && target) {
      scrollToTarget(target);
    }
  }, [isLaidOut, target]);

  return { verticalRef, horizontalRef, onContentSizeChange: () => setIsLaidOut(true) };
}
