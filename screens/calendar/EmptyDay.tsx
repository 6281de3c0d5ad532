import type { ReactElement } from 'react';
import type { ButtonAction } from '../../components/controls/buttons';
import { MessageState } from '../../components/states/MessageState';
import { getLocalDate } from '../../domain/dates';
import { formatAbsoluteDate } from '../../formatters/dates';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { updatePreferences } from '../../store/preferencesSlice';
import { selectActiveCity } from '../../store/shows/citySelectors';
import type { DayShowsProps } from './DayShows';
import { useNextShow } from './useNextShow';

const SHOW_NOUNS: Record<Performance['type'], string> = {
  gig: 'gig',
  tour: 'tour date',
  festival: 'festival day',
  special: 'special',
};

/** Offers the next day with a matching show; without one, the removal of a filter. */
export function EmptyDay({ date, type, onSelectDate, onClearType }: DayShowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const city = useAppSelector(selectActiveCity);
  const { nextShow, isLoading } = useNextShow(date, type);
  const noun = type ? SHOW_NOUNS[type] : 'show';
  const subject = city ? `${noun} in ${city}` : noun;
  const message = nextShow
    ? `Next ${subject}: ${nextShow.title}`
    : `No later ${subject} has been announced yet.`;

  function getAction(): ButtonAction | undefined {
    if (nextShow) {
      const nextDate = getLocalDate(nextShow.startAt);
      return {
        label: `Go to ${formatAbsoluteDate(nextDate, today)}`,
        onPress: () => onSelectDate(nextDate),
      };
    }
    if (type) {
      return { label: 'Show all types', onPress: onClearType };
    }
    if (city) {
      return {
        label: 'Show all cities',
        onPress: () => dispatch(updatePreferences({ city: null })),
      };
    }
    return date === today
      ? undefined
      : { label: 'Back to today', onPress: () => onSelectDate(today) };
  }

  return (
    <MessageState
      icon="calendar-blank-outline"
      title="No shows on this day."
      message={isLoading ? `Looking for the next ${subject}…` : message}
      action={isLoading ? undefined : getAction()}
    />
  );
}
