import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TEXT_VARIANTS, type TextVariant } from './metrics';
import type { ColorName } from './themes';

/** Headings are large already, so they grow less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, heading: 1.6 };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
