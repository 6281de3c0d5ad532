import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN, TOAST_SHADOW } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { darkTheme, lightTheme } from '../../theme/themes';
import { TextButton, type ButtonAction } from '../controls/buttons';
import { Icon } from '../controls/Icon';
import { useHasBottomBar } from '../layout/bottomBarPresence';

/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_BAR_CLEARANCE = 64;

type ToastCardProps = ToastConfigParams<{ action?: ButtonAction }>;

function ToastCard({
  type,
  position,
  text1,
  props: { action },
  isVisible,
}: ToastCardProps): ReactElement | null {
  // A toast can outlive its screen, and the library reads `bottomOffset` only once.
  const isAboveBar = useHasBottomBar() && position === 'bottom';
  if (!text1) {
    return null;
  }
  const isError = type === 'error';
  return (
    <Container
      role="alert"
      aria-hidden={!isVisible}
      $gap={12}
      style={{ marginBottom: isAboveBar ? BOTTOM_BAR_CLEARANCE : 0, boxShadow: TOAST_SHADOW }}
    >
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

function renderToast(props: ToastCardProps): ReactElement {
  return <ToastCard {...props} />;
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

/** Toasts use the opposite theme, which sets them apart from cards. */
export function ToastHost({ position = 'top' }: { position?: 'top' | 'bottom' }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { isDark } = useTheme();
  return (
    <ThemeProvider theme={isDark ? lightTheme : darkTheme}>
      <Toast
        config={TOAST_RENDERERS}
        position={position}
        topOffset={top + 8}
        bottomOffset={bottom + SCREEN_MARGIN}
      />
    </ThemeProvider>
  );
}

const Container = styled(Row)`
  align-self: stretch;
  margin: 0 ${SCREEN_MARGIN}px;
  padding: 2px 14px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 12px 0;
`;
