import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { TextButton, type ButtonAction } from '../controls/buttons';

interface SectionHeaderProps {
  title: ReactNode;
  note?: string;
  action?: ButtonAction;
  /** Omits the space that separates a section from the one above. */
  isFirst?: boolean;
}

export function SectionHeader({
  title,
  note,
  action,
  isFirst = false,
}: SectionHeaderProps): ReactElement {
  return (
    <Container $gap={12} $isFirst={isFirst}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textSecondary" align="right">
          {note}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} />}
    </Container>
  );
}

const Container = styled(Row)<{ $isFirst: boolean }>`
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: space-between;
  margin: ${({ $isFirst }) => ($isFirst ? 0 : 16)}px ${SCREEN_MARGIN}px 4px;
`;

const ActionButton = styled(TextButton)`
  justify-content: flex-end;
`;
