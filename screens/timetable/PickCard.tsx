import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { ReminderBell } from '../../components/reminders/ReminderBell';
import { showToast } from '../../components/states/toasts';
import { getTimePhase, type ScheduledSlot } from '../../domain/performances';
import { buildSlotTarget } from '../../domain/scheduleTargets';
import { getStageIndex } from '../../domain/stageLineups';
import type { TimetableEntry } from '../../domain/timetable';
import { formatTimeRange } from '../../formatters/dates';
import { PHASE_LABELS } from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { selectTargetCatalog } from '../../store/catalog/catalogSelectors';
import { selectNow } from '../../store/deviceSlice';
import { removePick } from '../../store/timetable/timetableThunks';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Card, Fill, Row } from '../../theme/primitives';
import { getStageColor } from '../../theme/themes';
import { PickBadges } from './PickBadges';

interface PickCardProps {
  entry: TimetableEntry<ScheduledSlot>;
  festival: Festival;
  hasTimes: boolean;
}

export function PickCard({ entry, festival, hasTimes }: PickCardProps): ReactElement {
  const { slot } = entry;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const theme = useTheme();
  const target = buildSlotTarget(slot, useAppSelector(selectTargetCatalog));
  const phase = useAppSelector(state => getTimePhase(slot, selectNow(state)));
  const isDimmed = phase === 'ended' || target.isCancelled;
  const textColor = isDimmed ? 'textSecondary' : 'textPrimary';
  const stageColor = isDimmed
    ? theme.colors.textSecondary
    : getStageColor(theme, getStageIndex(festival, slot));

  function removePickWithUndo(): void {
    const restorePick = dispatch(removePick(slot, festival.id));
    if (restorePick) {
      showToast(`${target.title} removed`, { label: 'Undo', onPress: restorePick });
    }
  }

  return (
    <Container $gap={12}>
      <StageBar style={{ backgroundColor: isDimmed ? theme.colors.outline : stageColor }} />
      <Fill $gap={4}>
        <Row>
          <ArtistLink onPress={() => navigation.navigate('Artist', { artistId: slot.artistId })}>
            {hasTimes && (
              <AppText variant="captionStrong" color={textColor}>
                {formatTimeRange(slot)}
              </AppText>
            )}
            <AppText variant="bodyStrong" color={textColor} numberOfLines={3}>
              {target.title}
            </AppText>
            <AppText variant="captionStrong" numberOfLines={2} style={{ color: stageColor }}>
              {joinDetails(slot.stage, phase === 'ended' && PHASE_LABELS.ended)}
            </AppText>
          </ArtistLink>
          {phase === 'upcoming' && !target.isCancelled && <ReminderBell target={target} />}
          <IconButton
            icon="minus-box-outline"
            label={`Remove ${target.title} from my timetable`}
            color="textSecondary"
            onPress={removePickWithUndo}
          />
        </Row>
        <PickBadges entry={entry} phase={phase} />
      </Fill>
    </Container>
  );
}

const Container = styled(Card)`
  flex: 1;
  flex-direction: row;
  padding: 11px 2px 11px 12px;
`;

const StageBar = styled.View`
  width: 4px;
  border-radius: 2px;
`;

const ArtistLink = styled(Touchable)`
  flex: 1;
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
  padding-right: 4px;
`;
