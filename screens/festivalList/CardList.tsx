import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { IconName } from '../../components/controls/Icon';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { MessageState } from '../../components/states/MessageState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  emptyState: { icon: IconName; title: string; message: string };
}

/** Full-width cards, or an empty state that leads to Calendar. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <Cell>{renderCard(item)}</Cell>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      ListEmptyComponent={
        <MessageState
          {...emptyState}
          action={{
            label: 'Browse all shows',
            onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
          }}
        />
      }
    />
  );
}

const Cell = styled.View`
  padding: 8px ${SCREEN_MARGIN}px 16px;
`;
