import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../../components/controls/Icon';
import { AppText } from '../../../theme/AppText';
import { Card, Row } from '../../../theme/primitives';

/** A warning above `children`, which are the controls that resolve it. */
export function WarningCard({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>): ReactElement {
  return (
    <Container>
      <Row role="alert" $gap={8}>
        <Icon name={icon} size={18} color="warning" />
        <AppText variant="captionStrong" color="warning">
          {message}
        </AppText>
      </Row>
      {children}
    </Container>
  );
}

const Container = styled(Card)`
  padding-bottom: 4px;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;
