import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getLocalDate } from '../../domain/dates';
import { formatDayMonth, formatTime } from '../../formatters/dates';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSyncCheckpoint } from '../../store/catalog/catalogSelectors';
import { selectIsOnline, selectToday } from '../../store/deviceSlice';
import { requestSync, selectHasSyncFailed, selectIsSyncing } from '../../store/sync/syncSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import { TextButton } from '../controls/buttons';
import { Icon } from '../controls/Icon';

/** Gives the age of the cached content while the phone is offline or the server is unreachable. */
export function OfflineBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(state => !selectIsOnline(state) || selectHasSyncFailed(state));
  const isSyncing = useAppSelector(selectIsSyncing);
  const syncedAt = useAppSelector(state => selectSyncCheckpoint(state)?.syncedAt);
  const today = useAppSelector(selectToday);
  if (!isOffline || !syncedAt) {
    return null;
  }

  const syncDate = getLocalDate(syncedAt);
  const dayPrefix = syncDate === today ? '' : `${formatDayMonth(syncDate)}, `;
  return (
    <Container $gap={12}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Fill style={{ paddingVertical: 8 }}>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Offline · last updated ${dayPrefix}${formatTime(syncedAt)}`}</AppText>
      </Fill>
      <TextButton label="Retry" disabled={isSyncing} onPress={() => dispatch(requestSync())} />
    </Container>
  );
}

const Container = styled(Row)`
  margin: 4px ${SCREEN_MARGIN}px 8px;
  padding: 0 12px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
