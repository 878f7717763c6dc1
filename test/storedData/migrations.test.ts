import { describe, expect, onTestFinished, test } from 'vitest';
import { createTileIndexDatabase } from '../../src/database/createTileIndexDatabase';
import type { SqlExecutor } from '../../src/database/types';
import type { TestDevice } from '../adapters';
import { startCrew } from '../inMemoryServer/startCrew';
import { executeSql } from '../support/localPostgres';
import { startTestServer, type TestServer } from '../support/startTestServer';
import { restoreDevice, restoreServer } from './restoreFixture';

async function readSqliteSchema(executor: SqlExecutor) {
  const rows = await executor.execute<{ sql: string }>(
    'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

async function readDeviceSchemas({ member, adapters }: TestDevice) {
  await member.mapTiles.stop();
  return {
    member: await readSqliteSchema(member.database),
    tiles: await readSqliteSchema(createTileIndexDatabase(adapters)),
  };
}

function readServerSchema({ database }: TestServer) {
  return executeSql(
    database.url,
    `select concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
        collation_name, is_nullable, column_default, generation_expression) collate "C" as definition
      from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select conrelid::regclass || ' ' || pg_get_constraintdef(oid)
      from pg_constraint where connamespace = 'public'::regnamespace
    union all select relname || ' ' || reloptions::text
      from pg_class where relnamespace = 'public'::regnamespace and reloptions is not null
    union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    order by definition`,
  );
}

describe('released migrations are unchanged', () => {
  test('an upgraded phone has the schemas of a fresh installation', async () => {
    const { pilot: freshDevice } = await startCrew();
    expect(await readDeviceSchemas(await restoreDevice())).toEqual(
      await readDeviceSchemas(freshDevice),
    );
  });

  test('an upgraded server has the schema of a fresh installation', async () => {
    const freshServer = await startTestServer();
    onTestFinished(freshServer.close);
    const { server } = await restoreServer();
    expect(await readServerSchema(server)).toEqual(
      await readServerSchema(freshServer),
    );
  });
});
