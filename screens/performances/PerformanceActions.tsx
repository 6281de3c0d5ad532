import { chunk, compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ActionTile } from '../../components/controls/ActionTile';
import { canAttendShow, getShowPhase } from '../../domain/performances';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectShowTicketId } from '../../store/account/ticketSelectors';
import { selectIsEventSaved } from '../../store/calendarEvents/calendarEventsSlice';
import { selectNow } from '../../store/deviceSlice';
import { Inset } from '../../theme/primitives';
import { ReminderActionTile } from '../reminders/ReminderActionTile';
import { TicketActionTile } from '../tickets/TicketActionTile';
import { CalendarActionTile } from '../timetable/CalendarActionTile';

/** The screen width that four tiles in one row need at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 350;

export function PerformanceActions({
  performance,
}: {
  performance: Performance;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow(MIN_FOUR_COLUMN_WIDTH);
  const now = useAppSelector(selectNow);
  const ticketId = useAppSelector(state => selectShowTicketId(state, performance.id));
  const isEventSaved = useAppSelector(state => selectIsEventSaved(state, performance.id));
  const showPhase = getShowPhase(performance, now);
  const isCancelled = showPhase === 'cancelled';
  const hasCalendarTile = isCancelled ? isEventSaved : canAttendShow(performance, now);
  const tiles = compact([
    showPhase === 'upcoming' && <ReminderActionTile key="reminder" performance={performance} />,
    (!isCancelled || ticketId) && <TicketActionTile key="ticket" performance={performance} />,
    hasCalendarTile && <CalendarActionTile key="calendar" performance={performance} />,
    performance.hasSetlist && (
      <ActionTile
        key="setlist"
        icon="playlist-music"
        label="Setlist"
        onPress={() => navigation.navigate('Setlist', { performanceId: performance.id })}
      />
    ),
  ]);
  if (tiles.length === 0) {
    return null;
  }
  const rows = tiles.length === 4 && isNarrow ? chunk(tiles, 2) : [tiles];

  return (
    <Container $gap={8}>
      {rows.map((rowTiles, rowIndex) => (
        <TileRow key={rowIndex}>{rowTiles}</TileRow>
      ))}
    </Container>
  );
}

const Container = styled(Inset)`
  margin-top: 16px;
`;

const TileRow = styled.View`
  flex-direction: row;
  gap: 8px;
`;
