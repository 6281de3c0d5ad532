import { useFocusEffect } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { createExternalStore } from '../../hooks/createExternalStore';

const focusedBarCount = createExternalStore(0);

function registerBar(): () => void {
  focusedBarCount.updateValue(count => count + 1);
  return () => focusedBarCount.updateValue(count => count - 1);
}

/** Call this from a bar at the bottom of a screen, so that toasts stay above it. */
export function useRegisterBottomBar(): void {
  useFocusEffect(registerBar);
}

/** Whether the focused screen has a bar at its bottom. */
export function useHasBottomBar(): boolean {
  return useSyncExternalStore(focusedBarCount.subscribe, () => focusedBarCount.getValue() > 0);
}
