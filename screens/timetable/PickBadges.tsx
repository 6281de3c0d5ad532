import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../components/controls/Badge';
import { PhaseBadge } from '../../components/performances/PhaseBadge';
import type { ScheduledSlot, TimePhase } from '../../domain/performances';
import { getOverlapMinutes, type TimetableEntry } from '../../domain/timetable';
import { formatOverlap } from '../../formatters/timetable';
import { useAppSelector } from '../../hooks/useStore';
import { selectArtistsById } from '../../store/catalog/catalogSelectors';
import { WrappingRow } from '../../theme/primitives';

const MAX_NAMED_OVERLAP_COUNT = 4;

interface PickBadgesProps {
  entry: TimetableEntry<ScheduledSlot>;
  phase: TimePhase;
}

export function PickBadges({ entry, phase }: PickBadgesProps): ReactElement | null {
  const { slot, overlappingSlots } = entry;
  const artistsById = useAppSelector(selectArtistsById);
  if (slot.performance.status === 'cancelled') {
    return <PhaseBadge phase="cancelled" />;
  }
  if (phase !== 'running' && overlappingSlots.length === 0) {
    return null;
  }

  function getOverlapLabel(otherSlot: ScheduledSlot): string {
    const artistName = artistsById[otherSlot.artistId]?.name ?? 'another set';
    return formatOverlap(artistName, getOverlapMinutes(slot, otherSlot));
  }

  const unnamedCount = overlappingSlots.length - MAX_NAMED_OVERLAP_COUNT;
  return (
    <Container $gap={4}>
      {phase === 'running' && <PhaseBadge phase="running" />}
      {overlappingSlots.slice(0, MAX_NAMED_OVERLAP_COUNT).map((otherSlot, index) => (
        <Badge key={index} icon="alert" label={getOverlapLabel(otherSlot)} tone="warning" />
      ))}
      {unnamedCount > 0 && <Badge label={`and ${unnamedCount} more`} tone="warning" />}
    </Container>
  );
}

const Container = styled(WrappingRow)`
  padding-right: 10px;
`;
