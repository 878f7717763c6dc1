import type { Entity, EntityName, RowSet } from '@swathline/domain';
import { afterAll } from 'vitest';
import { createLogger } from '../../../server/src/createLogger';
import type { Invitation } from '../../../server/src/services/members';
import { runWriteTransaction } from '../../../server/src/services/runWriteTransaction';
import { executeSql } from '../../support/localPostgres';
import {
  startTestServer,
  type TestMember,
} from '../../support/startTestServer';
import { ApiClient } from './ApiClient';
import { waitUntil } from './waitUntil';

export interface Caller extends TestMember {
  id: string;
  api: ApiClient;
}

/** Starts one server for a test file; call it at the top level. Tests isolate themselves by operation. */
export async function startServerFixture() {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  const server = await startTestServer({ logger });
  afterAll(() => server.close());

  async function createCaller(
    operationId: string,
    overrides?: Partial<Invitation>,
  ): Promise<Caller> {
    const member = await server.createMember(operationId, overrides);
    const api = new ApiClient(server.url, member.token);
    return { ...member, id: member.member.id, api };
  }

  async function createCrew(timezone = 'America/Chicago') {
    const { id: operationId } = await server.createOperation({ timezone });
    return {
      operationId,
      dispatcher: await createCaller(operationId, { role: 'dispatcher' }),
      pilot: await createCaller(operationId),
      /** Stores `rows` without the mutation rules. */
      insertRows: (rows: RowSet) =>
        runWriteTransaction(server.context, operationId, async store => {
          for (const [entity, entityRows] of Object.entries(rows)) {
            for (const row of entityRows) {
              const ownedRow = { ...row, operationId } as Entity;
              await store.putRow(entity as EntityName, ownedRow);
            }
          }
        }),
    };
  }

  /** Runs `sendMail` and returns the token of the link that `email` then receives. */
  async function captureLinkToken(
    email: string,
    sendMail: () => Promise<unknown>,
  ): Promise<string> {
    const firstIndex = server.mail.messages.length;
    await sendMail();
    const { text } = await server.mail.waitForMessage(
      ({ to }, index) => to === email && index >= firstIndex,
    );
    return text.match(/https:\/\/swathline\.test\/\w+\/(\w+)/)?.[1] ?? '';
  }

  /** Resolves once a query waits for a row lock. */
  const waitForBlockedQuery = () =>
    waitUntil(async () => {
      const blockedQueries = await executeSql(
        server.database.url,
        "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
      );
      return blockedQueries.length > 0;
    });

  const anonymous = new ApiClient(server.url);
  return {
    server,
    anonymous,
    logLines,
    createCaller,
    createCrew,
    captureLinkToken,
    waitForBlockedQuery,
  };
}
