import { useWindowDimensions } from 'react-native';

/** Whether the window is narrower than `minWidth` multiplied by the system's font scale. */
export function useIsNarrow(minWidth = 360): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
