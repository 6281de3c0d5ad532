import { xorBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Badge } from '../../../../components/controls/Badge';
import { IconButton } from '../../../../components/controls/IconButton';
import { SelectField } from '../../../../components/inputs/SelectField';
import type { EntitySummary } from '../../../../domain/editor/types';
import { formatReferenceWarning } from '../../../../formatters/editor';
import { AppText } from '../../../../theme/AppText';
import { Column, Fill, Row } from '../../../../theme/primitives';
import { SummaryArtwork } from '../../parts/SummaryArtwork';
import type { ReferenceDescriptor, ReferenceListDescriptor } from '../fieldDescriptors';
import { EntityPicker } from '../picker/EntityPicker';
import { useField } from './useField';

const ARTWORK_SIZE = 28;

export function ReferenceField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: ReferenceDescriptor<Values>;
}): ReactElement {
  const { label, entityType, isOptional } = descriptor;
  const { value, setValue, fieldProps } = useField(descriptor);
  const [isOpen, setIsOpen] = useState(false);
  const warning = value && formatReferenceWarning(value);

  function commitReference(summary: EntitySummary | null): void {
    setValue(summary);
    setIsOpen(false);
  }

  return (
    <Column $gap={4}>
      <SelectField
        {...fieldProps}
        valueText={value?.title ?? null}
        placeholder={isOptional ? 'None' : 'Choose'}
        leading={value && <SummaryArtwork summary={value} width={ARTWORK_SIZE} />}
        icon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {warning !== null && (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      )}
      <EntityPicker
        title={label}
        entityTypes={[entityType]}
        selection={value ? [value] : []}
        isVisible={isOpen}
        action={
          isOptional && value ? { label: 'Clear', onPress: () => commitReference(null) } : undefined
        }
        onChoose={commitReference}
        onClose={() => setIsOpen(false)}
      />
    </Column>
  );
}

export function ReferenceListField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: ReferenceListDescriptor<Values>;
}): ReactElement {
  const { value: selection, setValue, fieldProps } = useField(descriptor);
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  const toggleReference = (summary: EntitySummary): void =>
    setValue(xorBy(selection, [summary], ({ id }) => id));

  return (
    <View>
      <SelectField
        {...fieldProps}
        valueText={null}
        placeholder="Add"
        icon="plus"
        onPress={() => setIsOpen(true)}
      />
      {selection.map(summary => (
        <Row key={summary.id} $gap={8}>
          <SummaryArtwork summary={summary} width={ARTWORK_SIZE} />
          <Fill>
            <AppText numberOfLines={1}>{summary.title}</AppText>
          </Fill>
          <View>{!summary.published && <Badge label="Draft, not shown" tone="warning" />}</View>
          <IconButton
            icon="close"
            label={`Remove ${summary.title}`}
            color="textSecondary"
            onPress={() => toggleReference(summary)}
          />
        </Row>
      ))}
      <EntityPicker
        title={descriptor.label}
        entityTypes={descriptor.entityTypes}
        selection={selection}
        isVisible={isOpen}
        action={{ label: 'Done', onPress: closePicker }}
        onChoose={toggleReference}
        onClose={closePicker}
      />
    </View>
  );
}
