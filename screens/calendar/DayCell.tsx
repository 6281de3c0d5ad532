import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { getDayOfMonth } from '../../domain/dates';
import { formatWeekday, formatWeekdayDayMonth } from '../../formatters/dates';
import { joinDetails } from '../../formatters/text';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';

/** Seven columns share the screen's width, so their text cannot grow further. */
const MAX_FONT_SCALE = 1.2;

interface DayCellProps {
  date: string;
  today: string;
  isSelected: boolean;
  hasShows: boolean;
  hasWeekday: boolean;
  onPress: () => void;
}

export function WeekdayLabel({
  date,
  color = 'textSecondary',
}: {
  date: string;
  color?: ColorName;
}): ReactElement {
  return (
    <AppText
      variant="label"
      color={color}
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatWeekday(date)}
    </AppText>
  );
}

export function DayCell({
  date,
  today,
  isSelected,
  hasShows,
  hasWeekday,
  onPress,
}: DayCellProps): ReactElement {
  const unselectedColor = date < today ? 'textSecondary' : 'textPrimary';
  return (
    <Cell
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatWeekdayDayMonth(date),
        date === today && 'today',
        hasShows && 'has shows',
      )}
      $isSelected={isSelected}
      $isToday={date === today}
      onPress={onPress}
    >
      {hasWeekday && <WeekdayLabel date={date} color={isSelected ? 'onAccent' : undefined} />}
      <AppText
        variant="heading"
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </AppText>
      <Dot $color={isSelected ? 'onAccent' : 'accent'} $isVisible={hasShows} />
    </Cell>
  );
}

const Cell = styled(Touchable)<{ $isSelected: boolean; $isToday: boolean }>`
  min-height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  gap: 1px;
  padding: 5px 0;
  border: 2px solid ${({ theme, $isToday }) => ($isToday ? theme.colors.accent : 'transparent')};
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

const Dot = styled.View<{ $color: ColorName; $isVisible: boolean }>`
  width: 5px;
  height: 5px;
  border-radius: 3px;
  opacity: ${({ $isVisible }) => Number($isVisible)};
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
