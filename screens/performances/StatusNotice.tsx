import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/controls/Icon';
import { getShowState } from '../../domain/performances';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';

const NOTICES = {
  changed: {
    icon: 'clock-alert-outline',
    color: 'warning',
    background: 'warningSurface',
    title: 'The time has changed',
    message: 'The times below are the new ones.',
  },
  cancelled: {
    icon: 'cancel',
    color: 'error',
    background: 'surface',
    title: 'This show is cancelled',
    message: 'Ask your ticket seller about a refund.',
  },
} as const;

/** Explains a cancellation, or a time change until the show ends. */
export function StatusNotice({ performance }: { performance: Performance }): ReactElement | null {
  const showState = useAppSelector(state => getShowState(performance, selectNow(state)));
  if (performance.status === 'scheduled' || showState === 'ended') {
    return null;
  }

  const { icon, color, background, title, message } = NOTICES[performance.status];
  return (
    <Container $gap={12} $background={background}>
      <Icon name={icon} color={color} />
      <Fill>
        <AppText variant="captionStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </Fill>
    </Container>
  );
}

const Container = styled(Row)<{ $background: ColorName }>`
  margin: 8px ${SCREEN_MARGIN}px 4px;
  padding: 12px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;
