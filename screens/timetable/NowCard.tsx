import { differenceInHours } from 'date-fns';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import type { ScheduledSlot } from '../../domain/performances';
import { findCurrentSlots } from '../../domain/timetable';
import { formatTime, formatTimeUntil } from '../../formatters/dates';
import { PHASE_LABELS } from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectArtistsById } from '../../store/catalog/catalogSelectors';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Column } from '../../theme/primitives';

const MAX_HOURS_UNTIL_NEXT = 18;

interface NowCardProps {
  slots: ScheduledSlot[];
  onPress: (slot: ScheduledSlot) => void;
}

/** The running pick and the next one, on a day that is under way or about to be. */
export function NowCard({ slots, onPress }: NowCardProps): ReactElement | null {
  const now = useAppSelector(selectNow);
  const artistsById = useAppSelector(selectArtistsById);
  const { runningSlot, nextSlot } = findCurrentSlots(slots, now);
  const isNextSlotNear =
    nextSlot && differenceInHours(nextSlot.startAt, now) < MAX_HOURS_UNTIL_NEXT;
  const sections = compact([
    runningSlot && {
      slot: runningSlot,
      label: joinDetails(PHASE_LABELS.running, `Until ${formatTime(runningSlot.endAt)}`),
    },
    isNextSlotNear && {
      slot: nextSlot,
      label: joinDetails('Up next', formatTimeUntil(nextSlot.startAt, now)),
    },
  ]);
  const mainSlot = sections[0]?.slot;
  if (!mainSlot || mainSlot.performance.status === 'cancelled') {
    return null;
  }

  return (
    <Container onPress={() => onPress(mainSlot)}>
      {sections.map(({ slot, label }) => (
        <Column key={slot.id}>
          <AppText variant="label" color="onAccent">
            {label}
          </AppText>
          <AppText
            variant={slot === mainSlot ? 'heading' : 'bodyStrong'}
            color="onAccent"
            numberOfLines={3}
          >
            {compact([artistsById[slot.artistId]?.name, slot.stage]).join(', ')}
          </AppText>
        </Column>
      ))}
    </Container>
  );
}

const Container = styled(Touchable)`
  gap: 12px;
  margin: 4px ${SCREEN_MARGIN}px 8px;
  padding: 14px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
