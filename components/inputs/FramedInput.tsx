import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TEXT_VARIANTS } from '../../theme/metrics';
import { InputFrame } from './Field';

export interface FramedInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input whose frame shows focus and errors. */
export function FramedInput({
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FramedInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'outline';
  return (
    <InputFrame $borderColor={hasError ? 'error' : validBorderColor}>
      {leading}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const { fontFamily, fontSize } = TEXT_VARIANTS.body;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    fontFamily,
    fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 260, paddingVertical: 12, textAlignVertical: 'top' },
});
