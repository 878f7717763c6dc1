import { dirname } from 'node:path';
import {
  decodeTrack,
  fieldImportPreviewSchema,
  syncResponseSchema,
  type EntityName,
  type LonLat,
} from '@swathline/domain';
import { describe, expect, test } from 'vitest';
import { runCli } from '../../server/src/cli/runCli';
import { findEntities } from '../../server/src/repositories/entities';
import { buildBoundary } from '../builders';
import {
  buildGeoJson,
  buildKml,
  buildKmlPolygon,
  buildObstacleDat,
} from '../builders/importFiles';
import { createTemporaryFileWriter } from '../support/createTemporaryFileWriter';
import type { ApiClient } from './support/ApiClient';
import { buildFieldItem, buildItem, buildRecordItem } from './support/items';
import { startServerFixture } from './support/startServerFixture';

const { server, createCrew } = await startServerFixture();
const writeTemporaryFile = createTemporaryFileWriter();

/** 40°30' N, 98°30' W. A field of 160 ac extends 0.25 mi from it; one minute of latitude is 1.15 mi. */
const CENTER: LonLat = [-98.5, 40.5];
const NORTH = buildBoundary(160, CENTER);
const BOUNDARY_FILE = buildGeoJson([
  [NORTH, { name: 'North', grower: 'Larkin' }],
  [buildBoundary(80, [-98.5, 40.4]), { name: 'South' }],
  [{ type: 'Point', coordinates: CENTER }, { name: 'Well' }],
]);
const LOG_FILE = 'lat,lon,spray\n40.5,-98.5,on\n40.501,-98.5,off\n';

const listRows = <Name extends EntityName>(operationId: string, entity: Name) =>
  findEntities(server.context.database, operationId, entity);

/** Runs `command` on a relative path. A dry run gets no DATABASE_URL. */
async function runImportCommand(
  command: string,
  content: string,
  options = '',
) {
  const output = { stdout: '', stderr: '' };
  const environment = {
    INIT_CWD: dirname(writeTemporaryFile('input', content)),
    DATABASE_URL: options.includes('--dry-run')
      ? undefined
      : server.database.url,
  };
  const exitCode = await runCli(
    `${command} input ${options}`.trim().split(' '),
    environment,
    {
      printLine: text => (output.stdout += text),
      printError: text => (output.stderr += text),
    },
  );
  return { exitCode, ...output };
}

describe('boundaries', () => {
  const previewFile = async (api: ApiClient, content: string) =>
    fieldImportPreviewSchema.parse(
      (await api.uploadFile('/field-imports', content, 'fields')).json,
    );

  test('a confirmation adds the selected fields once, also when it is sent twice at the same time', async () => {
    const {
      operationId,
      dispatcher: { api, id: createdBy },
    } = await createCrew();
    const preview = await previewFile(api, BOUNDARY_FILE);
    expect(preview).toMatchObject({
      columns: ['name', 'grower'],
      fields: [{ acres: 160, existingName: null }, { acres: 80 }],
      skipped: [{ label: 'Well' }],
    });
    expect(await listRows(operationId, 'field')).toEqual([]);

    const selection = {
      fields: [{ index: 0, name: 'Home', customer: 'Novak' }],
    };
    const confirmImport = async () =>
      (await api.post(`/field-imports/${preview.id}/confirm`, selection)).json;
    expect(await Promise.all([confirmImport(), confirmImport()])).toEqual(
      expect.arrayContaining([
        { addedCount: 1, existingCount: 0 },
        { addedCount: 0, existingCount: 1 },
      ]),
    );
    const { field: fields } = (await api.pull()).rows;
    expect(fields).toMatchObject([
      { name: 'Home', customer: 'Novak', acres: 160, createdBy },
    ]);

    const reversedKml = buildKml(
      buildKmlPolygon(NORTH, ring =>
        ring
          .map(point => point.map(value => value.toFixed(6)))
          .reverse()
          .join(' '),
      ),
    );
    expect((await previewFile(api, reversedKml)).fields).toMatchObject([
      { existingName: 'Home' },
    ]);

    await api.push(
      buildItem(
        'field',
        {},
        { entityId: fields![0]!.id, op: 'delete', baseVersion: 1 },
      ),
    );
    expect(await confirmImport()).toEqual({ addedCount: 1, existingCount: 0 });
  });

  test('an upload over 50 MB is refused with the limit', async () => {
    const { dispatcher } = await createCrew();
    expect(
      (
        await dispatcher.api.uploadFile(
          '/field-imports',
          Buffer.alloc(50_000_001),
          'fields.zip',
        )
      ).json,
    ).toEqual({
      code: 'payload_too_large',
      message: expect.stringContaining('over 50 MB'),
    });
  });

  test('import-fields keeps two features with equal boundaries, and adds nothing on a second run', async () => {
    const { operationId } = await createCrew();
    const content = buildGeoJson([
      [NORTH, { grower: 'Larkin' }],
      [NORTH, { grower: 'Novak' }],
    ]);
    const runImport = async () =>
      (
        await runImportCommand(
          'import-fields',
          content,
          `--operation ${operationId}`,
        )
      ).stdout;
    expect(await runImport()).toContain('Added 2 fields');
    expect(await runImport()).toContain('Added 0 fields; 2 already existed');
    expect(
      (await listRows(operationId, 'field'))
        .map(field => field.customer)
        .sort(),
    ).toEqual(['Larkin', 'Novak']);
  });
});

test('an as-applied log revises its record once, keeps its original, and is refused far from the field', async () => {
  const { operationId, pilot, dispatcher } = await createCrew();
  const record = buildRecordItem({
    fieldName: 'North',
    fieldBoundary: NORTH,
    fieldCentroid: CENTER,
  });
  await pilot.api.push(
    record,
    buildItem('member', { swathWidthFt: 66 }, { entityId: pilot.id }),
  );
  const uploadLog = (content: string) =>
    dispatcher.api.uploadFile(
      `/records/${record.entityId}/as-applied`,
      content,
      'log',
      { fileName: '../Peña 1.csv' },
    );

  expect((await uploadLog('lat,lon\n40,-98.5\n')).json).toEqual({
    code: 'import_refused',
    message: expect.stringMatching(/34\.[23] mi from North/),
  });

  const { rows } = syncResponseSchema.parse((await uploadLog(LOG_FILE)).json);
  const trackId = rows.track?.[0]?.id;
  expect(rows).toMatchObject({
    track: [
      {
        source: 'import',
        fileName: '../Peña 1.csv',
        pointCount: 2,
        swathWidthFt: 66,
      },
    ],
    record: [
      { importedTrackId: trackId, revision: 2, revisedBy: dispatcher.id },
    ],
  });
  expect(
    decodeTrack((await pilot.api.get(`/tracks/${trackId}`)).content).points,
  ).toMatchObject([
    { lat: 40.5, spraying: true },
    { lat: 40.501, spraying: false },
  ]);
  const original = await pilot.api.get(`/tracks/${trackId}/original`);
  expect(`${original.content}`).toBe(LOG_FILE);
  expect(original.headers.get('content-disposition')).toMatch(
    /^attachment; filename="Pe.{1,2}a 1\.csv"/,
  );

  const repetition = await runImportCommand(
    'import-track',
    LOG_FILE,
    `--record ${record.entityId} --email ${pilot.email}`,
  );
  expect(repetition.exitCode).toBe(0);
  expect(await listRows(operationId, 'track')).toEqual(rows.track);
  expect(await listRows(operationId, 'record')).toEqual(rows.record);
});

test('obstacles follow fields and newer files, and leave hazards unchanged', async () => {
  const {
    operationId,
    dispatcher: { api },
  } = await createCrew();
  const listObstacles = async () =>
    (await api.pull()).rows.obstacle
      ?.flatMap(({ deleted, obstacleNo, heightAglFt, fileDate }) =>
        deleted ? [] : `${obstacleNo} ${heightAglFt} ${fileDate}`,
      )
      .sort();
  const field = buildFieldItem({ boundary: NORTH });
  const hazard = buildItem('hazard', {
    fieldId: field.entityId,
    type: 'tower',
    point: CENTER,
    note: '',
    heightFt: 90,
    lineGeometry: null,
  });
  const { hazard: hazards } = (await api.push(field, hazard)).rows;
  const januaryFile = buildObstacleDat('01/19/27', [
    // 0.9 mi and 1.09 mi north of the boundary, then 1.19 mi from its north-east corner.
    ['31-000001', '40 31 00.00N 098 30 00.00W', 300],
    ['31-000002', '40 31 10.00N 098 30 00.00W', 400],
    ['31-000003', '40 30 57.00N 098 28 45.00W', 500],
    ['31-000004', '41 00 00.00N 098 00 00.00W', 600],
  ]);
  await runImportCommand('import-obstacles', januaryFile);
  expect(await listObstacles()).toEqual(['31-000001 300 2027-01-19']);

  const { lastWrite } = await api.push(
    buildFieldItem({ boundary: buildBoundary(40, [-98, 41]) }),
    buildItem(
      'field',
      { boundary: buildBoundary(160, [-98.504, 40.503]) },
      { entityId: field.entityId, baseVersion: 1 },
    ),
  );
  expect(await listObstacles()).toEqual([
    '31-000001 300 2027-01-19',
    '31-000002 400 2027-01-19',
    '31-000004 600 2027-01-19',
  ]);
  // The obstacle rows follow `lastWrite` in its transaction; the token must still be known.
  expect((await api.requestPull({ lastWrite })).outcome).toBe(200);

  const marchFile = buildObstacleDat('03/16/27', [
    ['31-000001', '40 31 00.00N 098 30 00.00W', 350],
  ]);
  await runImportCommand('import-obstacles', marchFile);
  for (const [content, expectedMessage] of [
    [januaryFile, '--allow-older'],
    [januaryFile.replace('01/19', '05/11').slice(0, -10), 'cut short'],
  ] as const) {
    expect(await runImportCommand('import-obstacles', content)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  }
  expect(await listObstacles()).toEqual(['31-000001 350 2027-03-16']);
  expect(await listRows(operationId, 'hazard')).toEqual(hazards);
});

test.each([
  [
    'import-fields',
    BOUNDARY_FILE,
    {
      fields: [
        { name: 'North', acres: 160 },
        { name: 'South', acres: 80 },
      ],
      skipped: [{ reason: 'Well: This is a point, not a boundary.' }],
    },
  ],
  ['import-track', LOG_FILE, { pointCount: 2, swathCount: 0 }],
  [
    'import-obstacles',
    buildObstacleDat('01/19/27', [
      ['31-000001', '40 31 00.00N 098 30 00.00W', 300],
    ]),
    { obstacleCount: 1 },
  ],
])(
  '%s --dry-run --json prints only its JSON, without a database',
  async (command, content, expectedOutput) => {
    expect(
      await runImportCommand(command, content, '--dry-run --json'),
    ).toEqual({
      exitCode: 0,
      stdout: JSON.stringify(expectedOutput),
      stderr: '',
    });
  },
);
