import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { HEADER_HEIGHT, RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { TextButton, type ButtonAction } from '../controls/buttons';
import { Icon } from '../controls/Icon';

/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = HEADER_HEIGHT + 24;

function renderToast({
  type,
  text1,
  props: { action },
  isVisible,
}: ToastConfigParams<{ action?: ButtonAction }>): ReactElement | null {
  if (!text1) {
    return null;
  }
  const isError = type === 'error';
  return (
    <Container role="alert" aria-hidden={!isVisible} $gap={12}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
        size={20}
        color={isError ? 'error' : 'accent'}
      />
      <Message variant="caption">{text1}</Message>
      {action && isVisible && (
        <TextButton
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Container>
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export function ToastHost({ position = 'top' }: { position?: 'top' | 'bottom' }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position={position}
      topOffset={top + 8}
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

const Container = styled(Row)`
  align-self: stretch;
  margin: 0 ${SCREEN_MARGIN}px;
  padding: 2px 14px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 12px 0;
`;
