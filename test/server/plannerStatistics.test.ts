import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runWriteTransaction } from '../../server/src/services/runWriteTransaction';
import { buildProduct } from '../builders';
import { executeSql } from '../support/localPostgres';
import { startTestServer, type TestServer } from '../support/startTestServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function estimateRowCount(operationId: string) {
  const [row] = await executeSql(
    server.database.url,
    'explain (format json) select from entities where operation_id = $1',
    [operationId],
  );
  return row?.['QUERY PLAN'][0].Plan['Plan Rows'];
}

it("gives the planner an operation's size after a bulk write and after a restore", async () => {
  const { url } = server.database;
  await executeSql(url, 'alter table entities set (autovacuum_enabled = off)');
  const { id: operationId } = await server.createOperation();
  await runWriteTransaction(server.context, operationId, store =>
    Promise.all(
      range(1199).map(() =>
        store.putRow('product', buildProduct({ operationId })),
      ),
    ),
  );
  expect(await estimateRowCount(operationId)).toBe(1200);

  await server.restart(async () => {
    await executeSql(
      url,
      `alter table entities rename to dumped_entities;
       create table entities (like dumped_entities including all) with (autovacuum_enabled = off);
       insert into entities select * from dumped_entities`,
    );
    expect(await estimateRowCount(operationId)).toBeLessThan(100);
  });
  expect(await estimateRowCount(operationId)).toBe(1200);
});
