import { useWindowDimensions } from 'react-native';

/** From this system text size on, content that is side by side has to stack. */
const LARGE_FONT_SCALE = 1.4;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
