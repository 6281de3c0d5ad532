import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../../theme/metrics';

const CARD_GAP = 12;

interface CardStripProps<Item> {
  label: string;
  items: Item[];
  /** A card's share of the screen's width. A single card takes the whole width. */
  widthFraction: number;
  initialIndex?: number;
  renderCard: (item: Item) => ReactElement;
}

/** Cards that scroll sideways and snap to the screen's margin. */
export function CardStrip<Item extends { id: string }>({
  label,
  items,
  widthFraction,
  initialIndex = 0,
  renderCard,
}: CardStripProps<Item>): ReactElement {
  const { width } = useSafeAreaFrame();
  const cardWidth =
    items.length > 1 ? Math.round(width * widthFraction) : width - 2 * SCREEN_MARGIN;
  const cellWidth = cardWidth + CARD_GAP;
  return (
    <FlatList
      horizontal
      aria-label={label}
      data={items}
      initialScrollIndex={initialIndex}
      initialNumToRender={3}
      windowSize={5}
      getItemLayout={(_items, index) => ({ index, length: cellWidth, offset: cellWidth * index })}
      snapToInterval={cellWidth}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: cellWidth }]}>{renderCard(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN - CARD_GAP / 2 },
  cell: { paddingHorizontal: CARD_GAP / 2 },
});
