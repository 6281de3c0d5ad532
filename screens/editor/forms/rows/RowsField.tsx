import { sortBy, union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { OutlineButton, TextButton } from '../../../../components/controls/buttons';
import { SearchField } from '../../../../components/inputs/SearchField';
import { SectionHeader } from '../../../../components/lists/SectionHeader';
import { normalizeSearchText } from '../../../../domain/normalizeSearchText';
import { formatCount, joinDetails } from '../../../../formatters/text';
import { AppText } from '../../../../theme/AppText';
import { Column } from '../../../../theme/primitives';
import { FullBleed } from '../../parts/FullBleed';
import type { RowsDescriptor } from '../fieldDescriptors';
import { ValueField } from '../fields/ValueField';
import { EditableRow } from './EditableRow';
import { PasteSheet } from './PasteSheet';
import { useRows, type RowState } from './useRows';

/** A longer list gets a search field and renders in pages: a festival day can have 1,300 slots. */
const PAGE_SIZE = 25;

function filterRows(rows: RowState[], searchText: string): RowState[] {
  const query = normalizeSearchText(searchText);
  return query
    ? rows.filter(row => normalizeSearchText(joinDetails(row.title, row.detail)).includes(query))
    : rows;
}

export function RowsField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: RowsDescriptor<Values>;
}): ReactElement {
  const { label, rowNoun, maxRowCount, getRowFields, paste } = descriptor;
  const { rows, listError, toggleRow, addRow, removeRow, moveRowUp, insertPastedRows } =
    useRows(descriptor);
  const [searchText, setSearchText] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [isPasting, setIsPasting] = useState(false);

  const matchingRows = filterRows(rows, searchText);
  const invalidRows = rows.filter(row => row.error).slice(0, rowLimit);
  const pinnedRows = [...invalidRows, ...rows.filter(row => row.isExpanded)];
  const visibleRows = sortBy(union(matchingRows.slice(0, rowLimit), pinnedRows), ['index']);
  // A failed save scrolls to the list's heading, which can be far above the invalid row.
  const errorText = listError ?? (invalidRows[0] && `Check ${rowNoun} ${invalidRows[0].index + 1}`);
  const pasteLabel = `Paste ${label.toLowerCase()}`;

  return (
    <Column $gap={8}>
      <View>
        <FullBleed>
          <SectionHeader
            title={label}
            isFirst
            action={paste && { label: pasteLabel, onPress: () => setIsPasting(true) }}
          />
        </FullBleed>
        {errorText ? (
          <AppText role="alert" variant="caption" color="error">
            {errorText}
          </AppText>
        ) : null}
        {(rows.length > PAGE_SIZE || searchText !== '') && (
          <SearchField
            placeholder={`Search ${formatCount(rows.length, rowNoun)}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {visibleRows.map(row => (
          <EditableRow
            key={row.index}
            row={row}
            onToggle={toggleRow}
            onMoveUp={row.index > 0 && searchText === '' ? moveRowUp : undefined}
            onRemove={removeRow}
          >
            {getRowFields(row.index).map(field => (
              <ValueField key={field.name} descriptor={field} />
            ))}
          </EditableRow>
        ))}
      </View>
      {searchText !== '' && matchingRows.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          Nothing found.
        </AppText>
      )}
      {matchingRows.length > rowLimit && (
        <TextButton
          label={`Show more (${matchingRows.length - rowLimit} left)`}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
      <OutlineButton
        icon="plus"
        label={`Add ${rowNoun}`}
        color="outline"
        disabled={rows.length >= maxRowCount}
        onPress={addRow}
      />
      {paste && (
        <PasteSheet
          {...paste}
          title={pasteLabel}
          isVisible={isPasting}
          rowNoun={rowNoun}
          rowCount={rows.length}
          maxRowCount={maxRowCount}
          onSubmit={insertPastedRows}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Column>
  );
}
