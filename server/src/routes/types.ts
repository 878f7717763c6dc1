import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';

/** Each plugin is encapsulated, so its body parsers and hooks apply only to its own routes. */
export type RoutePlugin = FastifyPluginAsyncZod<{ context: ServerContext }>;
