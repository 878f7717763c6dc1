import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapSize } from './camera';

/** The last size of a view while it was visible: a hidden screen reports a width of 0. */
export function useLayoutSize() {
  const [size, setSize] = useState<MapSize | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0) {
      setSize({ width, height });
    }
  }
  return [size, handleLayout] as const;
}
