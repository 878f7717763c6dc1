import type { PushMessage, ServerEvents } from '@swathline/domain';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Records a socket's events until the test ends. Rejects with the server's refusal code as the message. */
export async function connectSocket(url: string, token: unknown) {
  const socket: Socket<ServerEvents> = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200,
  });
  onTestFinished(() => void socket.close());
  const events = {
    connectionCount: 0,
    changeSequences: [] as number[],
    pushMessages: [] as PushMessage[],
    disconnectReasons: [] as string[],
  };
  socket.on('connect', () => events.connectionCount++);
  socket.on('changed', event =>
    events.changeSequences.push(event.changeSequence),
  );
  socket.on('pushMessage', message => events.pushMessages.push(message));
  socket.on('disconnect', reason => events.disconnectReasons.push(reason));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return events;
}
