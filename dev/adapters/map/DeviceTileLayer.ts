import { TILE_SIZE_PX } from '@swathline/domain';
import { clamp, omit } from 'es-toolkit';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import type { MapTileLayer } from '../../../src/device';
import type { BrowserFileStorage } from '../createFileStorage';

const MAX_ANCESTOR_LEVELS = 3;

/** Draws tiles from device files. A drawn tile names its file in `data-tile-path`. */
export class DeviceTileLayer extends GridLayer {
  private readonly repaintCallbacks = new Map<
    HTMLElement,
    () => Promise<void>
  >();

  constructor(
    private readonly fileStorage: BrowserFileStorage,
    private readonly source: Omit<MapTileLayer, 'revision'>,
  ) {
    super({ updateWhenIdle: false });
    this.on('tileunload', ({ tile }) => this.repaintCallbacks.delete(tile));
  }

  /** `viewprereset` discards every tile at a change of zoom. Without it they stay until their replacements are drawn. */
  override getEvents() {
    return omit(super.getEvents!(), ['viewprereset']);
  }

  /** Reads the files again; unlike `redraw`, it keeps each tile on screen meanwhile. */
  repaintTiles(): void {
    this.repaintCallbacks.forEach(repaint => void repaint());
  }

  protected override createTile(
    coords: Coords,
    done: DoneCallback,
  ): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX;
    // Paints are chained, so that a slow read of an ancestor cannot overwrite a newer tile.
    let lastPaint = this.paintTile(canvas, coords).then(() => {
      if (this.repaintCallbacks.has(canvas)) {
        done(undefined, canvas);
      }
    });
    this.repaintCallbacks.set(
      canvas,
      () => (lastPaint = lastPaint.then(() => this.paintTile(canvas, coords))),
    );
    return canvas;
  }

  private async paintTile(
    canvas: HTMLCanvasElement,
    { x, y, z }: Coords,
  ): Promise<void> {
    const { directoryPath, maxNativeZoom } = this.source;
    const minZoom = clamp(z - MAX_ANCESTOR_LEVELS, 0, maxNativeZoom);
    for (let zoom = Math.min(z, maxNativeZoom); zoom >= minZoom; zoom--) {
      const scale = 2 ** (z - zoom);
      const path = `${directoryPath}/${zoom}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`;
      // A missing or undecodable file falls back to the next ancestor.
      const bitmap = await this.fileStorage
        .readBlob(path)
        .then(createImageBitmap)
        .catch(() => null);
      if (bitmap) {
        const sizePx = bitmap.width / scale;
        canvas
          .getContext('2d')
          ?.drawImage(
            bitmap,
            (x % scale) * sizePx,
            (y % scale) * sizePx,
            sizePx,
            sizePx,
            0,
            0,
            TILE_SIZE_PX,
            TILE_SIZE_PX,
          );
        bitmap.close();
        canvas.dataset.tilePath = path;
        return;
      }
    }
  }
}
