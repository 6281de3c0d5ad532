import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../theme/AppText';
import { Column, Fill, Row } from '../../../theme/primitives';
import type { FieldChange } from './describeChanges';

function ChangeSide({ lines, isNew }: { lines: string[]; isNew: boolean }): ReactElement | null {
  if (lines.length === 0) {
    return null;
  }
  return (
    <Side $gap={8}>
      <SideLabel variant="captionStrong" color={isNew ? 'accent' : 'textSecondary'}>
        {isNew ? 'Now' : 'Was'}
      </SideLabel>
      <Fill $gap={4}>
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant={isNew ? 'captionStrong' : 'caption'}
            color={isNew ? 'textPrimary' : 'textSecondary'}
            style={!isNew && { textDecorationLine: 'line-through' }}
          >
            {line}
          </AppText>
        ))}
      </Fill>
    </Side>
  );
}

/** The old and the new value of each changed field. */
export function ChangeReview({ changes }: { changes: FieldChange[] }): ReactElement[] {
  return changes.map(({ label, oldLines, newLines }) => (
    <Column key={label} $gap={4}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <ChangeSide lines={oldLines} isNew={false} />
      <ChangeSide lines={newLines} isNew />
      {oldLines.length + newLines.length === 0 && (
        <AppText variant="captionStrong">Changed</AppText>
      )}
    </Column>
  ));
}

const Side = styled(Row)`
  align-items: flex-start;
`;

const SideLabel = styled(AppText)`
  min-width: 36px;
`;
