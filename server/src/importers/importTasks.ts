import { readFile, stat } from 'node:fs/promises';
import {
  assertImportFileSize,
  encodeTrack,
  simplifyPolygon,
  SQUARE_METERS_PER_ACRE,
  type ApplicationRecord,
} from '@swathline/domain';
import { identity, maxBy, minBy } from 'es-toolkit';
import { v5 as createUuidV5, NIL } from 'uuid';
import { computeSha256 } from '../auth/secrets';
import { readBoundaryFile } from './boundaries/readBoundaryFile';
import { assertLogNearField } from './logs/assertLogNearField';
import { readLogFile } from './logs/readLogFile';

/** As a fraction of the side of a square with the field's area: 4 m for 160 ac. */
const PREVIEW_TOLERANCE_RATIO = 1 / 200;

async function readImportFile(path: string): Promise<Buffer> {
  assertImportFileSize((await stat(path)).size);
  return readFile(path);
}

/** An id depends only on the boundary and its repetition count, so concurrent imports of one file write the same rows. */
function createFieldIdGenerator() {
  const lastIdByHash = new Map<string, string>();
  return (boundaryJson: string) => {
    const hash = computeSha256(boundaryJson);
    const id = createUuidV5(hash, lastIdByHash.get(hash) ?? NIL);
    lastIdByHash.set(hash, id);
    return id;
  };
}

/** `boundary` is simplified for display. The exact one is JSON text, which is cheap to pass between processes. */
async function parseBoundaries({ path }: { path: string }) {
  const file = readBoundaryFile(await readImportFile(path));
  const createFieldId = createFieldIdGenerator();
  const fields = file.fields.map(field => {
    const boundaryJson = JSON.stringify(field.boundary);
    const toleranceM =
      Math.sqrt(field.acres * SQUARE_METERS_PER_ACRE) * PREVIEW_TOLERANCE_RATIO;
    return {
      ...field,
      id: createFieldId(boundaryJson),
      boundary: simplifyPolygon(field.boundary, toleranceM),
      boundaryJson,
    };
  });
  return { ...file, fields };
}
export type ParsedBoundaries = Awaited<ReturnType<typeof parseBoundaries>>;

/** Without `record`, the distance to the field is not checked. */
async function parseLog({
  path,
  record,
}: {
  path: string;
  record?: ApplicationRecord;
}) {
  const content = await readImportFile(path);
  const log = readLogFile(
    content,
    record ?? { timezone: 'UTC', startAt: Date.now() },
  );
  if (record) {
    assertLogNearField(log, record);
  }
  const times = log.points.flatMap(point => point.t ?? []);
  return {
    encodedTrack: encodeTrack(log.points, log.swaths),
    fileSha256: computeSha256(content),
    pointCount: log.points.length,
    swathCount: log.swathCount,
    swathWidthFt: log.swathWidthFt,
    startAt: minBy(times, identity),
    endAt: maxBy(times, identity),
  };
}
export type ParsedLog = Awaited<ReturnType<typeof parseLog>>;

/** The work that `ImportRunner` runs in a child process. */
export const IMPORT_TASKS = { parseBoundaries, parseLog };
export type ImportTasks = typeof IMPORT_TASKS;
