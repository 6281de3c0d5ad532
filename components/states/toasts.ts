import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ButtonAction } from '../controls/buttons';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 7000;

function displayToast(type: 'success' | 'error', message: string, action?: ButtonAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  // Deferred, so that a sheet which closes in the same event hands over to the root's toast host.
  setTimeout(() => {
    Toast.show({
      type,
      text1: message,
      props: { action },
      // The library avoids the keyboard only on iOS.
      position: Keyboard.isVisible() ? 'top' : undefined,
      visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
    });
  }, 0);
}

export function showToast(message: string, action?: ButtonAction): void {
  displayToast('success', message, action);
}

export function showErrorToast(message: string, action?: ButtonAction): void {
  displayToast('error', message, action);
}
