import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ActionTile } from '../../components/controls/ActionTile';
import { canAttendShow } from '../../domain/showStates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { Inset } from '../../theme/primitives';
import { ReminderActionTile } from '../reminders/ReminderActionTile';
import { TicketActionTile } from '../tickets/TicketActionTile';
import { CalendarActionTile } from '../timetable/CalendarActionTile';

export function PerformanceActions({ performance }: { performance: Performance }): ReactElement {
  const navigation = useAppNavigation();
  const canAttend = useAppSelector(state => canAttendShow(performance, selectNow(state)));
  return (
    <Tiles $gap={8}>
      {canAttend && <ReminderActionTile performance={performance} />}
      <TicketActionTile performance={performance} />
      {canAttend && <CalendarActionTile performance={performance} />}
      {performance.hasSetlist && (
        <ActionTile
          icon="playlist-music"
          label="Setlist"
          onPress={() => navigation.navigate('Setlist', { performanceId: performance.id })}
        />
      )}
    </Tiles>
  );
}

const Tiles = styled(Inset)`
  flex-direction: row;
  margin-top: 16px;
`;
