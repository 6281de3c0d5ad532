import { memo, type ReactElement } from 'react';
import { canAttendShow } from '../../domain/performances';
import { formatTime } from '../../formatters/dates';
import {
  formatFirstPrice,
  formatShowStart,
  PERFORMANCE_TYPE_LABELS,
} from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { PosterCard } from '../lists/PosterCard';
import { StatusBadge } from './StatusBadge';
import { TimingBadge } from './TimingBadge';
import { usePerformanceSummary } from './usePerformanceSummary';

interface PerformanceCardProps {
  performance: Performance;
  /** For a strip of one day: omits the date and adds the type. */
  isDayKnown?: boolean;
  aspectRatio?: number;
}

export const PerformanceCard = memo(function PerformanceCard({
  performance,
  isDayKnown = false,
  aspectRatio,
}: PerformanceCardProps): ReactElement {
  const { artworkSubject, venueName, openPerformance } = usePerformanceSummary(performance);
  const today = useAppSelector(selectToday);
  const canAttend = useAppSelector(state => canAttendShow(performance, selectNow(state)));
  const { startAt, type, status, priceText } = performance;

  return (
    <PosterCard
      subject={artworkSubject}
      aspectRatio={aspectRatio}
      badges={
        <>
          <TimingBadge performance={performance} />
          <StatusBadge status={status} />
        </>
      }
      overline={
        isDayKnown
          ? joinDetails(formatTime(startAt), PERFORMANCE_TYPE_LABELS[type])
          : formatShowStart(performance, today)
      }
      subtitle={joinDetails(venueName, formatFirstPrice(priceText))}
      isDimmed={!canAttend}
      isStruckThrough={status === 'cancelled'}
      onPress={openPerformance}
    />
  );
});
