import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { TextButton, type ButtonAction } from '../controls/buttons';

const BACKGROUNDS_BY_TONE = { warning: 'warningSurface', error: 'surface' } as const;

interface WarningCardProps extends ViewProps {
  icon?: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof BACKGROUNDS_BY_TONE;
  /** Resolves the problem. */
  action?: ButtonAction & { icon?: IconName };
  /** Adds a close button. */
  onDismiss?: () => void;
}

/** Describes a problem. `children` follow `message`. */
export function WarningCard({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  onDismiss,
  children,
  ...viewProps
}: WarningCardProps): ReactElement {
  const isTextOnly = !action && !children;
  return (
    <Container $background={BACKGROUNDS_BY_TONE[tone]} {...viewProps}>
      <Content
        $gap={12}
        style={[
          isTextOnly && styles.textOnly,
          action && styles.withAction,
          onDismiss && styles.withCloseButton,
        ]}
      >
        {icon && <Icon name={icon} size={isTextOnly ? 24 : 20} color={tone} />}
        <Body>
          <AppText variant="captionStrong" color={tone}>
            {title}
          </AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
          {children}
          {action && <TextButton color={tone} {...action} />}
        </Body>
      </Content>
      {onDismiss && (
        <IconButton icon="close" label={`Dismiss: ${title}`} color={tone} onPress={onDismiss} />
      )}
    </Container>
  );
}

/** A `WarningCard` with the screen's side margins. */
export const InsetWarningCard = styled(WarningCard)`
  margin: 8px ${SCREEN_MARGIN}px;
`;

const Container = styled(Row)<{ $background: ColorName }>`
  align-items: flex-start;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const Content = styled(Row)`
  flex: 1;
  align-items: flex-start;
  padding: 12px;
`;

const Body = styled(Fill)`
  align-items: flex-start;
`;

// A button's touch target replaces the padding on its side.
const styles = StyleSheet.create({
  textOnly: { alignItems: 'center' },
  withAction: { paddingBottom: 0 },
  withCloseButton: { paddingRight: 0 },
});
