import type { ReactElement } from 'react';
import { fitFontSize, TITLE_LINE_HEIGHT_RATIO, type TextBox } from '../../../domain/storyLayout';
import { AppText, type AppTextProps } from '../../../theme/AppText';

const DIMMED_OPACITY = 0.78;

interface StoryTextProps extends AppTextProps {
  fontSize: number;
  /** Translucent text suits any backdrop, which the theme's gray does not. */
  isDimmed?: boolean;
}

/** Text of a story image: one line by default, at a size that the system's text size leaves alone. */
export function StoryText({
  fontSize,
  isDimmed,
  style,
  ...textProps
}: StoryTextProps): ReactElement | null {
  if (!textProps.children) {
    return null;
  }
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      variant="bodyStrong"
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.25), opacity }, style]}
      {...textProps}
    />
  );
}

interface StoryTitleProps {
  title: string;
  box: TextBox;
  numberOfLines: number;
  isStruckThrough?: boolean;
}

export function StoryTitle({
  title,
  box,
  numberOfLines,
  isStruckThrough,
}: StoryTitleProps): ReactElement {
  const fontSize = fitFontSize(title, box);
  const lineHeight = Math.round(fontSize * TITLE_LINE_HEIGHT_RATIO);
  const textDecorationLine = isStruckThrough ? 'line-through' : 'none';
  return (
    <StoryText
      variant="display"
      fontSize={fontSize}
      numberOfLines={numberOfLines}
      style={{ lineHeight, letterSpacing: fontSize * -0.02, textDecorationLine }}
    >
      {title}
    </StoryText>
  );
}
