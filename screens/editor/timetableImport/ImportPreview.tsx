import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import type { TimetableImportResult } from '../../../domain/editor/types';
import { buildPreviewRows, type PreviewRow } from './buildPreviewRows';
import { ErrorRow, SetRow } from './previewRows';
import { PreviewSummary } from './PreviewSummary';

interface ImportPreviewProps {
  result: TimetableImportResult;
  timetableText: string;
  isPublished: boolean;
}

export function ImportPreview({
  result,
  timetableText,
  isPublished,
}: ImportPreviewProps): ReactElement {
  const rows = useMemo(() => buildPreviewRows(result, timetableText), [result, timetableText]);

  function renderRow({ item: row }: ListRenderItemInfo<PreviewRow>): ReactElement {
    if (row.kind === 'heading') {
      return <SectionHeader title={row.title} note={String(row.entryCount)} />;
    }
    return row.kind === 'error' ? (
      <ErrorRow {...row} />
    ) : (
      <SetRow {...row} timeZone={result.timeZone} />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={row => row.kind}
      ListHeaderComponent={<PreviewSummary result={result} isPublished={isPublished} />}
    />
  );
}
