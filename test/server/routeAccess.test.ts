import {
  fieldImportPreviewSchema,
  syncResponseSchema,
} from '@swathline/domain';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApp } from '../../server/src/http/createApp';
import { buildBoundary, TEST_CENTER } from '../builders';
import { generatePassword } from '../support/startTestServer';
import type { ApiClient, ApiResponse } from './support/ApiClient';
import { connectSocket } from './support/connectSocket';
import {
  buildImage,
  buildItem,
  buildPhotoItem,
  buildRecordItem,
  buildTrackFile,
  buildTrackItem,
} from './support/items';
import {
  buildExpectedOutcomes,
  DISPATCHERS,
  MEMBERS,
  startAccessFixture,
  type MemberName,
} from './support/startAccessFixture';

interface RouteRule {
  permitted: 'everyone' | readonly MemberName[];
  /** Defaults to the route's method and path, without a body. */
  send?(api: ApiClient): Promise<ApiResponse>;
  /** The status or error code for a permitted caller; defaults to 200. */
  success?: number | string;
  /** The outcome for another operation's dispatcher; defaults to `success`. */
  otherOperation?: number | string;
}

const { server, pilot, clients, collectOutcomes } = await startAccessFixture();
const [record, track, photo] = [
  buildRecordItem(),
  buildTrackItem(),
  buildPhotoItem(),
];
const jpeg = await buildImage().jpeg().toBuffer();
const unknownLink = { token: 'unknown', password: generatePassword() };
await pilot.api.push(
  record,
  track,
  photo,
  buildItem('member', { shareLocation: true }, { entityId: pilot.id }),
);
await pilot.api.uploadTrack(track.entityId, buildTrackFile());
await pilot.api.uploadPhoto(photo.entityId, jpeg);
const uploadLog = (api: ApiClient) =>
  api.uploadFile(
    `/records/${record.entityId}/as-applied`,
    `lon,lat\n${TEST_CENTER}`,
    'log.csv',
  );
const uploadBoundary = (api: ApiClient) =>
  api.uploadFile(
    '/field-imports',
    JSON.stringify(buildBoundary()),
    'field.geojson',
  );
const { rows: importedRows } = syncResponseSchema.parse(
  (await uploadLog(pilot.api)).json,
);
const preview = fieldImportPreviewSchema.parse(
  (await uploadBoundary(clients.dispatcher)).json,
);

/** One row per route. The pilot owns `record`, `track` and `photo`, and is the only member who shares a position. */
const ROUTE_RULES: Record<string, RouteRule> = {
  'GET /health': { permitted: 'everyone' },
  'GET /openapi.json': { permitted: 'everyone' },
  'GET /invite/:token': { permitted: 'everyone', success: 410 },
  'GET /reset/:token': { permitted: 'everyone', success: 410 },
  'POST /invite/:token': {
    permitted: 'everyone',
    send: api => api.post('/invite/unknown', unknownLink),
    success: 410,
  },
  'POST /reset/:token': {
    permitted: 'everyone',
    send: api => api.post('/reset/unknown', unknownLink),
    success: 410,
  },
  'POST /auth/accept-invite': {
    permitted: 'everyone',
    send: api => api.post('/auth/accept-invite', unknownLink),
    success: 'link_expired',
  },
  'POST /auth/reset-password': {
    permitted: 'everyone',
    send: api => api.post('/auth/reset-password', unknownLink),
    success: 'link_expired',
  },
  'POST /auth/request-reset': {
    permitted: 'everyone',
    send: api => api.post('/auth/request-reset', { email: pilot.email }),
  },
  'POST /auth/login': {
    permitted: 'everyone',
    send: api =>
      api.post('/auth/login', { email: pilot.email, password: pilot.password }),
  },
  'GET /me': { permitted: MEMBERS },
  'GET /sync': { permitted: MEMBERS },
  'POST /sync/push': {
    permitted: MEMBERS,
    send: api => api.post('/sync/push', { items: [] }),
  },
  'GET /positions/latest': { permitted: MEMBERS },
  'POST /positions': {
    permitted: ['pilot'],
    send: api => api.post('/positions', { lat: 40, lon: -98, at: 1 }),
    otherOperation: 'forbidden',
  },
  'GET /records/:id/revisions': {
    permitted: MEMBERS,
    send: api => api.get(`/records/${record.entityId}/revisions`),
    otherOperation: 'not_found',
  },
  'GET /records/:id/report': {
    permitted: MEMBERS,
    send: api => api.get(`/records/${record.entityId}/report`),
    otherOperation: 'not_found',
  },
  'GET /jobs/:id/report': {
    permitted: MEMBERS,
    send: api => api.get(`/jobs/${record.payload.jobId}/report`),
    otherOperation: 'not_found',
  },
  'GET /exports/records.pdf': {
    permitted: DISPATCHERS,
    otherOperation: 'not_found',
  },
  'GET /exports/records.csv': { permitted: DISPATCHERS },
  'GET /tracks/:id/export': {
    permitted: MEMBERS,
    send: api => api.get(`/tracks/${track.entityId}/export?format=gpx`),
    otherOperation: 'not_found',
  },
  'GET /tracks/:id': {
    permitted: MEMBERS,
    send: api => api.get(`/tracks/${track.entityId}`),
    otherOperation: 'not_found',
  },
  'PUT /tracks/:id': {
    permitted: ['pilot'],
    send: api => api.uploadTrack(track.entityId, buildTrackFile()),
    otherOperation: 'entity_missing',
  },
  'GET /tracks/:id/original': {
    permitted: MEMBERS,
    send: api => api.get(`/tracks/${importedRows.track?.[0]?.id}/original`),
    otherOperation: 'not_found',
  },
  'POST /records/:id/as-applied': {
    permitted: ['pilot', ...DISPATCHERS],
    send: uploadLog,
    otherOperation: 'entity_missing',
  },
  'POST /field-imports': { permitted: DISPATCHERS, send: uploadBoundary },
  'POST /field-imports/:id/confirm': {
    permitted: DISPATCHERS,
    send: api =>
      api.post(`/field-imports/${preview.id}/confirm`, { fields: [] }),
    otherOperation: 'not_found',
  },
  'GET /photos/:id': {
    permitted: MEMBERS,
    send: api => api.get(`/photos/${photo.entityId}`),
    otherOperation: 'not_found',
  },
  'POST /photos': {
    permitted: ['pilot'],
    send: api => api.uploadPhoto(photo.entityId, jpeg),
    otherOperation: 'entity_missing',
  },
  'GET /tiles': { permitted: MEMBERS },
  'GET /tiles/:layer/:z/:x/:y': {
    permitted: MEMBERS,
    send: api => api.get('/tiles/satellite/0/0/0'),
    success: 'tile_catalog_changed',
  },
  // Must stay last, because it ends every caller's session.
  'POST /auth/logout': { permitted: MEMBERS },
};

test('ROUTE_RULES has exactly one row for each registered route', async () => {
  const instance = await server.startInstance();
  const app = createApp(instance.context);
  const routeNames = new Set<string>();
  app.addHook('onRoute', route => {
    for (const method of [route.method].flat()) {
      routeNames.add(`${method === 'HEAD' ? 'GET' : method} ${route.url}`);
    }
  });
  await app.ready();
  await app.close();
  await instance.close();
  expect(Object.keys(ROUTE_RULES).sort()).toEqual([...routeNames].sort());
});

test('the socket accepts only the token of a current member', async () => {
  const outcomes = await collectOutcomes(({ token }) =>
    connectSocket(server.url, token).then(
      () => 'connected',
      error => error.message,
    ),
  );
  expect(outcomes).toEqual(
    buildExpectedOutcomes(MEMBERS, 'connected', 'connected'),
  );
});

test("another operation's lists have none of this operation's rows, and refuse its cursor", async () => {
  for (const path of ['/sync', '/sync?scope=active', '/positions/latest']) {
    await pilot.api.post('/positions', { lat: 40, lon: -98, at: 1 });
    expect(`${(await clients.driver.get(path)).content}`).toContain(pilot.id);
    expect(`${(await clients.otherOperation.get(path)).content}`).not.toContain(
      pilot.id,
    );
  }
  const { historyCursor: since } = await pilot.api.pull({ scope: 'active' });
  expect((await clients.otherOperation.requestPull({ since })).status).toBe(
    409,
  );
});

test.each(Object.entries(ROUTE_RULES))(
  '%s admits only its permitted callers',
  async (
    routeName,
    { permitted, send, success = 200, otherOperation = success },
  ) => {
    const [method = '', path = ''] = routeName.split(' ');
    const outcomes = await collectOutcomes(
      async api => (await (send?.(api) ?? api.request(method, path))).outcome,
    );
    expect(outcomes).toEqual(
      permitted === 'everyone'
        ? mapValues(clients, () => success)
        : buildExpectedOutcomes(permitted, success, otherOperation),
    );
  },
);
