import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { Divider } from '../../theme/primitives';
import type { ChoiceProps } from './choices';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Tab
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              $isSelected={isSelected}
              onPress={() => onChange(option.value)}
            >
              <AppText variant="bodyStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </Tab>
          );
        })}
      </ScrollView>
      <Divider />
    </View>
  );
}

const Tab = styled(Touchable)<{ $isSelected: boolean }>`
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
  border-bottom-width: 3px;
  border-bottom-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

const styles = StyleSheet.create({ tabs: { gap: 22, paddingHorizontal: SCREEN_MARGIN } });
