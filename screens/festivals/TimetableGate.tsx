import { Fragment, type ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';
import { CatalogGate } from '../../components/states/gates';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import type { FestivalTimetable } from '../../domain/stageLineups';
import { useAppSelector } from '../../hooks/useStore';
import { selectHasCatalog } from '../../store/catalog/catalogSelectors';
import { Screen } from '../../theme/primitives';
import { FestivalSkeleton } from './FestivalSkeleton';
import { FestivalWithoutTimetable } from './FestivalWithoutTimetable';
import { useFestivalTimetable } from './useFestivalTimetable';

const SUBJECT = 'this festival';

interface TimetableGateProps {
  festivalId: string;
  children: (timetable: FestivalTimetable) => ReactElement;
}

/** Renders `children` for a festival that has sets, and a whole screen for every other state. */
export function TimetableGate({ festivalId, children }: TimetableGateProps): ReactElement {
  const loadable = useFestivalTimetable(festivalId);
  // Artist names and the venue's time zone come from the catalog.
  const hasCatalog = useAppSelector(selectHasCatalog);
  if (!hasCatalog) {
    return (
      <Screen>
        <StackHeader />
        <CatalogGate subject={SUBJECT} skeleton={<FestivalSkeleton />} />
      </Screen>
    );
  }
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject={SUBJECT} skeleton={<FestivalSkeleton />} />;
  }

  const timetable = loadable.entity;
  if (timetable.days.every(day => day.lineup.length === 0)) {
    return <FestivalWithoutTimetable {...timetable} />;
  }
  return <Fragment key={festivalId}>{children(timetable)}</Fragment>;
}
