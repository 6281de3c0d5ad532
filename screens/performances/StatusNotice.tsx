import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { WarningCard } from '../../components/states/WarningCard';
import { getShowPhase } from '../../domain/performances';
import { formatAtTime } from '../../formatters/reminders';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';

/** Explains a cancellation, or a time change until the show ends. */
export function StatusNotice({ performance }: { performance: Performance }): ReactElement | null {
  const showPhase = useAppSelector(state => getShowPhase(performance, selectNow(state)));
  const today = useAppSelector(selectToday);
  if (performance.status === 'scheduled' || showPhase === 'ended') {
    return null;
  }

  if (showPhase === 'cancelled') {
    return (
      <NoticeCard
        icon="cancel"
        tone="error"
        title="This show is cancelled"
        message="Ask your ticket seller about a refund."
      />
    );
  }

  const verb = showPhase === 'upcoming' ? 'Now starts' : 'Started';
  return (
    <NoticeCard
      icon="clock-alert-outline"
      title="The time has changed"
      message={`${verb} ${formatAtTime(performance.startAt, today)}.`}
    />
  );
}

const NoticeCard = styled(WarningCard)`
  margin: 8px ${SCREEN_MARGIN}px 4px;
`;
