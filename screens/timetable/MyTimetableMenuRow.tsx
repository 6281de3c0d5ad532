import type { ReactElement } from 'react';
import { MenuRow } from '../../components/lists/MenuRow';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectFestivalPickCount,
  selectTimetableFestival,
} from '../../store/timetable/timetableSelectors';
import type { RootState } from '../../store/types';

function selectSubtitle(state: RootState): string {
  const festival = selectTimetableFestival(state);
  if (!festival) {
    return 'Plan your festival, set by set';
  }
  const pickCount = selectFestivalPickCount(state, festival.id);
  return joinDetails(festival.name, formatCount(pickCount, 'pick'));
}

export function MyTimetableMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="timeline-clock-outline"
      title="My timetable"
      subtitle={useAppSelector(selectSubtitle)}
      onPress={() => navigation.navigate('MyTimetable')}
    />
  );
}
