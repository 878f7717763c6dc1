import { recordRevisionsSchema, RefusalError } from '@swathline/domain';
import { findRecordRevisions } from '../repositories/recordRevisions';
import { idParametersSchema } from './schemas';
import type { RoutePlugin } from './types';

export const recordRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/records/:id/revisions',
    {
      schema: {
        summary: 'Get every revision of an application record',
        params: idParametersSchema,
        response: { 200: recordRevisionsSchema },
      },
    },
    async ({ session, params }) => {
      const revisions = await findRecordRevisions(
        context.database,
        session.member.operationId,
        params.id,
      );
      if (revisions.length === 0) {
        throw new RefusalError('not_found');
      }
      return { revisions };
    },
  );
};
