import { without } from 'es-toolkit';
import { useId, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import { createExternalStore } from '../../hooks/createExternalStore';

const queuedSheetIds = createExternalStore<string[]>([]);

function dequeueSheet(sheetId: string): void {
  queuedSheetIds.updateValue(sheetIds => without(sheetIds, sheetId));
}

interface SheetQueueEntry {
  isPresented: boolean;
  /** Call this once the native modal is dismissed. The next sheet is then presented. */
  reportDismissal: () => void;
}

/**
 * Presents sheets one at a time, in request order. iOS refuses a second modal, whose invisible host
 * view then takes every touch.
 */
export function useSheetQueue(isRequested: boolean): SheetQueueEntry {
  const sheetId = useId();
  const queueIndex = useSyncExternalStore(queuedSheetIds.subscribe, () =>
    queuedSheetIds.getValue().indexOf(sheetId),
  );
  const isQueued = queueIndex !== -1;
  const isPresented = isRequested && queueIndex === 0;
  const hasNativeModalRef = useRef(false);

  useLayoutEffect(() => {
    if (isPresented) {
      hasNativeModalRef.current = true;
    } else if (isRequested && !isQueued) {
      queuedSheetIds.updateValue(sheetIds => [...sheetIds, sheetId]);
    } else if (!isRequested && isQueued && !hasNativeModalRef.current) {
      dequeueSheet(sheetId);
    }
  }, [isPresented, isQueued, isRequested, sheetId]);

  useLayoutEffect(() => () => dequeueSheet(sheetId), [sheetId]);

  return {
    isPresented,
    reportDismissal() {
      // A sheet that was reopened during its dismissal stays first.
      if (!isRequested) {
        hasNativeModalRef.current = false;
        dequeueSheet(sheetId);
      }
    },
  };
}
