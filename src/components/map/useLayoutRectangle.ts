import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** The last non-empty layout of a view: a hidden screen reports an empty one. */
export function useLayoutRectangle() {
  const [rectangle, setRectangle] = useState<LayoutRectangle | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { x, y, width, height } = nativeEvent.layout;
    if (width > 0) {
      setRectangle({ x, y, width, height });
    }
  }
  return [rectangle, handleLayout] as const;
}
