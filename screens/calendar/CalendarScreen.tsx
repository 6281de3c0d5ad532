import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { OptionChips } from '../../components/controls/Chip';
import { createOptions } from '../../components/controls/choices';
import { CityChip } from '../../components/controls/CityFilter';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { CatalogGate } from '../../components/states/gates';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { RowsSkeleton } from '../../components/states/skeletons';
import {
  addPeriodsToDate,
  getPeriodRange,
  type CalendarPeriod,
} from '../../domain/calendarPeriods';
import { isCalendarDate } from '../../domain/dates';
import { PERFORMANCE_TYPE_LABELS } from '../../formatters/performances';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routeParams';
import { selectToday } from '../../store/deviceSlice';
import { selectActiveCity } from '../../store/shows/citySelectors';
import { Screen } from '../../theme/primitives';
import { CalendarHeader } from './CalendarHeader';
import { DayGrid } from './DayGrid';
import { DayShows } from './DayShows';
import { SwipePager } from './SwipePager';
import type { TypeFilter } from './useCalendarShows';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(PERFORMANCE_TYPE_LABELS)];

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactElement {
  const { firstWeekday } = useServices().regionalSettings;
  const today = useAppSelector(selectToday);
  const city = useAppSelector(selectActiveCity);
  const [period, setPeriod] = useState<CalendarPeriod>('week');
  const [type, setType] = useState<TypeFilter>(null);
  const dateParam = route.params?.date ?? '';
  const selectedDate = isCalendarDate(dateParam) ? dateParam : today;

  // Today is stored as no date, so that the selection follows the clock past midnight.
  useEffect(() => {
    if (dateParam === today) {
      navigation.setParams({ date: undefined });
    }
  }, [dateParam, navigation, today]);

  const shiftPeriod = useCallback(
    (periodCount: number) =>
      navigation.setParams({ date: addPeriodsToDate(selectedDate, period, periodCount) }),
    [navigation, period, selectedDate],
  );

  function selectDate(date: string): void {
    navigation.setParams({ date });
    setPeriod('week');
  }

  return (
    <Screen>
      <CalendarHeader
        selectedDate={selectedDate}
        isMonthOpen={period === 'month'}
        onToggleMonth={() => setPeriod(period === 'week' ? 'month' : 'week')}
        onShiftMonth={shiftPeriod}
        onSelectDate={selectDate}
      />
      <SwipePager
        key={getPeriodRange(selectedDate, period, firstWeekday).startDate}
        onSwipe={shiftPeriod}
        renderPage={pageOffset => (
          <DayGrid
            selectedDate={addPeriodsToDate(selectedDate, period, pageOffset)}
            period={period}
            type={type}
            onSelectDate={selectDate}
          />
        )}
      />
      <ListToolbar>
        {city ? <CityChip city={city} /> : null}
        <OptionChips options={TYPE_OPTIONS} value={type} onChange={setType} />
      </ListToolbar>
      <OfflineBanner />
      <CatalogGate subject="shows" skeleton={<RowsSkeleton />}>
        <DayShows
          date={selectedDate}
          type={type}
          onSelectDate={selectDate}
          onClearType={() => setType(null)}
        />
      </CatalogGate>
    </Screen>
  );
}
