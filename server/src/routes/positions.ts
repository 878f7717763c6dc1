import {
  acknowledgementSchema,
  latestPositionsSchema,
  positionUpdateSchema,
} from '@swathline/domain';
import { getLatestPositions, savePosition } from '../services/positions';
import { ACKNOWLEDGEMENT } from './schemas';
import type { RoutePlugin } from './types';

export const positionRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/positions',
    {
      schema: {
        summary: 'Share the own position',
        body: positionUpdateSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    async ({ session, body }) => {
      await savePosition(context.database, session.member, body);
      return ACKNOWLEDGEMENT;
    },
  );

  app.get(
    '/positions/latest',
    {
      schema: {
        summary: 'Get the newest position of each member who shares one',
        response: { 200: latestPositionsSchema },
      },
    },
    ({ session }) =>
      getLatestPositions(context.database, session.member.operationId),
  );
};
