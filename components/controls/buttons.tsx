import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Of the fill, the border or the text, by kind of button. */
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Limits the label's growth with the system's text size. */
  maxFontSizeMultiplier?: number;
}

/** A label with its handler, for components that render the button themselves. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

function FramedButton({
  label,
  icon,
  color = 'accent',
  isBusy,
  isFilled,
  onPress,
  maxFontSizeMultiplier,
  ...touchableProps
}: ButtonProps & { isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  const filledTextColor = color === 'accent' ? 'onAccent' : 'background';
  const textColor = isFilled ? filledTextColor : 'textPrimary';
  return (
    <Frame
      $color={colors[color]}
      $isFilled={isFilled}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[textColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={textColor} />
      )}
      <AppText
        variant="bodyStrong"
        color={textColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </Frame>
  );
}

/** The main action. A screen has at most one. */
export function FilledButton(props: ButtonProps): ReactElement {
  return <FramedButton {...props} isFilled />;
}

export function OutlineButton(props: ButtonProps): ReactElement {
  return <FramedButton {...props} isFilled={false} />;
}

export function TextButton({
  label,
  icon,
  color = 'accent',
  maxFontSizeMultiplier,
  ...touchableProps
}: Omit<ButtonProps, 'isBusy'>): ReactElement {
  return (
    <TextTarget {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
    </TextTarget>
  );
}

const TextTarget = styled(Touchable)`
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
`;

const Frame = styled(TextTarget)<{ $color: string; $isFilled: boolean }>`
  min-height: 48px;
  padding: 8px 14px;
  border: 2px solid ${({ $color }) => $color};
  border-radius: ${RADIUS.control}px;
  background-color: ${({ $color, $isFilled }) => ($isFilled ? $color : 'transparent')};
`;
