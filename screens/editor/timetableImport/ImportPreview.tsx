import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../../components/controls/Icon';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import type { TimetableImportResult } from '../../../domain/editor/types';
import { AppText } from '../../../theme/AppText';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { Fill, Row } from '../../../theme/primitives';
import type { ColorName } from '../../../theme/themes';
import { buildPreviewRows, type PreviewEntry, type PreviewRow } from './buildPreviewRows';
import { PreviewSummary } from './PreviewSummary';

const ENTRY_ICONS: Record<PreviewEntry['kind'], { name: IconName; color: ColorName }> = {
  error: { name: 'alert-circle-outline', color: 'error' },
  removed: { name: 'minus-circle-outline', color: 'error' },
  changed: { name: 'clock-edit-outline', color: 'warning' },
  added: { name: 'plus-circle-outline', color: 'accent' },
};

interface ImportPreviewProps {
  result: TimetableImportResult;
  timetableText: string;
  isPublished: boolean;
}

function renderRow({ item: row }: ListRenderItemInfo<PreviewRow>): ReactElement {
  if (row.kind === 'heading') {
    return <SectionHeader title={row.title} note={String(row.entryCount)} />;
  }
  return (
    <Entry $gap={12}>
      <Icon {...ENTRY_ICONS[row.kind]} size={22} />
      <Fill>
        <AppText variant={row.kind === 'error' ? 'captionStrong' : 'bodyStrong'}>
          {row.title}
        </AppText>
        <AppText
          variant="caption"
          color={row.kind === 'changed' ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {row.detail}
        </AppText>
        {row.previousDetail ? (
          <AppText variant="caption" color="textSecondary">{`Was ${row.previousDetail}`}</AppText>
        ) : null}
        {row.note ? (
          <AppText variant="caption" color="warning">
            {row.note}
          </AppText>
        ) : null}
      </Fill>
    </Entry>
  );
}

export function ImportPreview({
  result,
  timetableText,
  isPublished,
}: ImportPreviewProps): ReactElement {
  const rows = useMemo(() => buildPreviewRows(result, timetableText), [result, timetableText]);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      getItemType={row => row.kind}
      ListHeaderComponent={<PreviewSummary result={result} isPublished={isPublished} />}
    />
  );
}

const Entry = styled(Row)`
  align-items: flex-start;
  padding: 4px ${SCREEN_MARGIN}px 12px;
`;
