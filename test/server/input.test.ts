import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { errorBodySchema, type JobPlan, type LonLat } from '@swathline/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildBoundary,
  buildField,
  buildHazardInput,
  buildJobPlan,
  buildMixLine,
  buildProduct,
  buildProductInput,
} from '../builders';
import type { RequestOptions } from './support/ApiClient';
import {
  buildFieldItem,
  buildItem,
  buildPhotoItem,
  buildRecordItem,
  buildTrackItem,
} from './support/items';
import { startServerFixture } from './support/startServerFixture';

const { createCrew } = await startServerFixture();
const { dispatcher, insertRows } = await createCrew();
const { api } = dispatcher;
const fields = range(201).map(() => buildField());
const products = range(21).map(() => buildProduct());
await insertRows({ field: fields, product: products });

const JSON_HEADERS = { 'content-type': 'application/json' };
const GZIP_HEADERS = { ...JSON_HEADERS, 'content-encoding': 'gzip' };
const getFieldIds = (count: number) =>
  fields.slice(0, count).map(field => field.id);

/** By default 150 ac at 2 gal/ac. */
const buildJobItem = (plan?: Partial<JobPlan>) =>
  buildItem('job', {
    ...buildJobPlan({
      assigneeId: dispatcher.id,
      fieldIds: getFieldIds(1),
      ...plan,
    }),
    status: 'sent',
  });

function buildCircleItem(vertexCount: number) {
  const ring = range(vertexCount + 1).map((index): LonLat => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [-98.5 + 0.02 * Math.cos(angle), 40.8 + 0.02 * Math.sin(angle)];
  });
  return buildFieldItem({ boundary: { type: 'Polygon', coordinates: [ring] } });
}

describe('limits', () => {
  test.each<[string, number, string, (size: number) => object]>([
    [
      'name length',
      200,
      'invalid_payload',
      size => buildFieldItem({ name: 'x'.repeat(size) }),
    ],
    [
      'note length',
      10_000,
      'invalid_payload',
      size => buildRecordItem({ notes: 'x'.repeat(size) }),
    ],
    [
      'boundary acres',
      4999,
      'invalid_boundary',
      size => buildFieldItem({ boundary: buildBoundary(size + 0.01) }),
    ],
    ['boundary vertices', 20_000, 'invalid_boundary', buildCircleItem],
    [
      'job fields',
      200,
      'invalid_payload',
      size => buildJobItem({ fieldIds: getFieldIds(size) }),
    ],
    [
      'job products',
      20,
      'invalid_payload',
      size =>
        buildJobItem({
          mix: products.slice(0, size).map(product => buildMixLine(product)),
        }),
    ],
    [
      'job loads',
      2000,
      'too_many_loads',
      size => buildJobItem({ carrierGalPerAc: size, capacity: 150 }),
    ],
    [
      'record photos',
      10,
      'invalid_payload',
      size =>
        buildRecordItem({ photoIds: range(size).map(() => randomUUID()) }),
    ],
  ])(
    '%s: %i is applied and one more is rejected',
    async (_name, limit, code, build) => {
      expect(await api.pushForOutcomes(build(limit + 1), build(limit))).toEqual(
        [code, 'applied'],
      );
    },
  );

  test('a batch holds at most 500 items', async () => {
    const items = range(501).map(buildPhotoItem);
    expect((await api.post('/sync/push', { items })).json).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(/items.*500/),
    });
    expect(await api.pushForOutcomes(...items.slice(1))).toEqual(
      Array(500).fill('applied'),
    );
  });

  test('a batch holds at most 5 MB, measured after decompression', async () => {
    const outcomes = [];
    for (const byteLength of [5_000_000, 5_002_000]) {
      const body = '{"items":[]}'.padEnd(byteLength);
      for (const options of [
        { body, headers: JSON_HEADERS },
        { body: gzipSync(body), headers: GZIP_HEADERS },
      ]) {
        outcomes.push(
          (await api.request('POST', '/sync/push', options)).outcome,
        );
      }
    }
    expect(outcomes).toEqual([
      200,
      200,
      'payload_too_large',
      'payload_too_large',
    ]);
  });
});

test('a NUL, a lone surrogate or a __proto__ key blocks neither its item nor the batch', async () => {
  const { results, rows } = await api.push(
    buildRecordItem({ notes: 'a\0b \ud83d \\u0000 "🌽" \'; --' }),
    { ...buildFieldItem(), ...JSON.parse('{"__proto__": {"op": "delete"}}') },
  );
  expect(results.map(result => result.status)).toEqual(['applied', 'applied']);
  expect(
    (await api.get(`/records/${rows.record?.[0]?.id}/revisions`)).json,
  ).toMatchObject({
    revisions: [{ notes: 'ab \ufffd \\u0000 "🌽" \'; --' }],
  });
});

const EDGE_VALUES = [
  ...[null, true, [], {}, [null], [[]], '', '\0', '\ud800', '__proto__'],
  ...[0, -1, 0.5, 5e-324, 1e308, 2 ** 31, 2 ** 53, 253_370_764_800_000],
  ...[
    '0000-01-01',
    '0000-02-29',
    '9999-12-31',
    '2027-02-30',
    randomUUID().toUpperCase(),
  ],
  { type: 'Polygon', coordinates: [[]] },
  [180, 90],
  [5e-324, 5e-324],
  ...fc.sample(fc.jsonValue(), { seed: 1, numRuns: 5 }),
];

/** Copies of `source`, each with one property replaced by `value`. */
function replaceEachProperty(source: object, value: unknown): object[] {
  return Object.keys(source).map(key => ({ ...source, [key]: value }));
}

test('no value of any item property causes a server error, in the push or in later pulls', async () => {
  const validItems = [
    buildFieldItem(),
    buildItem('hazard', buildHazardInput()),
    buildItem('product', buildProductInput()),
    buildJobItem(),
    buildRecordItem(),
    buildTrackItem(),
    buildPhotoItem(),
  ];
  for (const value of EDGE_VALUES) {
    const items = validItems
      .flatMap(item => [
        ...replaceEachProperty(item, value),
        ...replaceEachProperty(item.payload, value).map(payload => ({
          ...item,
          entityId: randomUUID(),
          payload,
        })),
      ])
      .map(item => ({ ...item, id: randomUUID() }));
    const { status, content } = await api.post('/sync/push', { items });
    expect({
      value,
      status,
      hasError: content.includes('internal_error'),
    }).toEqual({ value, status: 200, hasError: false });
  }
  expect((await api.pull({ scope: 'active' })).rows.job).toContainEqual(
    expect.objectContaining({ date: '9999-12-31' }),
  );
  expect((await api.pullAllPages()).at(-1)?.hasMore).toBe(false);
});

test('no value of any property of the other JSON bodies causes a server error', async () => {
  await api.push(
    buildItem('member', { shareLocation: true }, { entityId: dispatcher.id }),
  );
  const validBodies = {
    '/auth/login': { email: dispatcher.email, password: dispatcher.password },
    '/auth/request-reset': { email: dispatcher.email },
    '/auth/accept-invite': { token: 'unknown', password: dispatcher.password },
    '/positions': { lat: 40, lon: -98, heading: 90, at: 1 },
    '/sync/push': { items: [], lastWrite: '1.a' },
  };
  for (const [path, validBody] of Object.entries(validBodies)) {
    for (const body of EDGE_VALUES.flatMap(value =>
      replaceEachProperty(validBody, value),
    )) {
      expect(
        (await api.post(path, body)).status,
        `${path} ${JSON.stringify(body)}`,
      ).toBeLessThan(500);
    }
  }
});

test('/openapi.json describes the properties of push items', async () => {
  const { content } = await api.get('/openapi.json');
  expect(`${content}`).toMatch(/"baseVersion".*"reviewedRevision"/);
});

const MALFORMED_BODIES: RequestOptions[] = [
  {},
  ...['', '{', 'null', '[]', '"text"', '{"items":[1]}', '['.repeat(50_000)].map(
    body => ({ body, headers: JSON_HEADERS }),
  ),
  { body: Buffer.from([0xff, 0xfe, 0]), headers: JSON_HEADERS },
  { body: '{}', headers: GZIP_HEADERS },
  { body: gzipSync('{"items":[]}').subarray(0, 15), headers: GZIP_HEADERS },
  { body: '{}', headers: { ...JSON_HEADERS, 'content-encoding': 'unknown' } },
  ...[
    'text/plain',
    'application/xml',
    'application/octet-stream',
    'multipart/form-data',
    'multipart/form-data; boundary=B',
    ';',
  ].map(contentType => ({
    body: 'text',
    headers: { 'content-type': contentType },
  })),
];

test('every documented route with a body answers a malformed one with a 4xx error body', async () => {
  const { paths } = (await api.get('/openapi.json')).json as {
    paths: Record<string, Record<string, { requestBody?: object }>>;
  };
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => operation.requestBody)
      .map(([method]) => ({ method: method.toUpperCase(), path })),
  );
  expect(routes).toContainEqual({ method: 'POST', path: '/photos' });
  for (const { method, path } of routes) {
    for (const [index, options] of MALFORMED_BODIES.entries()) {
      const { status, json } = await api.request(
        method,
        path.replace(/{\w+}/g, randomUUID()),
        options,
      );
      expect(`${status}`, `${method} ${path}, body ${index}`).toMatch(/^4/);
      expect(json).toEqual(errorBodySchema.parse(json));
    }
  }
});

test.each([
  ['/sync?since=%00', 'cursor_expired'],
  ['/sync?since=a&since=b', 'invalid_request'],
  ['/sync?scope=all', 'invalid_request'],
  ['/sync?lastWrite=1', 'invalid_request'],
  ['/sync?lastWrite=999999999999999.a', 'server_restored'],
  ['/photos/not-a-uuid', 'invalid_request'],
  ['/tracks/%E0%A4%A', 'invalid_request'],
  ['/unknown', 'not_found'],
])('GET %s is refused with %s', async (path, code) => {
  expect((await api.get(path)).outcome).toBe(code);
});
