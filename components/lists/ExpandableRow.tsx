import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { RADIUS } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';

interface ExpandableRowProps extends PropsWithChildren {
  /** Names `children` for screen readers, such as "lyrics of Gulls". */
  contentLabel: string;
  summary: ReactNode;
  /** A control of its own, between the summary and the chevron. */
  action?: ReactNode;
}

/** A row that opens in place to show `children`. */
export function ExpandableRow({
  contentLabel,
  summary,
  action,
  children,
}: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleExpansion = (): void => setIsExpanded(!isExpanded);
  return (
    <Container $isExpanded={isExpanded}>
      <Row>
        <Summary aria-expanded={isExpanded} onPress={toggleExpansion}>
          {summary}
        </Summary>
        {action}
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? 'Hide' : 'Show'} ${contentLabel}`}
          color="textSecondary"
          onPress={toggleExpansion}
        />
      </Row>
      {isExpanded && <Content>{children}</Content>}
    </Container>
  );
}

const Container = styled.View<{ $isExpanded: boolean }>`
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $isExpanded }) => ($isExpanded ? theme.colors.surface : 'transparent')};
`;

const Summary = styled(Touchable)`
  flex: 1;
  min-height: 52px;
  justify-content: center;
  padding: 8px 12px;
`;

const Content = styled.View`
  padding: 0 12px 12px;
`;
