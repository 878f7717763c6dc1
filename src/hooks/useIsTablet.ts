import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= SIZES.tabletMinWidth;
}
