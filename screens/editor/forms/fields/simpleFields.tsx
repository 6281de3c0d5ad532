import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Toggle } from '../../../../components/controls/Toggle';
import { SelectField } from '../../../../components/inputs/SelectField';
import { TextField } from '../../../../components/inputs/TextField';
import { OptionSheet } from '../../../../components/sheets/OptionSheet';
import { AppText } from '../../../../theme/AppText';
import { Row } from '../../../../theme/primitives';
import type { ChoiceDescriptor, TextDescriptor, ToggleDescriptor } from '../fieldDescriptors';
import { useField } from './useField';

export function TextInputField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: TextDescriptor<Values>;
}): ReactElement {
  const { value, setValue, fieldProps, registerInput } = useField(descriptor);
  return (
    <TextField
      {...fieldProps}
      {...descriptor.inputProps}
      ref={registerInput}
      value={value}
      onChangeText={setValue}
    />
  );
}

export function ChoiceField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: ChoiceDescriptor<Values>;
}): ReactElement {
  const { value, setValue, fieldProps } = useField(descriptor);
  const [isOpen, setIsOpen] = useState(false);
  const { label, options } = descriptor;
  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isOpen}
        options={options}
        value={value}
        onChange={setValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function ToggleField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: ToggleDescriptor<Values>;
}): ReactElement {
  const { value, setValue } = useField(descriptor);
  return (
    <Row $gap={12}>
      <Toggle label={descriptor.label} isOn={value} onChange={setValue} />
      <AppText aria-hidden variant="bodyStrong">
        {descriptor.label}
      </AppText>
    </Row>
  );
}
