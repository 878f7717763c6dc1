import { decodeTrack, type Entity } from '@swathline/domain';
import { isEqual, pick, uniqBy, xor } from 'es-toolkit';
import { createSession } from '../../../server/src/services/sessions';
import type { Account } from '../environment/Replica';
import { assertGuarantee } from '../GuaranteeViolation';
import { getJobStatus, type ModelRow } from '../model/ModelState';
import { getStoredValues } from '../model/modelValues';
import type { Simulation } from '../Simulation';

function checkRow({ model }: Simulation, modelRow: ModelRow, row: Entity) {
  const expected = {
    ...modelRow.values,
    ...(modelRow.entity === 'job' && {
      status: getJobStatus(model.state, modelRow),
    }),
    ...(modelRow.entity === 'record' && {
      revision: modelRow.revision,
      completedBy: modelRow.authorId,
    }),
  };
  const actual = pick(getStoredValues(row), Object.keys(expected));
  assertGuarantee(
    'G1',
    isEqual(actual, expected),
    'server row differs from the model',
    {
      id: row.id,
      expected,
      actual,
    },
  );
}

/** Every confirmed fix is in the file once, in order, and the file has no other point than emitted ones. */
function checkTrackFile(simulation: Simulation, row: ModelRow, bytes: Buffer) {
  const actual = decodeTrack(bytes).points.map(point => point.alt);
  const expected = (simulation.fixesByTrackId.get(row.id) ?? [])
    .filter(fix => fix.isConfirmed || actual.includes(fix.altitudeM))
    .map(fix => fix.altitudeM);
  assertGuarantee(
    'G1',
    isEqual(actual, expected) && actual.length === row.values.pointCount,
    'track points differ from the recorded fixes',
    { row, expected, actual },
  );
}

/** Downloads every file of both operations as a member of `account`'s. */
async function checkFiles(simulation: Simulation, account: Account) {
  const { model, photoBytesById, server } = simulation;
  const token = await createSession(server.context.database, account.id);
  const fileRows = [...model.state.rows.values()].filter(
    ({ entity, values }) =>
      entity === 'photo' || (entity === 'track' && values.endAt !== null),
  );
  for (const row of fileRows) {
    const { statusCode, rawPayload } = await server.app.inject({
      url: `/${row.entity}s/${row.id}`,
      headers: { authorization: `Bearer ${token}` },
    });
    if (row.operationId !== account.operationId) {
      assertGuarantee('G7', statusCode === 404, 'foreign file served', row);
      continue;
    }
    assertGuarantee('G1', statusCode === 200, 'file is not on the server', row);
    if (row.entity === 'track') {
      checkTrackFile(simulation, row, rawPayload);
    } else {
      const isIntact = photoBytesById.get(row.id)?.equals(rawPayload);
      assertGuarantee('G1', isIntact, 'photo bytes differ', row);
    }
  }
}

/** The server holds the model's rows and files, and nothing else. */
export async function checkServer(simulation: Simulation): Promise<void> {
  const { accounts, model, server } = simulation;
  for (const account of uniqBy(accounts, ({ operationId }) => operationId)) {
    const { operationId } = account;
    const rows = (await server.listRows(operationId))
      .filter(({ entity }) => entity !== 'operation')
      .map(({ row }) => row);
    const modelRowIds = [...model.state.rows.values()]
      .filter(row => row.operationId === operationId)
      .map(row => row.id);
    const unmatchedIds = xor(
      modelRowIds,
      rows.map(row => row.id),
    );
    assertGuarantee(
      'G1',
      unmatchedIds.length === 0,
      'row missing or duplicated',
      { unmatchedIds },
    );
    for (const row of rows) {
      const modelRow = model.state.rows.get(row.id);
      if (modelRow) {
        checkRow(simulation, modelRow, row);
      }
    }
    await checkFiles(simulation, account);
  }
}
