import { useWindowDimensions } from 'react-native';
import { SIZES } from '../constants/theme';

export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < SIZES.compactScreenWidth || height < SIZES.compactScreenHeight;
}
