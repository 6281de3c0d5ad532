import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { AlbumRow } from '../../components/albums/AlbumRow';
import { AlbumTile } from '../../components/albums/AlbumTile';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { PageFooter } from '../../components/states/PageFooter';
import { useAppSelector } from '../../hooks/useStore';
import { selectAlbumFilters } from '../../store/albums/albumFeedSlice';
import { selectUnseenAlbumIds } from '../../store/albums/albumSelectors';
import { selectToday } from '../../store/deviceSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AlbumFeedEmptyState } from './AlbumFeedEmptyState';
import { AlbumFeedSkeleton } from './AlbumFeedSkeleton';
import { buildFeedRows, type FeedRow } from './buildFeedRows';
import { useAlbumFeed, type ReleaseTab } from './useAlbumFeed';
import { useAlbumLayout } from './useAlbumLayout';
import { WideAlbumTile } from './WideAlbumTile';

const TILE_GAP = 12;

export interface AlbumFeedProps {
  tab: ReleaseTab;
  query: string;
  onChangeTab: (tab: ReleaseTab) => void;
}

export function AlbumFeed({ tab, query, onChangeTab }: AlbumFeedProps): ReactElement {
  const today = useAppSelector(selectToday);
  const filters = useAppSelector(selectAlbumFilters);
  const { isGrid } = useAlbumLayout();
  const unseenAlbumIds = useAppSelector(selectUnseenAlbumIds);
  const { albums, olderPages } = useAlbumFeed(tab, query);
  const rows = useMemo(() => buildFeedRows(albums, today, isGrid ? 2 : 1), [albums, isGrid, today]);
  const unseenCount = albums.filter(album => unseenAlbumIds.includes(album.id)).length;

  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [filters, isGrid, query, tab],
  );

  function renderRow({ item: row, index }: ListRenderItemInfo<FeedRow>): ReactElement {
    if (row.kind === 'heading') {
      const note =
        index === 0 && unseenCount > 0 ? `${unseenCount} new since your last visit` : undefined;
      return <SectionHeader title={row.title} note={note} isFirst={isGrid || index === 0} />;
    }
    if (row.kind === 'wideAlbum') {
      return <WideAlbumTile album={row.album} isUnseen={unseenAlbumIds.includes(row.album.id)} />;
    }
    const albumProps = row.albums.map(album => ({
      album,
      isUnseen: unseenAlbumIds.includes(album.id),
    }));
    // Keys are column indexes, so that a recycled row keeps its views.
    return isGrid ? (
      <GridRow>
        {albumProps.map((props, columnIndex) => (
          <GridCell key={columnIndex}>
            <AlbumTile {...props} />
          </GridCell>
        ))}
      </GridRow>
    ) : (
      <>
        {albumProps.map((props, columnIndex) => (
          <AlbumRow key={columnIndex} {...props} />
        ))}
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<SyncRefreshControl />}
      onEndReached={olderPages.loadNextPage}
      onEndReachedThreshold={2}
      ListEmptyComponent={
        olderPages.status === 'loading' ? (
          <AlbumFeedSkeleton />
        ) : (
          <AlbumFeedEmptyState tab={tab} query={query} onChangeTab={onChangeTab} />
        )
      }
      ListFooterComponent={<PageFooter subject="older releases" pages={olderPages} />}
    />
  );
}

const GridRow = styled.View`
  flex-direction: row;
  padding: 0 ${SCREEN_MARGIN - TILE_GAP / 2}px 16px;
`;

const GridCell = styled.View`
  width: 50%;
  padding: 0 ${TILE_GAP / 2}px;
`;
