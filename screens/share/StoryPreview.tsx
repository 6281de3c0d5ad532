import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { STORY_SIZE } from '../../domain/storyLayout';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';

/** Fits a story into the remaining space with a transform, which leaves its layout size alone. */
export function StoryPreview({ children }: PropsWithChildren): ReactElement {
  const [scale, setScale] = useState(0);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / STORY_SIZE.width, layout.height / STORY_SIZE.height));
  }

  return (
    <Area testID="storyPreviewArea" onLayout={updateScale}>
      {scale > 0 && (
        <View style={[styles.frame, { transform: [{ scale }] }]}>
          {children}
          <Outline style={StyleSheet.absoluteFill} />
        </View>
      )}
    </Area>
  );
}

const Area = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  margin: 4px ${SCREEN_MARGIN}px ${SCREEN_MARGIN}px;
`;

const Outline = styled.View`
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${RADIUS.sheet}px;
  pointer-events: none;
`;

const styles = StyleSheet.create({
  frame: { ...STORY_SIZE, position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.sheet },
});
