import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { SCREEN_MARGIN, type Spacing } from '../../theme/metrics';

/** The offset of the selected item from the left edge. Part of the previous item stays visible. */
const SELECTION_INSET = 72;

interface SelectionScrollerProps {
  role: 'radiogroup' | 'tablist';
  selectedIndex: number;
  gap: Spacing;
  children: ReactElement[];
}

function scrollToItem(scrollView: ScrollView | null, layout: LayoutRectangle | undefined): void {
  if (layout) {
    scrollView?.scrollTo({ x: Math.max(0, layout.x - SELECTION_INSET), animated: false });
  }
}

/** A row that scrolls sideways and keeps the child at `selectedIndex` in view. */
export function SelectionScroller({
  role,
  selectedIndex,
  gap,
  children,
}: SelectionScrollerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef<LayoutRectangle[]>([]);

  useEffect(() => {
    scrollToItem(scrollViewRef.current, layoutsRef.current[selectedIndex]);
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      onLayout={() => scrollToItem(scrollViewRef.current, layoutsRef.current[selectedIndex])}
      style={styles.row}
      contentContainerStyle={{ gap, paddingHorizontal: SCREEN_MARGIN }}
    >
      {children.map((child, index) => (
        <View
          key={child.key}
          onLayout={({ nativeEvent: { layout } }) => {
            layoutsRef.current[index] = layout;
            if (index === selectedIndex) {
              scrollToItem(scrollViewRef.current, layout);
            }
          }}
        >
          {child}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0, flexShrink: 0 } });
