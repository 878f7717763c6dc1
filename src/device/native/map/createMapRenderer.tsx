import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapRenderer, MapRendererProps } from '../../map';
import { NativeMap } from './NativeMap';
import type { MapDependencies, ViewSize } from './types';

/** The conversion between zoom and region needs the view's size, so the map mounts after the first layout. */
export function createMapRenderer(dependencies: MapDependencies): MapRenderer {
  return function NativeMapRenderer<Content>(props: MapRendererProps<Content>) {
    const [size, setSize] = useState<ViewSize | null>(null);

    function handleLayout({ nativeEvent }: LayoutChangeEvent) {
      const { width, height } = nativeEvent.layout;
      if (width > 0 && height > 0 && !isEqual(size, { width, height })) {
        setSize({ width, height });
      }
    }

    return (
      <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
        {size && (
          <NativeMap {...props} dependencies={dependencies} size={size} />
        )}
      </View>
    );
  };
}
