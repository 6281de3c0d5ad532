import { memo, type ReactElement } from 'react';
import { getLocalDate } from '../../domain/dates';
import { getShowPhase } from '../../domain/performances';
import { formatEventDay, formatTime } from '../../formatters/dates';
import { formatFirstPrice, PERFORMANCE_TYPE_LABELS } from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Artwork } from '../artwork/Artwork';
import { Badge } from '../controls/Badge';
import { FavoriteButton } from '../controls/FavoriteButton';
import { MediaRow } from '../lists/MediaRow';
import { StatusBadge } from './StatusBadge';
import { TimingBadge } from './TimingBadge';
import { usePerformanceSummary } from './usePerformanceSummary';

interface PerformanceRowProps {
  performance: Performance;
  /** For a list of one day: omits the date, and adds the type and the price. */
  isDayKnown?: boolean;
  /** For a list of one venue: replaces its name with the price. */
  isVenueKnown?: boolean;
  /** Replaces the show's start, such as with the time of one artist's festival set. */
  startAt?: string;
}

export const PerformanceRow = memo(function PerformanceRow({
  performance,
  isDayKnown = false,
  isVenueKnown = false,
  startAt = performance.startAt,
}: PerformanceRowProps): ReactElement {
  const { artworkSubject, venueName, openPerformance } = usePerformanceSummary(performance);
  const today = useAppSelector(selectToday);
  const { title, type, status, priceText } = performance;
  const phase = useAppSelector(state => getShowPhase(performance, selectNow(state)));
  const isToday = phase === 'running' || getLocalDate(startAt) === today;
  // The badge describes the whole show, so it would mislead beside the time of a later set.
  const hasTimingBadge = isToday && startAt === performance.startAt;

  return (
    <MediaRow
      artwork={<Artwork {...artworkSubject} width={68} />}
      overline={
        <>
          <AppText variant="captionStrong" color={phase === 'ended' ? 'textSecondary' : 'accent'}>
            {joinDetails(!isDayKnown && formatEventDay(startAt, today), formatTime(startAt))}
          </AppText>
          {hasTimingBadge && <TimingBadge performance={performance} />}
          {isDayKnown && type !== 'gig' && <Badge label={PERFORMANCE_TYPE_LABELS[type]} />}
          <StatusBadge status={status} />
        </>
      }
      title={title}
      subtitle={
        isVenueKnown ? priceText : joinDetails(venueName, isDayKnown && formatFirstPrice(priceText))
      }
      isStruckThrough={status === 'cancelled'}
      trailing={<FavoriteButton targetType="performance" target={performance} />}
      onPress={openPerformance}
    />
  );
});
