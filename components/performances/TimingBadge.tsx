import { differenceInHours } from 'date-fns';
import type { ReactElement } from 'react';
import { getShowPhase } from '../../domain/performances';
import { formatTimeUntil } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { Badge } from '../controls/Badge';
import { PhaseBadge } from './PhaseBadge';

const COUNTDOWN_HOURS = 3;

/** "In 45 min" during the last three hours before a show, then "On now", then "Ended". */
export function TimingBadge({ performance }: { performance: Performance }): ReactElement | null {
  const now = useAppSelector(selectNow);
  switch (getShowPhase(performance, now)) {
    case 'upcoming':
      return differenceInHours(performance.startAt, now) < COUNTDOWN_HOURS ? (
        <Badge label={formatTimeUntil(performance.startAt, now)} tone="accent" />
      ) : null;
    case 'running':
      return <PhaseBadge phase="running" />;
    case 'ended':
      return <PhaseBadge phase="ended" />;
    case 'cancelled':
      return null;
  }
}
