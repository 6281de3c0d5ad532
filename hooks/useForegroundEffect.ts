import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Runs `effect` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const { onForeground } = useServices();
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    return onForeground(() => runEffect());
  }, [onForeground]);
}
