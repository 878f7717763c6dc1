import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { RefusalError } from '@swathline/domain';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { attachSocketServer } from '../events/attachSocketServer';
import { ROUTE_PLUGINS } from '../routes';
import { drainConnectionsOnClose } from './drainConnectionsOnClose';
import { enforceAccess } from './enforceAccess';
import { sendRefusal } from './replies';
import { toRefusal } from './toRefusal';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** Without traffic in either direction. There is no total timeout, which a slow upload could never meet. */
const INACTIVITY_TIMEOUT_MS = 120_000;

function sendError(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error, request);
  if (refusal.code === 'payload_too_large') {
    // Fastify would close the connection, and a client that is still sending would see a reset instead of the refusal.
    reply.removeHeader('connection');
    request.raw.unpipe().resume();
  }
  sendRefusal(reply, refusal);
}

/** Logs the route pattern and never the URL, because the path of an e-mailed link contains its token. */
async function logResponse(request: FastifyRequest, reply: FastifyReply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url ?? null,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      ipAddress: request.ip,
      memberId: request.session?.member.id,
    },
    'request completed',
  );
}

export function createApp(context: ServerContext): FastifyInstance {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.config.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    // The default refuses the whole body, so one item would block its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) =>
    sendRefusal(reply, new RefusalError('not_found')),
  );
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', logResponse);
  enforceAccess(app, context.database);
  attachSocketServer(app, context);
  drainConnectionsOnClose(app);

  app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
  });
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Swathline API', version: '1.0.0' },
      servers: [{ url: context.config.publicUrl }],
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  for (const routes of ROUTE_PLUGINS) {
    app.register(routes, { context });
  }
  return app;
}
