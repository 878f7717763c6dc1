import { noop } from 'es-toolkit';
import {
  getSessionRooms,
  type EventHub,
} from '../../../server/src/events/createEventHub';
import type { Session } from '../../../server/src/repositories/sessions';
import type { SocketHandlers, Unsubscribe } from '../../../src/device';

interface Socket {
  token: string;
  handlers: SocketHandlers;
  /** null until the handshake. */
  rooms: string[] | null;
}

/**
 * Replaces the socket.io transport. As there, a socket reconnects after its transport closes, but
 * not after a refused handshake or a disconnect by the server.
 */
export class SocketRelay {
  shouldDropEvent = () => false;
  private readonly sockets = new Set<Socket>();

  readonly events: Omit<EventHub, 'io' | 'close'> = {
    publishChange: (operationId, changeSequence) =>
      this.listSockets(operationId)
        .filter(() => !this.shouldDropEvent())
        .forEach(({ handlers }) => handlers.changed({ changeSequence })),
    publishPushMessage: (memberId, message) =>
      this.listSockets(memberId).forEach(({ handlers }) =>
        handlers.pushMessage(message),
      ),
    disconnectSessions: tokenHashes => this.disconnectRooms(tokenHashes),
  };

  connectSocket(token: string, handlers: SocketHandlers): Unsubscribe {
    const socket = { token, handlers, rooms: null };
    this.sockets.add(socket);
    return () => void this.sockets.delete(socket);
  }

  async completeHandshakes(
    authenticate: (token: string) => Promise<Session>,
  ): Promise<void> {
    for (const socket of [...this.sockets].filter(({ rooms }) => !rooms)) {
      const session = await authenticate(socket.token).catch(noop);
      if (session && this.sockets.has(socket)) {
        socket.rooms = getSessionRooms(session);
        socket.handlers.connectionChanged(true);
      } else {
        this.sockets.delete(socket);
      }
    }
  }

  disconnectRooms(rooms: string[]): void {
    for (const socket of this.listSockets(...rooms)) {
      this.sockets.delete(socket);
      socket.handlers.connectionChanged(false);
    }
  }

  closeTransports(): void {
    for (const socket of [...this.sockets].filter(({ rooms }) => rooms)) {
      socket.rooms = null;
      socket.handlers.connectionChanged(false);
    }
  }

  private listSockets(...rooms: string[]): Socket[] {
    return [...this.sockets].filter(socket =>
      rooms.some(room => socket.rooms?.includes(room)),
    );
  }
}
