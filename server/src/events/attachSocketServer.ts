import { RefusalError } from '@swathline/domain';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'socket.io';
import type { ServiceContext } from '../context';
import { authenticateToken } from '../services/sessions';
import { getSessionRooms } from './createEventHub';

/** A socket.io client reconnects after its transport closes, but not after a refusal or a disconnect. */
export function attachSocketServer(
  app: FastifyInstance,
  { database, events: { io }, logger }: ServiceContext,
): void {
  function handleFailure(
    socket: Socket,
    err: unknown,
    refuse: (refusal: RefusalError) => void,
  ) {
    if (err instanceof RefusalError) {
      refuse(err);
    } else {
      logger.error({ err }, 'socket authentication failed');
      socket.conn.close();
    }
  }

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.join(getSessionRooms(await authenticateToken(database, token)));
      next();
    } catch (error) {
      handleFailure(socket, error, ({ code }) => next(new Error(code)));
    }
  });
  // disconnectSessions skips a socket that is still in the middleware, so the token is checked again.
  io.on('connection', socket =>
    authenticateToken(database, socket.handshake.auth.token).catch(error =>
      handleFailure(socket, error, () => socket.disconnect(true)),
    ),
  );
  io.attach(app.server);
  app.addHook('preClose', async () => {
    io.engine.close();
  });
}
