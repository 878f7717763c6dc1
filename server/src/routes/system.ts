import { acknowledgementSchema, RefusalError } from '@swathline/domain';
import { withTimeout } from 'es-toolkit';
import { pingDatabase } from '../database/createDatabase';
import { ACKNOWLEDGEMENT } from './schemas';
import type { RoutePlugin } from './types';

const HEALTH_TIMEOUT_MS = 5000;

export const systemRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Check that this instance reaches its database',
        response: { 200: acknowledgementSchema },
      },
    },
    async request => {
      try {
        await withTimeout(
          () => pingDatabase(context.database),
          HEALTH_TIMEOUT_MS,
        );
        return ACKNOWLEDGEMENT;
      } catch (err) {
        request.log.error({ err }, 'health check failed');
        throw new RefusalError('service_unavailable');
      }
    },
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { hide: true } },
    async () => app.swagger(),
  );
};
