import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { CityButton } from '../../components/controls/CityFilter';
import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { SearchButton } from '../../components/controls/SearchButton';
import { Touchable } from '../../components/controls/Touchable';
import { HeaderBar } from '../../components/layout/headers';
import { formatMonth, formatMonthYear, formatShortMonth } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

/** Below this width, "September" does not fit beside three buttons. */
const MIN_FULL_MONTH_WIDTH = 375;

interface CalendarHeaderProps {
  selectedDate: string;
  isMonthOpen: boolean;
  onToggleMonth: () => void;
  onShiftMonth: (monthCount: number) => void;
  onSelectDate: (date: string) => void;
}

export function CalendarHeader({
  selectedDate,
  isMonthOpen,
  onToggleMonth,
  onShiftMonth,
  onSelectDate,
}: CalendarHeaderProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { width } = useSafeAreaFrame();
  const year = selectedDate.slice(0, 4);
  const isCurrentYear = today.startsWith(year);
  const formatTitle =
    isCurrentYear && width >= MIN_FULL_MONTH_WIDTH ? formatMonth : formatShortMonth;

  return (
    <HeaderBar>
      <MonthToggle
        aria-label={formatMonthYear(selectedDate)}
        aria-expanded={isMonthOpen}
        onPress={onToggleMonth}
      >
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatTitle(selectedDate)}
          {!isCurrentYear && (
            <AppText variant="heading" color="textSecondary">{` ${year}`}</AppText>
          )}
        </AppText>
        <Icon name={isMonthOpen ? 'chevron-up' : 'chevron-down'} />
      </MonthToggle>
      {isMonthOpen ? (
        <>
          <IconButton icon="chevron-left" label="Previous month" onPress={() => onShiftMonth(-1)} />
          <IconButton icon="chevron-right" label="Next month" onPress={() => onShiftMonth(1)} />
        </>
      ) : (
        <>
          <CityButton />
          <SearchButton />
        </>
      )}
      <IconButton
        icon="calendar-today"
        label="Go to today"
        color={selectedDate === today ? 'textPrimary' : 'accent'}
        onPress={() => onSelectDate(today)}
      />
    </HeaderBar>
  );
}

const MonthToggle = styled(Touchable)`
  flex: 1;
  min-height: ${MIN_TARGET_SIZE}px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding-left: 10px;
`;
