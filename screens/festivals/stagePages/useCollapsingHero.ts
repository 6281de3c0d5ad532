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

interface HeroListProps<Row> {
  ref: RefObject<FlashListRef<Row> | null>;
  onLoad: () => void;
  onScroll: ((event: ScrollEvent) => void) | undefined;
}

/** Returns the props of a list under `hero`. The active list moves the hero; the others follow it. */
export function useHeroListProps<Row>(hero: CollapsingHero, isActive: boolean): HeroListProps<Row> {
  const { collapsibleHeight, scrollY, isCollapsed, setIsCollapsed } = hero;
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const duration = useMotionDuration();
  const collapseThreshold = collapsibleHeight / 2;

  useEffect(() => {
    if (isLoaded && isActive && listRef.current) {
      const toValue = Math.min(listRef.current.getAbsoluteLastScrollOffset(), collapsibleHeight);
      Animated.timing(scrollY, { toValue, duration, useNativeDriver: true }).start();
      setIsCollapsed(toValue > collapseThreshold);
    }
  }, [collapseThreshold, collapsibleHeight, duration, isActive, isLoaded, scrollY, setIsCollapsed]);

  useEffect(() => {
    const list = isLoaded && !isActive ? listRef.current : null;
    // A list that has scrolled past the hero keeps its position.
    if (list && Math.floor(list.getAbsoluteLastScrollOffset()) <= collapsibleHeight) {
      list.scrollToOffset({ offset: isCollapsed ? collapsibleHeight : 0, animated: false });
    }
  }, [collapsibleHeight, isActive, isCollapsed, isLoaded]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: ScrollEvent) =>
          setIsCollapsed(nativeEvent.contentOffset.y > collapseThreshold),
      }),
    [collapseThreshold, scrollY, setIsCollapsed],
  );

  return {
    ref: listRef,
    onLoad: () => setIsLoaded(true),
    onScroll: isActive ? onScroll : undefined,
  };
}
