import type { ReactElement } from 'react';
import { MessageState } from '../../components/states/MessageState';
import { findOtherDateWithSets } from '../../domain/stageLineups';
import { formatWeekdayDay, formatWeekdayDayMonth } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../store/deviceSlice';
import type { FestivalDay } from './useFestivalDay';

interface NoSetsStateProps {
  day: FestivalDay;
  /** Without it, the state is about the whole day. */
  stage?: string;
  onDateChange: (date: string) => void;
}

export function NoSetsState({ day, stage, onDateChange }: NoSetsStateProps): ReactElement {
  const otherDate = useAppSelector(state =>
    findOtherDateWithSets(day.days, day.date, selectNow(state), stage),
  );
  const hasSets = day.lineups.some(lineup => lineup.slots.length > 0);
  return (
    <MessageState
      icon="timetable"
      title={hasSets ? 'No sets on this stage' : 'No sets on this day'}
      message={`Nothing is listed here for ${formatWeekdayDayMonth(day.date)}.`}
      action={
        otherDate
          ? { label: `See ${formatWeekdayDay(otherDate)}`, onPress: () => onDateChange(otherDate) }
          : undefined
      }
    />
  );
}
