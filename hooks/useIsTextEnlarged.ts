import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../theme/metrics';

/** Whether the system's text size is too large for a row's usual line limits. */
export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
