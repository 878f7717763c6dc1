import { describe, it } from '@jest/globals';
import type { TileCatalog } from '@swathline/domain';
import { createJsonResponse } from '../../adapters';
import { TEST_PHOTO_BYTES } from '../../adapters/workflows';
import { buildField, TEST_CENTER } from '../../builders';
import {
  act,
  enterText,
  expectTexts,
  fireEvent,
  layOutMap,
  pressControl,
  renderSignedInApp,
} from '../support';

const CATALOG: TileCatalog = {
  sectional: null,
  satellite: {
    minZoom: 11,
    maxZoom: 12,
    bounds: [-100, 40, -97, 42],
    attribution: 'Test imagery',
    edition: '1',
    editionLabel: '',
    averageTileBytes: 20_000,
  },
};

const VIEWPORT = {
  center: TEST_CENTER,
  zoom: 17,
  bounds: [-98.502, 40.797, -98.498, 40.803],
};

function renderAppWithTiles(catalog: TileCatalog) {
  return renderSignedInApp({
    buildRows: () => ({ field: [buildField()] }),
    prepareDevice({ network }) {
      network.injectFault(
        async ({ path }) =>
          path === '/tiles'
            ? createJsonResponse(catalog)
            : {
                status: 200,
                headers: {
                  'content-type': 'image/png',
                  'content-length': String(TEST_PHOTO_BYTES.length),
                },
                body: TEST_PHOTO_BYTES,
              },
        { route: 'GET /tiles' },
      );
    },
  });
}

describe('offline maps', () => {
  it('opens on the only configured layer, and says that the other is not set up', async () => {
    await renderAppWithTiles({ satellite: null, sectional: CATALOG.satellite });
    await pressControl('Map', 'tab');
    await fireEvent(await layOutMap(), 'viewportChange', VIEWPORT);
    await expectTexts('Test imagery');
    await pressControl('Satellite', 'radio');
    await expectTexts('Your office has not set up the satellite imagery.');
  });

  it('estimates, pauses, resumes and deletes an area', async () => {
    const { device } = await renderAppWithTiles(CATALOG);
    await pressControl('Settings', 'tab');
    await pressControl(/^Offline maps/);
    await pressControl('Download an area');
    await fireEvent(await layOutMap(), 'viewportChange', VIEWPORT);
    // One tile at each of the two zooms is 40 kB, which must not read as 0 MB.
    await expectTexts('About 0.1 MB', 'Test imagery');

    await act(() => device.network.setOnline(false));
    await pressControl('Download this area');
    await enterText('Area name', 'Home county');
    await pressControl('Start download');
    await expectTexts('Waiting');
    await pressControl('Pause Home county');
    await expectTexts('Paused');

    await act(() => device.network.setOnline(true));
    await pressControl('Resume Home county');
    await expectTexts('Saved');
    await pressControl('Delete Home county');
    await pressControl('Delete');
    await expectTexts('No saved areas');
  });
});
