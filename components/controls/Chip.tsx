import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import type { ChoiceProps } from './choices';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  /** Marks a chip that opens a list of options. */
  hasMenu?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A choice among its neighbors. Pass `role="checkbox"` for one that toggles by itself. */
export function Chip({
  label,
  isSelected,
  icon,
  hasMenu,
  maxFontSizeMultiplier,
  ...touchableProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <Touchable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Face $gap={4} $isSelected={isSelected}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={18} color={color} />}
      </Face>
    </Touchable>
  );
}

/** A chip for each of `options`. Put it inside a row. */
export function OptionChips<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement[] {
  return options.map(option => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A row of chips that scrolls sideways from edge to edge. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const Face = styled(Row)<{ $isSelected: boolean }>`
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: 36px;
  justify-content: center;
  padding: 4px 12px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.textPrimary : theme.colors.surface)};
`;

const styles = StyleSheet.create({
  target: { paddingVertical: 4 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
