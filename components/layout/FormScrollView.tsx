import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

/** Leaves room for the field's error or hint. */
const INPUT_BOTTOM_MARGIN = 32;

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'style'
> {
  ref?: Ref<ScrollView>;
}

/** Scrolls the focused input into view when the keyboard opens and shrinks the viewport. */
export function FormScrollView({
  ref,
  style,
  contentContainerStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The declared return type omits null.
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (!input || !contentRef.current) {
        return;
      }
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + INPUT_BOTTOM_MARGIN - viewportRef.current.height;
        if (viewportRef.current.offset < minOffset) {
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
