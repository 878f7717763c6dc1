import { syncResponseSchema, uploadParametersSchema } from '@swathline/domain';
import { sendFile } from '../http/replies';
import { findTrackFile } from '../repositories/trackFiles';
import { storeTrack } from '../services/tracks';
import {
  binarySchema,
  describeFileResponse,
  idParametersSchema,
} from './schemas';
import type { RoutePlugin } from './types';

const CONTENT_TYPE = 'application/octet-stream';
/** A 6 h track encodes to about 100 kB. */
const BODY_LIMIT_BYTES = 2_000_000;

export const trackRoutes: RoutePlugin = async (app, { context }) => {
  app.addContentTypeParser(
    CONTENT_TYPE,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.put(
    '/tracks/:id',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: 'Upload the points of an own track',
        consumes: [CONTENT_TYPE],
        params: idParametersSchema,
        querystring: uploadParametersSchema,
        body: binarySchema,
        response: { 200: syncResponseSchema },
      },
    },
    ({ session, params, query, body }) =>
      storeTrack(context, session, { ...query, ...params }, body),
  );

  app.get(
    '/tracks/:id',
    {
      compress: false,
      schema: {
        summary: 'Download the points of a track',
        params: idParametersSchema,
        response: describeFileResponse('The encoded track', CONTENT_TYPE),
      },
    },
    async ({ session, params }, reply) => {
      const content = await findTrackFile(
        context.database,
        session.member.operationId,
        params.id,
      );
      return sendFile(reply, content && { content, contentType: CONTENT_TYPE });
    },
  );
};
