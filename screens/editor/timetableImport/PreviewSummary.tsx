import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { TimetableImportResult } from '../../../domain/editor/types';
import { formatNameList, formatTimeZoneNote } from '../../../formatters/editor';
import { formatCount } from '../../../formatters/text';
import { AppText } from '../../../theme/AppText';
import { Card, Column, Inset, WrappingRow } from '../../../theme/primitives';
import type { ColorName } from '../../../theme/themes';

function CountCell({
  label,
  count,
  color,
}: {
  label: string;
  count: number;
  color: ColorName;
}): ReactElement {
  return (
    <Cell accessible aria-label={`${count} ${label}`}>
      <AppText variant="heading" color={count > 0 ? color : 'textSecondary'}>
        {count}
      </AppText>
      <AppText variant="badge" color="textSecondary">
        {label}
      </AppText>
    </Cell>
  );
}

function NewNames({ noun, names }: { noun: string; names: string[] }): ReactElement | null {
  if (names.length === 0) {
    return null;
  }
  return (
    <Column>
      <AppText variant="label" color="textSecondary">
        {formatCount(names.length, `new ${noun}`)}
      </AppText>
      <AppText variant="caption">{formatNameList(names)}</AppText>
    </Column>
  );
}

export function PreviewSummary({
  result,
  isPublished,
}: {
  result: TimetableImportResult;
  isPublished: boolean;
}): ReactElement {
  return (
    <Inset $gap={12} style={{ paddingTop: 12 }}>
      <Card>
        <WrappingRow $gap={8}>
          <CountCell label="added" count={result.addedCount} color="accent" />
          <CountCell label="changed" count={result.changedCount} color="warning" />
          <CountCell label="removed" count={result.removedCount} color="error" />
          <CountCell label="unchanged" count={result.unchangedCount} color="textPrimary" />
        </WrappingRow>
      </Card>
      <AppText variant="caption" color="textSecondary">
        {formatTimeZoneNote(result.timeZone)}
        {isPublished
          ? ' The festival is published, so applying notifies the members it affects.'
          : ' The festival is a draft, so its new days and artists are drafts too.'}
        {result.retainedCount > 0 &&
          ` We keep ${formatCount(result.retainedCount, 'set')} that a row with an error may mean.`}
      </AppText>
      <NewNames noun="stage" names={result.newStageNames} />
      <NewNames noun="artist" names={result.newArtistNames} />
    </Inset>
  );
}

const Cell = styled.View`
  flex-grow: 1;
  align-items: center;
`;
