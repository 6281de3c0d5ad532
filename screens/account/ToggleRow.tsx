import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/controls/Icon';
import { Toggle } from '../../components/controls/Toggle';
import { AppText } from '../../theme/AppText';
import { Fill, Row } from '../../theme/primitives';

interface ToggleRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ icon, title, subtitle, ...toggleProps }: ToggleRowProps): ReactElement {
  return (
    <Container $gap={12}>
      <Icon name={icon} color="textSecondary" />
      <Fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Fill>
      <Toggle label={title} {...toggleProps} />
    </Container>
  );
}

const Container = styled(Row)`
  padding: 12px 0;
`;
