import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useMotionDuration } from '../../../hooks/useMotionDuration';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** A hero that lies over several lists, and scrolls away with the active one. */
export interface CollapsingHero {
  /** Each list starts with this much empty space. */
  collapsibleHeight: number;
  /** The offset of the active list. */
  scrollY: Animated.Value;
  translateY: Animated.AnimatedInterpolation<number>;
  /** Whether more than half of it has scrolled away. */
  isCollapsed: boolean;
  setIsCollapsed: (isCollapsed: boolean) => void;
}

export function useCollapsingHero(collapsibleHeight: number): CollapsingHero {
  const [scrollY] = useState(() => new Animated.Value(0));
  const [isCollapsed, setIsCollapsed] = useState(false);
  const translateY = useMemo(
    () =>
      scrollY.interpolate<number>({
        inputRange: [0, collapsibleHeight],
        outputRange: [0, -collapsibleHeight],
        extrapolate: 'clamp',
      }),
    [collapsibleHeight, scrollY],
  );
  return useMemo(
    () => ({ collapsibleHeight, scrollY, translateY, isCollapsed, setIsCollapsed }),
    [collapsibleHeight, isCollapsed, scrollY, translateY],
  );
}

interface HeroListOptions {
  isActive: boolean;
  /** Whether the list's initial scroll position is past the hero. */
  isInitiallyScrolled: boolean;
}

interface HeroListProps<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  onScroll: (event: ScrollEvent) => void;
}

/** Returns the props of a list under `hero`. The active list moves the hero; the others follow it. */
export function useHeroListProps<Row>(
  { collapsibleHeight, scrollY, isCollapsed, setIsCollapsed }: CollapsingHero,
  { isActive, isInitiallyScrolled }: HeroListOptions,
): HeroListProps<Row> {
  const listRef = useRef<FlashListRef<Row>>(null);
  const offsetRef = useRef(isInitiallyScrolled ? collapsibleHeight : 0);
  const duration = useMotionDuration();
  const collapseThreshold = collapsibleHeight / 2;

  useEffect(() => {
    if (isActive) {
      const toValue = Math.min(offsetRef.current, collapsibleHeight);
      Animated.timing(scrollY, { toValue, duration, useNativeDriver: true }).start();
      setIsCollapsed(toValue > collapseThreshold);
    }
  }, [collapseThreshold, collapsibleHeight, duration, isActive, scrollY, setIsCollapsed]);

  useEffect(() => {
    if (!isActive && offsetRef.current <= collapsibleHeight) {
      const offset = isCollapsed ? collapsibleHeight : 0;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }, [collapsibleHeight, isActive, isCollapsed]);

  const onScroll = useMemo(() => {
    const listener = ({ nativeEvent: { contentOffset } }: ScrollEvent): void => {
      offsetRef.current = contentOffset.y;
      if (isActive) {
        setIsCollapsed(contentOffset.y > collapseThreshold);
      }
    };
    return isActive
      ? Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
          useNativeDriver: true,
          listener,
        })
      : listener;
  }, [collapseThreshold, isActive, scrollY, setIsCollapsed]);

  return { ref: listRef, onScroll };
}
