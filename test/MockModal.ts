import { createElement, useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onDismiss` in a later task than the one that hides it, as iOS does. */
export function MockModal({ onDismiss, ...modalProps }) {
  const { visible } = modalProps;
  const wasVisibleRef = useRef(visible);
  const emitDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (wasVisibleRef.current && !visible) {
      setTimeout(emitDismissal, 0);
    }
    wasVisibleRef.current = visible;
  }, [visible]);
  return visible ? createElement('Modal', modalProps) : null;
}
