import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AlbumRow } from '../../components/albums/AlbumRow';
import { ArtistRow } from '../../components/artists/ArtistRow';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { MemberDataGate } from '../../components/states/MemberDataGate';
import { RowsSkeleton } from '../../components/states/skeletons';
import { VenueRow } from '../../components/venues/VenueRow';
import { useAppSelector } from '../../hooks/useStore';
import type { Favorite } from '../../services/api/types';
import {
  selectCurrentFavorites,
  selectFavoriteShowsByPeriod,
} from '../../store/account/favoriteSelectors';
import { FavoritesEmptyState } from './FavoritesEmptyState';

/** A string is a section heading. */
type FavoriteRow = Favorite | string;

function renderRow({ item: row, index }: ListRenderItemInfo<FavoriteRow>): ReactElement {
  if (typeof row === 'string') {
    return <SectionHeader title={row} isFirst={index === 0} />;
  }
  switch (row.targetType) {
    case 'artist':
      return <ArtistRow artist={row.target} />;
    case 'performance':
      return <PerformanceRow performance={row.target} />;
    case 'venue':
      return <VenueRow venue={row.target} />;
    case 'album':
      return <AlbumRow album={row.target} />;
  }
}

function buildSection(heading: string, favorites: Favorite[]): FavoriteRow[] {
  return favorites.length > 0 ? [heading, ...favorites] : [];
}

export function FavoriteList({ targetType }: Pick<Favorite, 'targetType'>): ReactElement {
  const favorites = useAppSelector(selectCurrentFavorites);
  const shows = useAppSelector(selectFavoriteShowsByPeriod);
  const rows = useMemo(
    () =>
      targetType === 'performance'
        ? [...buildSection('Upcoming', shows.upcoming), ...buildSection('Past', shows.past)]
        : favorites.filter(favorite => favorite.targetType === targetType),
    [favorites, shows, targetType],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (typeof row === 'string' ? row : row.targetId)}
      getItemType={row => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<SyncRefreshControl />}
      ListEmptyComponent={
        <MemberDataGate subject="your favorites" skeleton={<RowsSkeleton />}>
          <FavoritesEmptyState targetType={targetType} />
        </MemberDataGate>
      }
      ListFooterComponent={BottomSpacer}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8 } });
