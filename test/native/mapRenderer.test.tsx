import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle, type Ref } from 'react';
import { Platform, Text } from 'react-native';
import type * as Maps from 'react-native-maps';
import type { MapRendererProps, MapScene } from '../../src/device';
import { createMapRenderer } from '../../src/device/native/map/createMapRenderer';
import type { MapDependencies } from '../../src/device/native/map/types';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';
const COORDINATE = { longitude: 3, latitude: 4 };

function buildScene(markerContent: string, revision = 1): MapScene<string> {
  return {
    tileLayer: {
      directoryPath: 'tiles/satellite',
      maxNativeZoom: 17,
      revision,
    },
    polygons: [
      {
        id: 'field',
        rings: [
          [
            [0, 1],
            [2, 3],
            [4, 1],
          ],
        ],
        strokeColor: 'yellow',
        strokeWidth: 2,
        fillColor: 'black',
      },
    ],
    polylines: [],
    markers: [
      {
        id: 'stop',
        point: [1, 2],
        content: markerContent,
        widthPx: 40,
        heightPx: 20,
        anchor: { x: 0, y: 1 },
        accessibilityLabel: 'Stop',
      },
    ],
  };
}

async function renderMap() {
  const commands = { setCamera: jest.fn(), animateToRegion: jest.fn() };
  const maps = {
    default: jest.fn(function MapView({
      ref,
      children,
    }: Maps.MapViewProps & { ref: Ref<typeof commands> }) {
      useImperativeHandle(ref, () => commands);
      return children;
    }),
    Marker: jest.fn(({ children }: Maps.MapMarkerProps) => children),
    Polygon: jest.fn((_props: Maps.MapPolygonProps) => null),
    UrlTile: jest.fn((_props: Maps.MapUrlTileProps) => null),
  };
  const MapRenderer = createMapRenderer({
    maps: maps as unknown as MapDependencies['maps'],
    platform,
    resolvePath: path => `/documents/${path}`,
  });
  const props: MapRendererProps<string> = {
    scene: buildScene('1'),
    camera: { center: [0, 0], zoom: 2 },
    renderMarker: content => <Text>{content}</Text>,
    onViewportChange: jest.fn(),
    onPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
  };
  await render(<MapRenderer {...props} />);
  await fireEvent(screen.root!, 'layout', {
    nativeEvent: { layout: { width: 256, height: 512 } },
  });
  const getMapProps = () => maps.default.mock.lastCall![0];
  await act(() => getMapProps().onMapReady?.());
  return {
    maps,
    props,
    getMapProps,
    moveCamera:
      platform === 'ios' ? commands.animateToRegion : commands.setCamera,
    updateProps: (changes: Partial<typeof props>) =>
      screen.rerender(<MapRenderer {...props} {...changes} />),
    listTileProps: () =>
      maps.UrlTile.mock.calls.slice(-2).map(([tileProps]) => tileProps),
  };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('the map moves only for a new camera object, and reports its viewport', async () => {
  const { props, moveCamera, updateProps } = await renderMap();
  expect(props.onViewportChange).toHaveBeenLastCalledWith({
    center: [0, 0],
    zoom: 2,
    bounds: [-45, expect.closeTo(-66.513), 45, expect.closeTo(66.513)],
  });
  await updateProps({ scene: buildScene('2') });
  await updateProps({ camera: { center: [0, 0], zoom: 3 } });
  expect(moveCamera.mock.calls.map(([target]) => target)).toMatchObject(
    platform === 'ios'
      ? [{ longitudeDelta: 90 }, { longitudeDelta: 45 }]
      : [{ zoom: 2 }, { zoom: 3 }],
  );
});

test('a rebuilt scene redraws a changed marker and does not send an equal polygon again', async () => {
  const { maps, updateProps } = await renderMap();
  const firstMarkerView = screen.getByLabelText('Stop');
  await updateProps({ scene: buildScene('2') });
  expect(screen.queryByText('2')).not.toBeNull();
  expect(screen.getByLabelText('Stop') === firstMarkerView).toBe(false);
  expect(maps.Polygon).toHaveBeenCalledTimes(1);
});

test('both tile overlays read device files only, and reload at different times', async () => {
  const { listTileProps, updateProps } = await renderMap();
  const expectedProps = {
    offlineMode: true,
    shouldReplaceMapContent: true,
    tileCachePath: '/documents/tiles/satellite',
  };
  expect(listTileProps()).toMatchObject([expectedProps, expectedProps]);
  const firstTemplate = listTileProps()[0]?.urlTemplate;
  const listReloadStates = () =>
    listTileProps().map(({ urlTemplate }) => urlTemplate !== firstTemplate);
  await updateProps({ scene: buildScene('1', 2) });
  expect(listReloadStates()).toEqual([false, true]);
  await act(() => jest.runOnlyPendingTimers());
  expect(listReloadStates()).toEqual([true, true]);
});

test('a press through a polygon is reported once, and a marker press is not a map press', async () => {
  const { props, getMapProps } = await renderMap();
  for (const action of [
    'marker-press',
    'polygon-press',
    platform === 'ios' ? undefined : 'press',
  ]) {
    getMapProps().onPress?.({
      nativeEvent: { action, coordinate: COORDINATE },
    } as Maps.MapPressEvent);
  }
  expect(props.onPress).toHaveBeenCalledTimes(1);
  expect(props.onPress).toHaveBeenCalledWith([3, 4]);
});

test('a marker is offset by its anchor and reports the end of a drag', async () => {
  const { maps, props } = await renderMap();
  const [markerProps] = maps.Marker.mock.lastCall!;
  expect(markerProps.centerOffset).toEqual({ x: 20, y: -10 });
  await act(() =>
    markerProps.onDragEnd?.({
      nativeEvent: { coordinate: COORDINATE },
    } as Maps.MarkerDragStartEndEvent),
  );
  expect(props.onMarkerDragEnd).toHaveBeenCalledWith('stop', [3, 4]);
});
