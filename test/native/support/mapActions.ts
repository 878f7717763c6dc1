import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import type { MapScene } from '../../../src/device';

/** Gives the visible map a size, without which it mounts no renderer. Returns the renderer. */
export async function layOutMap() {
  await fireEvent(await screen.findByTestId('mapFrame'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });
  return screen.findByTestId('map');
}

export async function findMarker(label: string) {
  await layOutMap();
  return waitFor(() => {
    const scene: MapScene<unknown> = screen.getByTestId('map').props.scene;
    const marker = scene.markers.find(
      ({ accessibilityLabel }) => accessibilityLabel === label,
    );
    if (!marker) {
      throw new Error(`marker not found: label=${label}`);
    }
    return marker;
  });
}

export async function pressMarker(label: string): Promise<void> {
  const { id } = await findMarker(label);
  await fireEvent(screen.getByTestId('map'), 'markerPress', id);
}
