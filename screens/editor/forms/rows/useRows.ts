import { useEffect, useState } from 'react';
import {
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
  type FieldArray,
  type FieldValues,
} from 'react-hook-form';
import { showToast } from '../../../../components/states/toasts';
import { formatCount } from '../../../../formatters/text';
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
  const { control, getValues, getFieldState, setFocus } = useFormContext<Values>();
  const fieldArray = useFieldArray<Values>({ control, name });
  const applyEdits = useApplyEdits<Values>();
  const summaries = useWatch({ control, compute: summarizeRows });
  const formState = useFormState({ control, name });
  const [expandedRow, setExpandedRow] = useState<{ index: number; isNew?: boolean } | null>(null);
  const { error } = getFieldState(name, formState);

  // `append` cannot focus a new row: `summaries`, and so its inputs, arrive one render later.
  const isNewRowRendered = expandedRow?.isNew && expandedRow.index < summaries.length;
  const focusName = isNewRowRendered ? getRowFields(expandedRow.index)[0]?.name : undefined;
  useEffect(() => {
    if (focusName) {
      setFocus(focusName);
    }
  }, [focusName, setFocus]);

  function findRowError(index: number): string | undefined {
    return getRowFields(index)
      .map(field => getFieldState(field.name, formState).error?.message)
      .find(Boolean);
  }

  function showUndoToast(message: string, undoChange: () => void): void {
    showToast(message, {
      label: 'Undo',
      onPress() {
        setExpandedRow(null);
        undoChange();
      },
    });
  }

  return {
    rows: summaries.map((summary, index) => ({
      ...summary,
      title: summary.title.trim() || `New ${rowNoun}`,
      index,
      isExpanded: index === expandedRow?.index,
      error: error && findRowError(index),
    })),
    listError: error?.message ?? error?.root?.message,
    toggleRow: ({ index, isExpanded }) => setExpandedRow(isExpanded ? null : { index }),
    addRow() {
      fieldArray.append(createRow(getValues()), { shouldFocus: false });
      setExpandedRow({ index: summaries.length, isNew: true });
    },
    removeRow({ index, title }) {
      const rowValues: FieldArray<Values>[] = getValues(name);
      const removedRows = rowValues.slice(index, index + 1);
      setExpandedRow(null);
      fieldArray.remove(index);
      showUndoToast(`Removed “${title}”`, () =>
        fieldArray.insert(index, removedRows, { shouldFocus: false }),
      );
    },
    moveRowUp({ index }) {
      setExpandedRow(null);
      if (descriptor.moveRowUp) {
        applyEdits(descriptor.moveRowUp(getValues(), index));
      } else {
        fieldArray.swap(index - 1, index);
      }
    },
    insertPastedRows(pastedRows, mode) {
      setExpandedRow(null);
      if (mode === 'append') {
        fieldArray.append(pastedRows, { shouldFocus: false });
        return;
      }
      const replacedRows: FieldArray<Values>[] = getValues(name);
      fieldArray.replace(pastedRows);
      showUndoToast(`Replaced ${formatCount(replacedRows.length, rowNoun)}`, () =>
        fieldArray.replace(replacedRows),
      );
    },
  };
}
