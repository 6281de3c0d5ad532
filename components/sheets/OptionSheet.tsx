import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '../controls/choices';
import { RadioRow } from '../controls/RadioRow';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that closes when one of `options` is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & ChoiceProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <RadioRow
            key={index}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
