import { useState, type ReactElement } from 'react';
import { MoreButton } from '../../components/lists/MoreButton';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { canAttendShow } from '../../domain/performances';
import { getLineupExcerpt } from '../../domain/showLists';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Inset } from '../../theme/primitives';
import { LineupRow } from './LineupRow';

const INITIAL_SLOT_COUNT = 8;
const SLOT_PAGE_SIZE = 24;

/** A bounded number of sets. A festival day leads to its timetable; another show expands in place. */
export function Lineup({ performance }: { performance: Performance }): ReactElement {
  const { lineup, festivalId, festivalDate, status } = performance;
  const navigation = useAppNavigation();
  const now = useAppSelector(selectNow);
  const [maxSlotCount, setMaxSlotCount] = useState(INITIAL_SLOT_COUNT);
  const slots = getLineupExcerpt(lineup, maxSlotCount, now);
  const isExcerpt = slots.length < lineup.length;

  return (
    <>
      <SectionHeader
        title="Lineup"
        note={isExcerpt ? `${slots.length} of ${lineup.length} sets` : undefined}
      />
      {lineup.length === 0 && (
        <Inset>
          <AppText color="textSecondary">
            {canAttendShow(performance, now) ? 'To be announced.' : 'No lineup was listed.'}
          </AppText>
        </Inset>
      )}
      {slots.map(slot => (
        <LineupRow key={slot.id} slot={slot} isCancelled={status === 'cancelled'} />
      ))}
      {festivalId !== null && lineup.length > 0 && (
        <MoreButton
          label="Full timetable"
          onPress={() =>
            navigation.navigate('Festival', { festivalId, date: festivalDate ?? undefined })
          }
        />
      )}
      {festivalId === null && isExcerpt && (
        <MoreButton
          label="Show more sets"
          onPress={() => setMaxSlotCount(maxSlotCount + SLOT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
