import { pushMessageSchema, type ServerEvents } from '@swathline/domain';
import { io, type Socket } from 'socket.io-client';
import type { SocketHandlers } from './network';
import type { Unsubscribe } from './system';

/** The socket.io implementation of `NetworkTransport.connectSocket`. */
export function connectEventSocket(
  apiBaseUrl: string,
  sessionToken: string,
  handlers: SocketHandlers,
): Unsubscribe {
  const socket: Socket<ServerEvents> = io(apiBaseUrl, {
    transports: ['websocket'],
    auth: { token: sessionToken },
    forceNew: true,
  });
  socket.on('connect', () => handlers.connectionChanged(true));
  socket.on('disconnect', () => handlers.connectionChanged(false));
  socket.on('changed', handlers.changed);
  socket.on('pushMessage', payload => {
    const message = pushMessageSchema.safeParse(payload);
    if (message.success) {
      handlers.pushMessage(message.data);
    }
  });
  return () => {
    socket.removeAllListeners();
    socket.close();
  };
}
