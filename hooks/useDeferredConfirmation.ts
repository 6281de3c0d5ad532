import { useState } from 'react';

interface DeferredConfirmation {
  openSheet: () => void;
  /** Spread these on a `ConfirmSheet`. */
  sheetProps: {
    isVisible: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onHidden?: () => void;
  };
}

/** Runs a confirmed `action` after the sheet is hidden, so `action` may unmount the sheet. */
export function useDeferredConfirmation(action: () => void): DeferredConfirmation {
  const [isVisible, setIsVisible] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);
  return {
    openSheet() {
      setIsConfirmed(false);
      setIsVisible(true);
    },
    sheetProps: {
      isVisible,
      onConfirm() {
        setIsConfirmed(true);
        setIsVisible(false);
      },
      onClose: () => setIsVisible(false),
      onHidden: isConfirmed ? action : undefined,
    },
  };
}
