import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../../components/controls/Icon';
import type { ScheduledSlot } from '../../domain/performances';
import type { StageMove, TimetableEntry } from '../../domain/timetable';
import { formatTime } from '../../formatters/dates';
import { formatStageMove } from '../../formatters/timetable';
import { useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS } from '../../theme/metrics';
import { Inset, Row } from '../../theme/primitives';
import { PickCard } from './PickCard';

interface PickRowProps {
  entry: TimetableEntry<ScheduledSlot>;
  festival: Festival;
  /** With 0, the times are inside the card. */
  timeColumnWidth: number;
}

function MoveLine({ stageMove }: { stageMove: StageMove }): ReactElement {
  const { isShortGap } = stageMove;
  const color = isShortGap ? 'warning' : 'textSecondary';
  const text = formatStageMove(stageMove);
  return (
    <MoveContainer
      accessible
      aria-label={isShortGap ? `Hurry: ${text}` : text}
      $gap={8}
      $isHighlighted={isShortGap}
    >
      <Icon name={isShortGap ? 'run-fast' : 'walk'} size={18} color={color} />
      <AppText variant={isShortGap ? 'captionStrong' : 'caption'} color={color}>
        {text}
      </AppText>
    </MoveContainer>
  );
}

/** A pick, below the move that leads to it. */
export function PickRow({ entry, festival, timeColumnWidth }: PickRowProps): ReactElement {
  const { slot, stageMove } = entry;
  const hasEnded = useAppSelector(state => slot.endAt <= selectNow(state));
  const hasTimeColumn = timeColumnWidth > 0;
  return (
    <Container>
      {stageMove && (
        <View style={{ marginLeft: timeColumnWidth }}>
          <MoveLine stageMove={stageMove} />
        </View>
      )}
      <Row>
        {hasTimeColumn && (
          <TimeColumn accessible style={{ width: timeColumnWidth }}>
            <AppText variant="bodyStrong" color={hasEnded ? 'textSecondary' : 'textPrimary'}>
              {formatTime(slot.startAt)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatTime(slot.endAt)}
            </AppText>
          </TimeColumn>
        )}
        <PickCard entry={entry} festival={festival} hasTimes={!hasTimeColumn} />
      </Row>
    </Container>
  );
}

const Container = styled(Inset)`
  gap: 6px;
  padding-top: 6px;
`;

const TimeColumn = styled.View`
  align-self: flex-start;
  padding-top: 12px;
`;

const MoveContainer = styled(Row)<{ $isHighlighted: boolean }>`
  padding: 8px 10px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isHighlighted }) =>
    $isHighlighted ? theme.colors.warningSurface : 'transparent'};
`;
