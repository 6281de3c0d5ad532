import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ArtistRow } from '../../components/artists/ArtistRow';
import type { ButtonAction } from '../../components/controls/buttons';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { MessageState } from '../../components/states/MessageState';
import { RowsSkeleton } from '../../components/states/skeletons';
import { VenueRow } from '../../components/venues/VenueRow';
import { MAX_RESULTS_PER_GROUP } from '../../domain/catalogSearch';
import { buildResultRows, type HeadingRow, type ResultRow } from './buildResultRows';
import { CachedResultsNotice } from './CachedResultsNotice';
import type { Search } from './useSearch';

function NoResults({ status }: Pick<Search, 'status'>): ReactElement {
  if (status === 'pending' || status === 'slow') {
    return <RowsSkeleton />;
  }
  return (
    <MessageState
      icon="magnify"
      title="Nothing found."
      message={
        status === 'complete'
          ? 'Check the spelling, or try part of a name.'
          : 'There may be more once you’re connected.'
      }
    />
  );
}

export function SearchResultList({
  query,
  search,
}: {
  query: string;
  search: Search;
}): ReactElement {
  const [expansion, setExpansion] = useState({ query, titles: [] as string[] });
  const expandedTitles = expansion.query === query ? expansion.titles : [];

  const listRef = useRef<FlashListRef<ResultRow>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function getHeadingAction(heading: HeadingRow): ButtonAction | undefined {
    if (heading.expansion === 'fixed') {
      return undefined;
    }
    const expandLabel = `${heading.resultCount < MAX_RESULTS_PER_GROUP ? 'All' : 'Top'} ${heading.resultCount}`;
    return {
      label: heading.expansion === 'expanded' ? 'Show fewer' : expandLabel,
      onPress: () => setExpansion({ query, titles: xor(expandedTitles, [heading.title]) }),
    };
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<ResultRow>): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <SectionHeader title={row.title} action={getHeadingAction(row)} isFirst={index === 0} />
        );
      case 'performance':
        return <PerformanceRow performance={row.entity} />;
      case 'artist':
        return <ArtistRow artist={row.entity} />;
      case 'venue':
        return <VenueRow venue={row.entity} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={buildResultRows(search.results, expandedTitles)}
      renderItem={renderRow}
      keyExtractor={row => (row.kind === 'heading' ? row.title : row.entity.id)}
      getItemType={row => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<CachedResultsNotice status={search.status} retry={search.retry} />}
      ListEmptyComponent={<NoResults status={search.status} />}
      ListFooterComponent={<BottomSpacer />}
    />
  );
}
