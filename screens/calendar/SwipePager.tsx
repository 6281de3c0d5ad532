import { useMemo, useState, type ReactElement } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useMotionDuration } from '../../hooks/useMotionDuration';

const MIN_DRAG_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 48;

interface SwipePagerProps {
  /** `pageOffset` is 0 for the current page, -1 for the previous one and 1 for the next. */
  renderPage: (pageOffset: number) => ReactElement;
  /** It must keep its identity during a drag, and give the pager a new `key`. */
  onSwipe: (pageOffset: number) => void;
}

/** An unbounded pager that is as tall as its current page. Adjacent pages exist only during a drag. */
export function SwipePager({ renderPage, onSwipe }: SwipePagerProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const duration = useMotionDuration();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);

  const panResponder = useMemo(() => {
    function animateToPage(pageOffset: number): void {
      Animated.timing(translateX, {
        toValue: -pageOffset * width,
        duration,
        useNativeDriver: true,
      }).start(() => (pageOffset === 0 ? setIsDragging(false) : onSwipe(pageOffset)));
    }

    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(MIN_DRAG_DISTANCE, Math.abs(dy)),
      onPanResponderGrant: () => setIsDragging(true),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderRelease: (_event, { dx }) =>
        animateToPage(Math.abs(dx) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => animateToPage(0),
    });
  }, [duration, onSwipe, translateX, width]);

  return (
    <View style={styles.viewport} {...panResponder.panHandlers}>
      <Animated.View style={{ transform: [{ translateX }] }}>
        {renderPage(0)}
        {isDragging &&
          [-1, 1].map(pageOffset => (
            <View key={pageOffset} style={[styles.adjacentPage, { left: pageOffset * width }]}>
              {renderPage(pageOffset)}
            </View>
          ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  adjacentPage: { position: 'absolute', top: 0, width: '100%' },
});
