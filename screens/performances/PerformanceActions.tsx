import { chunk, compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { ActionTile } from '../../components/controls/ActionTile';
import { canAttendShow } from '../../domain/performances';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { Inset } from '../../theme/primitives';
import { ReminderActionTile } from '../reminders/ReminderActionTile';
import { TicketActionTile } from '../tickets/TicketActionTile';
import { CalendarActionTile } from '../timetable/CalendarActionTile';

/** The screen width that four tiles in one row need at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 350;

export function PerformanceActions({ performance }: { performance: Performance }): ReactElement {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const canAttend = useAppSelector(state => canAttendShow(performance, selectNow(state)));
  const tiles = compact([
    canAttend && <ReminderActionTile key="reminder" performance={performance} />,
    <TicketActionTile key="ticket" performance={performance} />,
    canAttend && <CalendarActionTile key="calendar" performance={performance} />,
    performance.hasSetlist && (
      <ActionTile
        key="setlist"
        icon="playlist-music"
        label="Setlist"
        onPress={() => navigation.navigate('Setlist', { performanceId: performance.id })}
      />
    ),
  ]);
  const needsTwoRows = tiles.length === 4 && width < MIN_FOUR_COLUMN_WIDTH * fontScale;
  const rows = needsTwoRows ? chunk(tiles, 2) : [tiles];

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
