import { errorBodySchema, isDispatcher, RefusalError } from '@swathline/domain';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/tables';
import type { Session } from '../repositories/sessions';
import { authenticateToken } from '../services/sessions';

export type RouteAccess = 'public' | 'member' | 'dispatcher';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to 'member'. */
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    session: Session;
  }
}

/** Authorizes each request before its body is read, and describes that rule in the route's OpenAPI entry. */
export function enforceAccess(app: FastifyInstance, database: Database): void {
  app.decorateRequest('session');

  app.addHook('onRoute', route => {
    route.schema = {
      ...route.schema,
      security: route.config?.access === 'public' ? [] : [{ bearerToken: [] }],
      response: Object.assign(
        { '4xx': errorBodySchema, '5xx': errorBodySchema },
        route.schema?.response,
      ),
    };
  });

  app.addHook('onRequest', async request => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.session = await authenticateToken(database, token);
    if (access === 'dispatcher' && !isDispatcher(request.session.member)) {
      throw new RefusalError('forbidden', 'Only dispatchers can do this.');
    }
  });
}
