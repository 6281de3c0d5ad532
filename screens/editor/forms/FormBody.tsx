import { Fragment, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { FormScrollView } from '../../../components/layout/FormScrollView';
import type { EntitySummary } from '../../../domain/editor/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { DuplicateWarning } from './DuplicateWarning';
import { listFields, type FieldDescriptor, type FormItem } from './fieldDescriptors';
import { ValueField } from './fields/ValueField';
import { RowsField } from './rows/RowsField';

/** Fields of a group that would be narrower than this, at the default text size, wrap instead. */
const MIN_FIELD_WIDTH = 150;

interface FormBodyProps<Values extends FieldValues> {
  items: FormItem<Values>[];
  editedSummary: EntitySummary | undefined;
  /** Blocks touches: the screen closes after a save, which would lose an edit made during it. */
  isDisabled: boolean;
  header: ReactNode;
  footer: ReactNode;
}

function FieldCell<Values extends FieldValues>({
  field,
}: {
  field: FieldDescriptor<Values>;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={field.kind !== 'image' && [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
    >
      {field.kind === 'rows' ? <RowsField descriptor={field} /> : <ValueField descriptor={field} />}
    </View>
  );
}

/** The scrolling part of a form. After a failed save it scrolls to the first line with an error. */
export function FormBody<Values extends FieldValues>({
  items,
  editedSummary,
  isDisabled,
  header,
  footer,
}: FormBodyProps<Values>): ReactElement {
  const navigation = useAppNavigation();
  const { control, getFieldState } = useFormContext<Values>();
  const { submitCount } = useFormState({ control });
  const scrollViewRef = useRef<ScrollView>(null);
  const lineOffsetsRef = useRef(new Map<number, number>());

  useEffect(() => {
    const invalidIndex = items.findIndex(item =>
      listFields([item]).some(field => getFieldState(field.name).invalid),
    );
    const offset = lineOffsetsRef.current.get(invalidIndex);
    if (submitCount > 0 && offset !== undefined) {
      scrollViewRef.current?.scrollTo({ y: offset - SCREEN_MARGIN, animated: false });
    }
  }, [getFieldState, items, submitCount]);

  function renderLine(item: FormItem<Values>, index: number): ReactElement {
    if (item.kind === 'component') {
      return <item.Component key={index} />;
    }
    const fields = listFields([item]);
    const nameField = fields
      .filter(field => field.kind === 'text')
      .find(field => field.duplicateType);
    return (
      <Fragment key={index}>
        <View
          style={styles.line}
          onLayout={({ nativeEvent }) => lineOffsetsRef.current.set(index, nativeEvent.layout.y)}
        >
          {fields.map(field => (
            <FieldCell key={field.name} field={field} />
          ))}
        </View>
        {nameField && (
          <DuplicateWarning
            descriptor={nameField}
            editedSummary={editedSummary}
            actionLabel="Open"
            onChoose={({ entityType, id }) =>
              navigation.push('EditorForm', { entityType, entityId: id })
            }
          />
        )}
      </Fragment>
    );
  }

  return (
    <FormScrollView
      ref={scrollViewRef}
      style={isDisabled && styles.disabled}
      contentContainerStyle={styles.content}
    >
      {header}
      {items.map(renderLine)}
      {footer}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 32 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 16 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
