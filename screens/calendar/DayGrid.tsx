import { clamp } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getPeriodRange, listWeeks, type CalendarPeriod } from '../../domain/calendarPeriods';
import { listDates } from '../../domain/dates';
import { filterShowsOnDate } from '../../domain/showLists';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/deviceSlice';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import { DayCell, WeekdayLabel } from './DayCell';
import { useCalendarShows, type TypeFilter } from './useCalendarShows';

interface DayGridProps {
  selectedDate: string;
  period: CalendarPeriod;
  type: TypeFilter;
  onSelectDate: (date: string) => void;
}

/** The week or month of `selectedDate`, with a dot on each day that has a show of `type`. */
export function DayGrid({ selectedDate, period, type, onSelectDate }: DayGridProps): ReactElement {
  const { firstWeekday } = useServices().regionalSettings;
  const today = useAppSelector(selectToday);
  const { width } = useSafeAreaFrame();
  const { startDate, endDate } = getPeriodRange(selectedDate, period, firstWeekday);
  const { shows } = useCalendarShows({ startDate, endDate }, type);
  const datesWithShows = useMemo(
    () =>
      listDates({ startDate, endDate }).filter(date => filterShowsOnDate(shows, date).length > 0),
    [endDate, shows, startDate],
  );
  const weeks = listWeeks({ startDate, endDate }, firstWeekday);
  // On a narrow phone the margins shrink, so that each day stays a full-size target.
  const paddingHorizontal = clamp((width - 7 * MIN_TARGET_SIZE) / 2, 0, SCREEN_MARGIN);

  return (
    <View role="radiogroup" aria-label="Day" style={{ paddingHorizontal }}>
      {period === 'month' && (
        <WeekdayRow aria-hidden>
          {weeks[0]?.map(date => (
            <Fill key={date}>
              <WeekdayLabel date={date} />
            </Fill>
          ))}
        </WeekdayRow>
      )}
      {weeks.map(dates => (
        <Row key={dates[0]}>
          {dates.map(date => (
            <Fill key={date}>
              {date >= startDate && date <= endDate && (
                <DayCell
                  date={date}
                  today={today}
                  isSelected={date === selectedDate}
                  hasShows={datesWithShows.includes(date)}
                  hasWeekday={period === 'week'}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </Fill>
          ))}
        </Row>
      ))}
    </View>
  );
}

const WeekdayRow = styled(Row)`
  padding: 7px 0;
`;
