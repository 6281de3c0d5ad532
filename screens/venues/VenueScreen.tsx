import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { PROFILE_HERO_HEIGHT, ProfileHero } from '../../components/artwork/ProfileHero';
import { FavoriteButton } from '../../components/controls/FavoriteButton';
import { Icon } from '../../components/controls/Icon';
import { ArtworkHeader, useArtworkScroll } from '../../components/layout/ArtworkHeader';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { NoUpcomingShows } from '../../components/performances/NoUpcomingShows';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { formatCount } from '../../formatters/text';
import { useVenue } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import type { Performance, Venue } from '../../services/api/types';
import { selectPerformances } from '../../store/catalog/catalogSelectors';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Inset, Row, Screen } from '../../theme/primitives';
import { LocationCard } from './LocationCard';

function useUpcomingPerformances(venueId: string): Performance[] {
  const performances = useAppSelector(selectPerformances);
  const now = useAppSelector(selectNow);
  return useMemo(
    () =>
      performances.filter(
        performance => performance.venueId === venueId && performance.endAt > now,
      ),
    [now, performances, venueId],
  );
}

function VenueOverview({ venue, showCount }: { venue: Venue; showCount: number }): ReactElement {
  return (
    <>
      <ProfileHero id={venue.id} name={venue.name} imageUrl={venue.photoUrl} overline="Venue" />
      <OfflineBanner />
      <Inset $gap={12}>
        {venue.capacity !== null && (
          <Row $gap={8}>
            <Icon name="account-group-outline" size={20} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {`Capacity ${venue.capacity.toLocaleString()}`}
            </AppText>
          </Row>
        )}
        <LocationCard venue={venue} />
      </Inset>
      <SectionHeader
        title="Upcoming"
        note={showCount > 0 ? formatCount(showCount, 'show') : undefined}
      />
    </>
  );
}

export function VenueScreen({ route }: ScreenProps<'Venue'>): ReactElement {
  const loadable = useVenue(route.params.venueId);
  const performances = useUpcomingPerformances(route.params.venueId);
  const { isSolid, scrollProps } = useArtworkScroll(PROFILE_HERO_HEIGHT);
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject="this venue" />;
  }

  const venue = loadable.entity;
  return (
    <Screen>
      <FlashList
        {...scrollProps}
        data={performances}
        renderItem={({ item }) => <PerformanceRow performance={item} isVenueKnown />}
        keyExtractor={performance => performance.id}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<SyncRefreshControl isBehindHeader />}
        ListHeaderComponent={<VenueOverview venue={venue} showCount={performances.length} />}
        ListEmptyComponent={<NoUpcomingShows targetId={venue.id} />}
        ListFooterComponent={<BottomSpacer />}
      />
      <ArtworkHeader title={venue.name} isSolid={isSolid}>
        <FavoriteButton targetType="venue" target={venue} />
      </ArtworkHeader>
    </Screen>
  );
}
