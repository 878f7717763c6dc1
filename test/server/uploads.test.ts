import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { join } from 'node:path';
import { syncResponseSchema } from '@swathline/domain';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  buildImage,
  buildPhotoItem,
  buildTrackFile,
  buildTrackItem,
} from './support/items';
import { startServerFixture } from './support/startServerFixture';

const { server, createCrew } = await startServerFixture();
const { pilot, dispatcher, operationId } = await createCrew();
const { mediaDirectory } = server.context.config;
const jpeg = await buildImage().jpeg().toBuffer();
const listTemporaryFiles = () => readdir(join(mediaDirectory, 'temporary'));

async function createRow(item = buildPhotoItem()): Promise<string> {
  await pilot.api.push(item);
  return item.entityId;
}

describe.each([
  {
    entity: 'track',
    upload: pilot.api.uploadTrack.bind(pilot.api),
    buildItem: buildTrackItem,
    content: buildTrackFile(),
    getExpectedRow: (id: string) => ({ id, uploaded: true }),
  },
  {
    entity: 'photo',
    upload: pilot.api.uploadPhoto.bind(pilot.api),
    buildItem: buildPhotoItem,
    content: jpeg,
    getExpectedRow: (id: string) => ({ id, remoteUrl: `/photos/${id}` }),
  },
])(
  '$entity upload',
  ({ entity, upload, buildItem, content, getExpectedRow }) => {
    test('stores the file once, and a replay changes nothing', async () => {
      const id = await createRow(buildItem());
      const { cursor } = await dispatcher.api.pull();

      const first = syncResponseSchema.parse((await upload(id, content)).json);
      const replay = await upload(id, content);

      expect(first.rows).toMatchObject({ [entity]: [getExpectedRow(id)] });
      expect(replay.json).toEqual({ ...first, serverTime: expect.any(Number) });
      expect((await dispatcher.api.pull({ since: cursor })).rows).toEqual(
        first.rows,
      );
      expect((await dispatcher.api.get(`/${entity}s/${id}`)).content).toEqual(
        content,
      );
    });

    test('stores nothing for a wrong hash, a wrong length or unreadable content', async () => {
      const id = await createRow(buildItem());
      const responses = [
        await upload(id, content, { sha256: '0'.repeat(64) }),
        await upload(id, content, { byteLength: `${content.length + 1}` }),
        await upload(id, Buffer.from('<html>Log in to Wi-Fi</html>')),
        await upload(id, Buffer.alloc(0)),
        await upload(id, content, { lastWrite: '999999.unknown' }),
        await upload(randomUUID(), content),
        await pilot.api.get(`/${entity}s/${id}`),
      ];
      expect(responses.map(response => response.outcome)).toEqual([
        'upload_corrupt',
        'upload_corrupt',
        'file_unreadable',
        'file_unreadable',
        'server_restored',
        'entity_missing',
        'not_found',
      ]);
      expect(await listTemporaryFiles()).toEqual([]);
    });
  },
);

test('accepts a 6 h track and refuses one that no phone records', async () => {
  const id = await createRow(buildTrackItem());
  const accepted = await pilot.api.uploadTrack(id, buildTrackFile(21_601));
  const refused = await pilot.api.uploadTrack(id, buildTrackFile(43_201));
  expect([accepted.outcome, refused.outcome]).toEqual([200, 'file_unreadable']);
});

test('serves a photo with EXIF orientation=6 upright, and reduced by maxEdgePx', async () => {
  const id = await createRow();
  // Orientation 6 displays the stored left edge at the top.
  const redLeftEdge = await buildImage(200, 100)
    .extend({ left: 200, background: 'red' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pilot.api.uploadPhoto(id, redLeftEdge);

  const full = await pilot.api.get(`/photos/${id}`);
  const reduced = await pilot.api.get(`/photos/${id}?maxEdgePx=80`);

  const { data, info } = await sharp(full.content)
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 100, height: 400 });
  expect(data[99 * 3]).toBeGreaterThan(240);
  expect(data.at(-100 * 3)).toBeLessThan(15);
  const metadata = await sharp(reduced.content).metadata();
  expect([metadata.width, metadata.height]).toEqual([20, 80]);
  expect(metadata.orientation).toBeUndefined();
});

test('refuses a truncated JPEG and an SVG', async () => {
  const id = await createRow();
  const raw = { width: 400, height: 400, channels: 3 } as const;
  const noise = await sharp(randomBytes(400 * 400 * 3), { raw })
    .jpeg()
    .toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of [noise.subarray(0, 20_000), Buffer.from(svg)]) {
    expect((await pilot.api.uploadPhoto(id, content)).outcome).toBe(
      'file_unreadable',
    );
  }
});

test('accepts a photo of 25 MB and refuses one more byte, declared or not', async () => {
  const id = await createRow();
  const oversized = Buffer.concat([jpeg], 25_000_001);
  const responses = [
    await pilot.api.uploadPhoto(id, oversized),
    await pilot.api.uploadPhoto(id, oversized, { byteLength: '100' }),
    await pilot.api.uploadPhoto(id, oversized.subarray(0, -1)),
  ];
  expect(responses.map(response => response.status)).toEqual([413, 413, 200]);
});

test('accepts a photo of 100 megapixels and refuses one more row', async () => {
  const id = await createRow();
  const atLimit = await buildImage(10_000, 10_000)
    .jpeg({ optimizeCoding: false })
    .toBuffer();
  // The height is the 16-bit value 5 bytes after the SOF0 marker.
  const overLimit = Buffer.from(atLimit);
  overLimit.writeUInt16BE(10_001, overLimit.indexOf('ffc0', 0, 'hex') + 5);
  expect((await pilot.api.uploadPhoto(id, overLimit)).json).toEqual({
    code: 'payload_too_large',
    message: 'A photo can have at most 100 megapixels.',
  });
  expect((await pilot.api.uploadPhoto(id, atLimit)).status).toBe(200);
});

test('a replay stores a photo again when the media directory has lost it', async () => {
  const id = await createRow();
  await pilot.api.uploadPhoto(id, jpeg);
  await rm(join(mediaDirectory, 'photos', operationId, id));
  expect((await pilot.api.get(`/photos/${id}`)).outcome).toBe('not_found');
  await pilot.api.uploadPhoto(id, jpeg);
  expect((await pilot.api.get(`/photos/${id}`)).content).toEqual(jpeg);
});

describe('incomplete multipart body', () => {
  const headers = { 'content-type': 'multipart/form-data; boundary=B' };
  const formatPart = (disposition: string, value: string) =>
    `--B\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}`;
  const buildBody = (id: string) =>
    [
      formatPart('name="id"', id),
      formatPart('name="byteLength"', '900000'),
      formatPart('name="sha256"', '0'.repeat(64)),
      formatPart('name="file"; filename="a.jpg"', 'x'.repeat(100_000)),
    ].join('\r\n');

  test.each([0, 30, 200, 400, 100_000])(
    'gets a 4xx when cut at byte %i',
    async length => {
      const body = buildBody(await createRow()).slice(0, length);
      const { status } = await pilot.api.request('POST', '/photos', {
        body,
        headers,
      });
      expect([400, 422]).toContain(status);
    },
  );

  test('leaves no file when the connection drops', async () => {
    const id = await createRow();
    const upload = createHttpRequest(`${server.url}/photos`, {
      method: 'POST',
      headers: { ...headers, authorization: `Bearer ${pilot.token}` },
    }).on('error', noop);
    upload.write(buildBody(id));
    await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toHaveLength(1);
    upload.destroy();
    await expect.poll(listTemporaryFiles, { timeout: 30_000 }).toEqual([]);
    expect((await pilot.api.get(`/photos/${id}`)).outcome).toBe('not_found');
  });
});
