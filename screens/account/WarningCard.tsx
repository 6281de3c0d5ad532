import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton, type ButtonAction } from '../../components/controls/buttons';
import { Icon, type IconName } from '../../components/controls/Icon';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';

interface WarningCardProps {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonAction;
}

/** A problem that `action` resolves. It includes the screen's side margins. */
export function WarningCard({ icon, title, message, action }: WarningCardProps): ReactElement {
  return (
    <Container $gap={12}>
      <Icon name={icon} size={20} color="warning" />
      <Body>
        <AppText variant="captionStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        <TextButton color="warning" {...action} />
      </Body>
    </Container>
  );
}

const Container = styled(Row)`
  align-items: flex-start;
  margin: 4px ${SCREEN_MARGIN}px 8px;
  padding: 12px 12px 0;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;

const Body = styled(Fill)`
  align-items: flex-start;
`;
