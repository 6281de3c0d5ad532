import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { MessageState } from '../../components/states/MessageState';
import { PageFooter } from '../../components/states/PageFooter';
import type { Update } from '../../domain/updates';
import { usePages } from '../../hooks/usePages';
import { useTabAction } from '../../hooks/useTabAction';
import type { Page } from '../../services/api/types';
import { updatesApi } from '../../store/updates/updatesApi';
import { DeliveryWarnings } from './DeliveryWarnings';
import { UpdateRow } from './UpdateRow';
import { useMarkUpdatesRead } from './useMarkUpdatesRead';

type ListRow =
  { kind: 'heading'; title: string } | { kind: 'update'; update: Update; isNew: boolean };

function buildSection(title: string, updates: Update[], isNew: boolean): ListRow[] {
  const updateRows = updates.map((update): ListRow => ({ kind: 'update', update, isNew }));
  return updates.length > 0 ? [{ kind: 'heading', title }, ...updateRows] : [];
}

function buildRows(updates: Update[], newIds: string[]): ListRow[] {
  const [newUpdates, earlierUpdates] = partition(updates, update => newIds.includes(update.id));
  return [
    ...buildSection('New', newUpdates, true),
    ...buildSection('Earlier', earlierUpdates, false),
  ];
}

function renderRow({ item: row, index }: ListRenderItemInfo<ListRow>): ReactElement {
  return row.kind === 'heading' ? (
    <SectionHeader title={row.title} isFirst={index === 0} />
  ) : (
    <UpdateRow update={row.update} isNew={row.isNew} />
  );
}

export function UpdateList({ firstPage }: { firstPage: Page<Update> }): ReactElement {
  const homeAction = useTabAction('See what’s on', 'Home');
  const newIds = useMarkUpdatesRead();
  const olderPages = usePages(
    updatesApi.useGetOlderUpdatePagesInfiniteQuery(firstPage.nextCursor ?? skipToken),
  );
  const rows = useMemo(
    () => buildRows([...firstPage.items, ...olderPages.items], newIds),
    [firstPage.items, newIds, olderPages.items],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => (row.kind === 'heading' ? row.title : row.update.id)}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      onEndReached={olderPages.loadNextPage}
      ListHeaderComponent={DeliveryWarnings}
      ListEmptyComponent={
        <MessageState
          icon="bell-outline"
          title="No updates yet"
          message="Star artists, venues and shows. New dates, time changes and releases land here."
          action={homeAction}
        />
      }
      ListFooterComponent={
        <>
          <PageFooter subject="older updates" pages={olderPages} />
          <BottomSpacer />
        </>
      }
    />
  );
}
