import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useMotionDuration } from '../../hooks/useMotionDuration';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import { IconButton } from '../controls/IconButton';
import { ToastHost } from '../states/ToastHost';
import { useSheetQueue } from './useSheetQueue';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** The user asked to close: by the button, the backdrop or Android's back. */
  onClose: () => void;
  /** The native modal is dismissed. Open a system picker or leave the screen only from here. */
  onHidden?: () => void;
}

interface SheetLayoutProps extends SheetProps, PropsWithChildren {
  /** Takes the full height and adds no scrolling or margins, for children with their own list. */
  isFullHeight?: boolean;
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onHidden,
  isFullHeight = false,
  children,
}: SheetLayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const duration = useMotionDuration();
  // iOS presents nothing from a covered screen, so its sheet would block the queue.
  const isScreenFocused = useIsFocused();
  const { isPresented, reportDismissal } = useSheetQueue(isVisible && isScreenFocused);

  function handleDismissal(): void {
    reportDismissal();
    if (!isVisible) {
      onHidden?.();
    }
  }

  // On iOS `onModalHide` precedes the native dismissal. Android has no `onDismiss`.
  const dismissalProps =
    Platform.OS === 'ios' ? { onDismiss: handleDismissal } : { onModalHide: handleDismissal };

  return (
    <Modal
      isVisible={isPresented}
      // A natively driven slide can disable presses on Android:
      // https://github.com/react-native-modal/react-native-modal/issues/737
      useNativeDriverForBackdrop
      statusBarTranslucent
      deviceHeight={height}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      onBackButtonPress={onClose}
      customBackdrop={<Backdrop aria-hidden tabIndex={-1} onPress={onClose} />}
      backdropOpacity={1}
      style={styles.modal}
      {...dismissalProps}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { paddingTop: top + 8 }]}
      >
        <Panel $isFullHeight={isFullHeight} onAccessibilityEscape={onClose}>
          <Heading>
            <Titles>
              <AppText role="heading" variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </Titles>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </Heading>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(bottom, SCREEN_MARGIN) },
              ]}
            >
              {children}
            </ScrollView>
          )}
        </Panel>
      </KeyboardAvoidingView>
      {/* A modal covers the root's toasts. */}
      {isPresented && <ToastHost />}
    </Modal>
  );
}

const Backdrop = styled.Pressable`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled.View<{ $isFullHeight: boolean }>`
  flex-grow: ${({ $isFullHeight }) => Number($isFullHeight)};
  flex-shrink: 1;
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.surface : theme.colors.background)};
`;

const Heading = styled(Row)`
  align-items: flex-start;
  padding: 12px 6px 8px ${SCREEN_MARGIN}px;
`;

const Titles = styled(Fill)`
  gap: 2px;
  padding: 9px 0 4px;
`;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  content: { paddingHorizontal: SCREEN_MARGIN },
});
