import { FlashList } from '@shopify/flash-list';
import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { NewsRow } from '../../components/news/NewsRow';
import { LoadErrorState } from '../../components/states/errorStates';
import { MessageState } from '../../components/states/MessageState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { PageFooter } from '../../components/states/PageFooter';
import { usePages, type Pages } from '../../hooks/usePages';
import { useAppSelector } from '../../hooks/useStore';
import { useTabAction } from '../../hooks/useTabAction';
import type { NewsSummary } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { selectNewsById } from '../../store/catalog/catalogSelectors';
import { Screen } from '../../theme/primitives';
import { getNewsArtwork, selectListedNewsById } from './listedNews';
import { ParagraphsSkeleton } from './ParagraphsSkeleton';

/** Returns the news, newest first: the synced items at once, then older ones by page. */
function useNewsPages(): Pages<NewsSummary> {
  const syncedNewsById = useAppSelector(selectNewsById);
  const pages = usePages(catalogApi.useGetNewsPagesInfiniteQuery({}));
  const items = useMemo(() => {
    const newsItems = uniqBy([...Object.values(syncedNewsById), ...pages.items], ({ id }) => id);
    return orderBy(newsItems, ['publishedAt'], ['desc']);
  }, [pages.items, syncedNewsById]);
  return { ...pages, items };
}

function NoNews({ pages }: { pages: Pages<NewsSummary> }): ReactElement {
  const homeAction = useTabAction('See what’s on', 'Home');
  switch (pages.status) {
    case 'loading':
      return <ParagraphsSkeleton paragraphCount={7} />;
    case 'error':
      return <LoadErrorState subject="the news" onRetry={pages.retry} />;
    case 'idle':
      return (
        <MessageState
          icon="newspaper-variant-outline"
          title="No news yet"
          message="Lineup announcements and stories from the scene will appear here."
          action={homeAction}
        />
      );
  }
}

export function NewsListScreen(): ReactElement {
  const pages = useNewsPages();
  const listedNewsById = useAppSelector(selectListedNewsById);
  return (
    <Screen>
      <StackHeader title="News" />
      <OfflineBanner />
      <FlashList
        data={pages.items}
        renderItem={({ item }) => (
          <NewsRow newsItem={item} artwork={getNewsArtwork(listedNewsById[item.id])} />
        )}
        keyExtractor={newsItem => newsItem.id}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<SyncRefreshControl />}
        onEndReached={pages.loadNextPage}
        ListEmptyComponent={<NoNews pages={pages} />}
        ListFooterComponent={
          <>
            {pages.items.length > 0 && <PageFooter subject="older news" pages={pages} />}
            <BottomSpacer />
          </>
        }
      />
    </Screen>
  );
}
