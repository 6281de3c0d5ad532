import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { WarningCard } from '../../components/states/WarningCard';
import { getShowPhase } from '../../domain/performances';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';

const NOTICES = {
  changed: {
    icon: 'clock-alert-outline',
    tone: 'warning',
    title: 'The time has changed',
    message: 'The times below are the new ones.',
  },
  cancelled: {
    icon: 'cancel',
    tone: 'error',
    title: 'This show is cancelled',
    message: 'Ask your ticket seller about a refund.',
  },
} as const;

/** Explains a cancellation, or a time change until the show ends. */
export function StatusNotice({ performance }: { performance: Performance }): ReactElement | null {
  const showPhase = useAppSelector(state => getShowPhase(performance, selectNow(state)));
  if (performance.status === 'scheduled' || showPhase === 'ended') {
    return null;
  }

  return <NoticeCard {...NOTICES[performance.status]} />;
}

const NoticeCard = styled(WarningCard)`
  margin: 8px ${SCREEN_MARGIN}px 4px;
`;
