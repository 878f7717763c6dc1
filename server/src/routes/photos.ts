import multipart from '@fastify/multipart';
import {
  LIMITS,
  photoUploadParametersSchema,
  RefusalError,
  syncResponseSchema,
} from '@swathline/domain';
import { z } from 'zod';
import {
  describeMultipartBody,
  readMultipartUpload,
} from '../http/multipartUpload';
import { sendFile } from '../http/replies';
import { readPhoto, storePhoto } from '../services/photos';
import { describeFileResponse, idParametersSchema } from './schemas';
import type { RoutePlugin } from './types';

const photoQuerySchema = z.object({
  maxEdgePx: z.coerce.number().int().min(16).max(8192).optional(),
});

export const photoRoutes: RoutePlugin = async (app, { context }) => {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, fieldSize: 200, parts: 10 },
  });

  app.post(
    '/photos',
    {
      config: {
        swaggerTransform: describeMultipartBody(photoUploadParametersSchema),
      },
      decompress: false,
      schema: {
        summary: 'Upload the file of an own photo',
        response: { 200: syncResponseSchema },
      },
    },
    request =>
      readMultipartUpload(
        request,
        photoUploadParametersSchema,
        (parameters, content) => {
          if (parameters.byteLength > LIMITS.photoBytes) {
            throw new RefusalError(
              'payload_too_large',
              `A photo can be at most ${LIMITS.photoBytes / 1e6} MB.`,
            );
          }
          return storePhoto(context, request.session, parameters, content);
        },
      ),
  );

  app.get(
    '/photos/:id',
    {
      compress: false,
      schema: {
        summary: 'Download a photo, upright and optionally reduced',
        params: idParametersSchema,
        querystring: photoQuerySchema,
        response: describeFileResponse('A JPEG, PNG or WebP file', 'image/*'),
      },
    },
    async ({ session: { member }, params, query }, reply) =>
      sendFile(
        reply,
        await readPhoto(
          context,
          member.operationId,
          params.id,
          query.maxEdgePx,
        ),
      ),
  );
};
