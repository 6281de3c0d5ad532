import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { BottomSpacer } from '../../../components/layout/BottomBar';
import { LoadErrorState } from '../../../components/states/errorStates';
import { PageFooter } from '../../../components/states/PageFooter';
import { RowsSkeleton } from '../../../components/states/skeletons';
import type { Pages } from '../../../hooks/usePages';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'refreshControl'> {
  /** Completes "Can’t load …". */
  subject: string;
  pages: Pages<Item>;
  emptyState: ReactElement;
}

/** A server list with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  subject,
  pages,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const emptyStatesByStatus = {
    loading: <RowsSkeleton />,
    error: <LoadErrorState subject={subject} onRetry={pages.retry} />,
    idle: emptyState,
  };
  return (
    <FlashList
      data={pages.items}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={emptyStatesByStatus[pages.status]}
      ListFooterComponent={
        <>
          {pages.items.length > 0 && <PageFooter subject={subject} pages={pages} />}
          <BottomSpacer />
        </>
      }
      {...listProps}
    />
  );
}
