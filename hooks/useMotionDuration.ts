import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MOTION_DURATION_MS } from '../theme/metrics';

/** Returns the length of an animation in milliseconds: 1 when the user asks for reduced motion. */
export function useMotionDuration(): number {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced ? 1 : MOTION_DURATION_MS;
}
