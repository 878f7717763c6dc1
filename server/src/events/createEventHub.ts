import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PushMessage, ServerEvents } from '@swathline/domain';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createPool } from '../database/createDatabase';
import type { Session } from '../repositories/sessions';

export type SocketServer = Server<
  Record<string, never>,
  ServerEvents,
  { probe(): void }
>;

/** Reaches the sockets of every instance, through PostgreSQL's LISTEN and NOTIFY. */
export interface EventHub {
  io: SocketServer;
  publishChange(operationId: string, changeSequence: number): void;
  publishPushMessage(memberId: string, message: PushMessage): void;
  disconnectSessions(tokenHashes: string[]): void;
  close(): Promise<void>;
}

const POLL_INTERVAL_MS = 10;
const LISTEN_TIMEOUT_MS = 20_000;

/** The rooms that EventHub addresses; the ids are random, so the three kinds cannot collide. */
export function getSessionRooms({ member, tokenHash }: Session): string[] {
  return [member.operationId, member.id, tokenHash];
}

/** The adapter never releases a LISTEN connection that was lost, which would exhaust `pool`. */
function releaseEndedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
}

export async function createEventHub(
  databaseUrl: string,
  logger: Logger,
): Promise<EventHub> {
  // One connection listens. The other publishes, which keeps events in order.
  const pool = createPool(databaseUrl, 2, logger);
  releaseEndedClients(pool);
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, {
      errorHandler: err =>
        logger.error({ err }, 'socket event delivery failed'),
    }),
  });

  let isListening = false;
  pool.on('connect', client =>
    client.once('notification', () => {
      isListening = true;
      // Events were missed while no connection listened. A device whose transport closes reconnects and pulls.
      io.sockets.sockets.forEach(socket => socket.conn.close());
    }),
  );

  async function close(): Promise<void> {
    await io.sockets.adapter.close();
    // pool.end() discards queued queries, which would lose the events of a short CLI run.
    while (pool.waitingCount > 0) {
      await delay(POLL_INTERVAL_MS);
    }
    await pool.end();
  }

  const deadline = Date.now() + LISTEN_TIMEOUT_MS;
  while (!isListening) {
    if (Date.now() > deadline) {
      await close();
      throw new Error(
        'LISTEN received no notification: DATABASE_URL must not point to a pooler in transaction mode',
      );
    }
    io.serverSideEmit('probe');
    await delay(POLL_INTERVAL_MS);
  }

  return {
    io,
    publishChange(operationId, changeSequence) {
      io.to(operationId).emit('changed', { changeSequence });
    },
    publishPushMessage(memberId, message) {
      io.to(memberId).emit('pushMessage', message);
    },
    disconnectSessions(tokenHashes) {
      tokenHashes.forEach(room => io.to(room).disconnectSockets(true));
    },
    close,
  };
}
