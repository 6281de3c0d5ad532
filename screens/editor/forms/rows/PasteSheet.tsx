import { useState, type ReactElement } from 'react';
import { FilledButton, OutlineButton } from '../../../../components/controls/buttons';
import { TextField } from '../../../../components/inputs/TextField';
import { Sheet, type SheetProps } from '../../../../components/sheets/Sheet';
import type { PasteResult } from '../../../../domain/editor/types';
import { formatCount } from '../../../../formatters/text';
import { Column } from '../../../../theme/primitives';

const MAX_TEXT_LENGTH = 100_000;

interface PasteSheetProps<Row> extends SheetProps {
  placeholder: string;
  parseText: (text: string) => PasteResult<Row>;
  rowNoun: string;
  /** The number of rows that the list already has. */
  rowCount: number;
  maxRowCount: number;
  onSubmit: (rows: Row[], mode: 'append' | 'replace') => void;
}

/** Closing the sheet keeps its text for the next time it opens. */
export function PasteSheet<Row>({
  placeholder,
  parseText,
  rowNoun,
  rowCount,
  maxRowCount,
  onSubmit,
  ...sheetProps
}: PasteSheetProps<Row>): ReactElement {
  const [text, setText] = useState('');
  const { rows, error }: PasteResult<Row> =
    text.length > MAX_TEXT_LENGTH
      ? { rows: [], error: `Paste at most ${MAX_TEXT_LENGTH.toLocaleString()} characters` }
      : parseText(text);
  const isOverLimit = rowCount + rows.length > maxRowCount;
  const limitError = `That would make ${formatCount(rowCount + rows.length, rowNoun)}. The limit is ${maxRowCount}.`;

  function submitRows(mode: 'append' | 'replace'): void {
    onSubmit(rows, mode);
    setText('');
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Column $gap={16}>
        <TextField
          label={`One ${rowNoun} a line`}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={placeholder}
          value={text}
          error={isOverLimit ? limitError : error}
          onChangeText={setText}
        />
        <Column $gap={8}>
          <FilledButton
            label={rows.length > 0 ? `Add ${formatCount(rows.length, rowNoun)}` : 'Add'}
            disabled={rows.length === 0 || isOverLimit}
            onPress={() => submitRows('append')}
          />
          {rowCount > 0 && (
            <OutlineButton
              label={`Replace the current ${formatCount(rowCount, rowNoun)}`}
              color="outline"
              disabled={rows.length === 0 || rows.length > maxRowCount}
              onPress={() => submitRows('replace')}
            />
          )}
        </Column>
      </Column>
    </Sheet>
  );
}
