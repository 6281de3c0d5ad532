import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { TextButton } from '../../components/controls/buttons';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { getAlbumArtistIds } from '../../domain/albums';
import type { ScheduledSlot } from '../../domain/performances';
import { formatEventDay, formatTime } from '../../formatters/dates';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import {
  selectFestivalsById,
  selectPerformanceArtworkUrl,
  selectUpcomingSlots,
  selectVenuesById,
} from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Card, Fill } from '../../theme/primitives';

const COLLAPSED_SLOT_COUNT = 2;

function LiveSlotRow({ slot }: { slot: ScheduledSlot }): ReactElement {
  const { performance } = slot;
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const imageUrl = useAppSelector(state => selectPerformanceArtworkUrl(state, performance));
  const venue = useAppSelector(state => selectVenuesById(state)[performance.venueId]);
  const festival = useAppSelector(
    state => selectFestivalsById(state)[performance.festivalId ?? ''],
  );

  function openShow(): void {
    if (festival) {
      navigation.navigate('Festival', {
        festivalId: festival.id,
        date: performance.festivalDate ?? undefined,
        stage: slot.stage ?? undefined,
      });
    } else {
      navigation.navigate('Performance', { performanceId: performance.id });
    }
  }

  return (
    <SlotTarget onPress={openShow}>
      <Artwork id={performance.id} name={performance.title} imageUrl={imageUrl} width={48} />
      <Fill>
        <AppText variant="bodyStrong">{`${formatEventDay(slot.startAt, today)} ${formatTime(slot.startAt)}`}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {festival
            ? joinDetails(festival.name, slot.stage)
            : joinDetails(venue?.name, venue?.city)}
        </AppText>
      </Fill>
      <Icon name="chevron-right" color="textSecondary" />
    </SlotTarget>
  );
}

/** The next shows and festival sets of the album's artists. */
export function HearItLive({ album }: { album: Album }): ReactElement | null {
  const slots = useAppSelector(
    state => selectUpcomingSlots(state, getAlbumArtistIds(album)),
    shallowEqual,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (slots.length === 0) {
    return null;
  }
  const visibleSlots = isExpanded ? slots : slots.slice(0, COLLAPSED_SLOT_COUNT);
  const hiddenCount = slots.length - visibleSlots.length;
  return (
    <Card $gap={8}>
      <AppText role="heading" variant="label" color="textSecondary">
        Hear it live
      </AppText>
      {visibleSlots.map(slot => (
        <LiveSlotRow key={slot.id} slot={slot} />
      ))}
      {hiddenCount > 0 && (
        <ExpandButton
          label={formatCount(hiddenCount, 'more date')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const SlotTarget = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const ExpandButton = styled(TextButton)`
  margin: -8px 0 -12px;
`;
