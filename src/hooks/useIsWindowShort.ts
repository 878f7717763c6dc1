import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PX = 660;

/** True on a small phone, and on any phone in landscape. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PX;
}
