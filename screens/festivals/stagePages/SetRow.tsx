import { differenceInMinutes } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Badge } from '../../../components/controls/Badge';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { PhaseBadge } from '../../../components/performances/PhaseBadge';
import { formatMinutes, formatTime } from '../../../formatters/dates';
import { PHASE_LABELS } from '../../../formatters/performances';
import { joinDetails } from '../../../formatters/text';
import { formatCompactTimeRange } from '../../../formatters/timetable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useAppDispatch } from '../../../hooks/useStore';
import type { LineupSlot } from '../../../services/api/types';
import { togglePick } from '../../../store/member/memberThunks';
import type { SetState } from '../../../store/timetable/setSelectors';
import { AppText } from '../../../theme/AppText';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/metrics';
import { Fill, Inset, Row, WrappingRow } from '../../../theme/primitives';
import { getStageColor } from '../../../theme/themes';
import { describeSet } from '../describeSet';
import { useSetState } from '../useSetState';
import { PickButton } from './PickButton';

const MIN_WIDTH_WITH_TIME_COLUMN = 280;

function SetTimes({ slot, isDimmed }: { slot: LineupSlot; isDimmed: boolean }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const startTime = formatTime(slot.startAt);
  const hasDayPeriod = startTime.length > '00:00'.length;
  return (
    <View style={{ minWidth: (hasDayPeriod ? 76 : 48) * fontScale }}>
      <AppText
        variant="bodyStrong"
        color={isDimmed ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {startTime}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatTime(slot.endAt)}
      </AppText>
    </View>
  );
}

function SetMarks({ slot, set }: { slot: LineupSlot; set: SetState }): ReactElement {
  const { genre, phase, isPicked, overlapText } = set;
  const summary = genre || formatMinutes(differenceInMinutes(slot.endAt, slot.startAt));
  // The overlap replaces the summary, so that a pick rarely changes the height of a row.
  const details = joinDetails(phase !== 'running' && PHASE_LABELS[phase], !overlapText && summary);
  return (
    <Marks $gap={8}>
      {phase === 'running' && <PhaseBadge phase="running" />}
      {details ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {details}
        </AppText>
      ) : null}
      {overlapText !== null &&
        (isPicked ? (
          <Badge icon="alert" label={overlapText} tone="warning" />
        ) : (
          <AppText variant="badge" color="warning">
            {overlapText}
          </AppText>
        ))}
    </Marks>
  );
}

interface SetRowProps {
  slot: LineupSlot;
  festivalId: string;
  stageIndex: number;
  isCancelled: boolean;
  isHighlighted: boolean;
}

export const SetRow = memo(function SetRow({
  slot,
  festivalId,
  stageIndex,
  isCancelled,
  isHighlighted,
}: SetRowProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const set = useSetState(slot, isCancelled);
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_TIME_COLUMN);
  const isDimmed = isCancelled || set.phase === 'ended';
  const barColor = set.isPicked ? getStageColor(theme, stageIndex) : theme.colors.divider;

  return (
    <Inset style={isHighlighted && { backgroundColor: theme.colors.surface }}>
      <Content $gap={8}>
        <ArtistLink
          role="link"
          aria-label={`${set.artistName}, ${describeSet(slot, set)}`}
          onPress={() => navigation.navigate('Artist', { artistId: slot.artistId })}
        >
          {!isNarrow && <SetTimes slot={slot} isDimmed={isDimmed} />}
          <StageBar style={{ backgroundColor: barColor }} />
          <Fill>
            {isNarrow && (
              <AppText
                variant="captionStrong"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {formatCompactTimeRange(slot)}
              </AppText>
            )}
            <Row $gap={4}>
              <AppText
                variant="bodyStrong"
                color={isDimmed ? 'textSecondary' : 'textPrimary'}
                numberOfLines={3}
                style={isCancelled && styles.cancelled}
              >
                {set.artistName}
              </AppText>
              {set.isFavorite && <Icon name="star" size={16} color="accent" />}
            </Row>
            <SetMarks slot={slot} set={set} />
          </Fill>
        </ArtistLink>
        {set.canTogglePick && (
          <PickButton set={set} onPress={() => dispatch(togglePick(slot, festivalId))} />
        )}
      </Content>
    </Inset>
  );
});

const Content = styled(Row)`
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
`;

const ArtistLink = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 12px 0;
`;

const StageBar = styled.View`
  width: 4px;
  align-self: stretch;
  border-radius: 2px;
`;

const Marks = styled(WrappingRow)`
  min-height: 22px;
`;

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
