import { useState } from 'react';
import {
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
  type FieldArray,
  type FieldValues,
} from 'react-hook-form';
import { showToast } from '../../../../components/states/toasts';
import type { RowsDescriptor, RowSummary } from '../fieldDescriptors';
import { useApplyEdits } from '../fields/useField';

export interface RowState extends RowSummary {
  index: number;
  isExpanded: boolean;
  /** The first error of the row's fields. */
  error: string | undefined;
}

interface Rows<Values extends FieldValues> {
  rows: RowState[];
  listError: string | undefined;
  toggleRow: (row: RowState) => void;
  addRow: () => void;
  removeRow: (row: RowState) => void;
  moveRowUp: (row: RowState) => void;
  insertPastedRows: (rows: FieldArray<Values>[], mode: 'append' | 'replace') => void;
}

/** Binds `descriptor` to the surrounding form. At most one row is expanded, and only it has inputs. */
export function useRows<Values extends FieldValues>(
  descriptor: RowsDescriptor<Values>,
): Rows<Values> {
  const { name, rowNoun, getRowFields, summarizeRows, createRow } = descriptor;
  const { control, getValues, getFieldState } = useFormContext<Values>();
  const fieldArray = useFieldArray<Values>({ control, name });
  const applyEdits = useApplyEdits<Values>();
  const summaries = useWatch({ control, compute: summarizeRows });
  const formState = useFormState({ control, name });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const { error } = getFieldState(name, formState);

  function findRowError(index: number): string | undefined {
    return getRowFields(index)
      .map(field => getFieldState(field.name, formState).error?.message)
      .find(Boolean);
  }

  return {
    rows: summaries.map((summary, index) => ({
      ...summary,
      title: summary.title.trim() || `New ${rowNoun}`,
      index,
      isExpanded: index === expandedIndex,
      error: error && findRowError(index),
    })),
    listError: error?.message ?? error?.root?.message,
    toggleRow: ({ index, isExpanded }) => setExpandedIndex(isExpanded ? null : index),
    addRow() {
      fieldArray.append(createRow(getValues()), {
        focusName: getRowFields(summaries.length)[0]?.name,
      });
      setExpandedIndex(summaries.length);
    },
    removeRow({ index, title }) {
      const rowValues: FieldArray<Values>[] = getValues(name);
      const removedRows = rowValues.slice(index, index + 1);
      setExpandedIndex(null);
      fieldArray.remove(index);
      showToast(`Removed “${title}”`, {
        label: 'Undo',
        onPress() {
          setExpandedIndex(null);
          fieldArray.insert(index, removedRows, { shouldFocus: false });
        },
      });
    },
    moveRowUp({ index }) {
      setExpandedIndex(null);
      if (descriptor.moveRowUp) {
        applyEdits(descriptor.moveRowUp(getValues(), index));
      } else {
        fieldArray.swap(index - 1, index);
      }
    },
    insertPastedRows(pastedRows, mode) {
      setExpandedIndex(null);
      if (mode === 'append') {
        fieldArray.append(pastedRows, { shouldFocus: false });
      } else {
        fieldArray.replace(pastedRows);
      }
    },
  };
}
