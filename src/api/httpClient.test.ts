import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import {
  dropRequest,
  respondWithError,
  respondWithHtml,
  type Fault,
} from '../../test/adapters';
import { createJsonResponse } from '../../test/adapters/serverEndpoint';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { PARTIAL_DOWNLOAD_DIRECTORY } from './downloadVerifiedFile';

const respondWithImage =
  (declaredLength: number): Fault =>
  async () => ({
    status: 200,
    headers: {
      'content-type': 'image/png',
      'content-length': String(declaredLength),
    },
    body: Uint8Array.of(1, 2, 3),
  });

describe('downloadFile', () => {
  async function downloadOverExistingFile(fault: Fault) {
    const { pilot } = await startCrew();
    const { fileStorage } = pilot.adapters;
    await fileStorage.writeFile('tile', Uint8Array.of(9));
    pilot.network.injectFault(fault, { route: 'GET /tiles/1' });
    const error = await pilot.member.api
      .downloadFile({
        route: '/tiles/1',
        path: 'tile',
        contentTypePrefix: 'image/',
      })
      .then(
        () => null,
        (reason: unknown) => reason,
      );
    expect(await fileStorage.listDirectory(PARTIAL_DOWNLOAD_DIRECTORY)).toEqual(
      [],
    );
    return { error, bytes: [...(await fileStorage.readFile('tile'))] };
  }

  test('replaces the target with a complete file', async () => {
    expect(await downloadOverExistingFile(respondWithImage(3))).toEqual({
      error: null,
      bytes: [1, 2, 3],
    });
  });

  test.each([
    [
      'a truncated body',
      respondWithImage(4),
      'NetworkError',
      'unexpected_response',
    ],
    [
      'a captive portal',
      respondWithHtml(200),
      'NetworkError',
      'unexpected_response',
    ],
    ['a lost connection', dropRequest, 'NetworkError', 'unreachable'],
    [
      "the server's error body",
      respondWithError('not_found'),
      'ServerError',
      'not_found',
    ],
  ])('keeps the target on %s', async (_title, fault, name, code) => {
    expect(await downloadOverExistingFile(fault)).toMatchObject({
      error: { name, code },
      bytes: [9],
    });
  });
});

test('a compressed request reaches the network with its Content-Encoding header', async () => {
  const { pilot } = await startCrew();
  const body = { items: [], note: 'Peña' };
  pilot.network.injectFault(
    async request =>
      createJsonResponse({
        encoding: request.headers['content-encoding'],
        text: gunzipSync(request.body!).toString(),
      }),
    { route: 'POST /echo' },
  );
  expect(
    await pilot.member.api.requestJson({
      method: 'POST',
      route: '/echo',
      body,
      shouldCompress: true,
      responseSchema: z.unknown(),
    }),
  ).toEqual({ encoding: 'gzip', text: '{"items":[],"note":"Peña"}' });
});
