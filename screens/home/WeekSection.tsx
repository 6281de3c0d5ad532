import type { ReactElement } from 'react';
import { MoreButton } from '../../components/lists/MoreButton';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { getLocalDate } from '../../domain/dates';
import { formatCount } from '../../formatters/text';
import type { Performance } from '../../services/api/types';
import { useOpenCalendar } from './useOpenCalendar';

interface WeekSectionProps {
  shows: Performance[];
  /** Includes the week's shows that `shows` leaves out. */
  totalCount: number;
}

export function WeekSection({ shows, totalCount }: WeekSectionProps): ReactElement | null {
  const openCalendar = useOpenCalendar();
  const [firstShow] = shows;
  if (!firstShow) {
    return null;
  }

  const hiddenCount = totalCount - shows.length;
  const openWeek = (): void => openCalendar(getLocalDate(firstShow.startAt));
  return (
    <>
      <SectionHeader title="This week" action={{ label: 'Calendar', onPress: openWeek }} />
      {shows.map(show => (
        <PerformanceRow key={show.id} performance={show} />
      ))}
      {hiddenCount > 0 && (
        <MoreButton
          label={`${formatCount(hiddenCount, 'more show')} this week`}
          color="outline"
          onPress={openWeek}
        />
      )}
    </>
  );
}
