import { win32 } from 'node:path';
import multipart from '@fastify/multipart';
import {
  assertImportFileSize,
  fieldImportPreviewSchema,
  fieldImportResultSchema,
  fieldImportSelectionSchema,
  importUploadParametersSchema,
  LIMITS,
  sanitizeText,
  syncResponseSchema,
} from '@swathline/domain';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyRequest } from 'fastify';
import {
  describeMultipartBody,
  readMultipartUpload,
} from '../http/multipartUpload';
import { sendFile, sendJsonText } from '../http/replies';
import { ImportRunner } from '../importers/ImportRunner';
import { findEntity } from '../repositories/entities';
import { runWithTemporaryFile } from '../repositories/mediaFiles';
import { findTrackOriginal } from '../repositories/trackOriginals';
import { assertWritesKnown } from '../services/assertWritesKnown';
import {
  confirmFieldImport,
  previewFieldImport,
} from '../services/fieldImportPreviews';
import { importAsAppliedLog } from '../services/importAsAppliedLog';
import { describeFileResponse, idParametersSchema } from './schemas';
import type { RoutePlugin } from './types';

const ORIGINAL_CONTENT_TYPE = 'application/octet-stream';
/** LIMITS.importFields entries with a name and a customer of maximum length. */
const SELECTION_BODY_LIMIT_BYTES = 13_000_000;

async function* limitFileSize(source: AsyncIterable<Buffer>) {
  let byteCount = 0;
  for await (const chunk of source) {
    assertImportFileSize((byteCount += chunk.length));
    yield chunk;
  }
}

export const importRoutes: RoutePlugin = async (app, options) => {
  const context = { ...options.context, importRunner: new ImportRunner() };
  const swaggerTransform = describeMultipartBody(importUploadParametersSchema);
  // limitFileSize enforces the size, with a message that states the limit.
  await app.register(multipart, {
    limits: { fileSize: Infinity, fieldSize: 1000, parts: 10 },
  });

  function readUpload<Result>(
    request: FastifyRequest,
    consume: (
      fileName: string,
      content: AsyncIterable<Buffer>,
    ) => Promise<Result>,
  ): Promise<Result> {
    return readMultipartUpload(
      request,
      importUploadParametersSchema,
      async (parameters, content, partFileName) => {
        await assertWritesKnown(context.database, request.session, [
          parameters.lastWrite,
        ]);
        const fileName =
          parameters.fileName ||
          sanitizeText(partFileName.slice(-LIMITS.nameLength));
        return consume(fileName, limitFileSize(content));
      },
    );
  }

  app.post(
    '/field-imports',
    {
      config: { access: 'dispatcher', swaggerTransform },
      decompress: false,
      schema: {
        summary: 'Upload a boundary file and preview its fields',
        response: { 200: fieldImportPreviewSchema },
      },
    },
    async (request, reply) => {
      const preview = await readUpload(request, (fileName, content) =>
        previewFieldImport(context, request.session.member, fileName, content),
      );
      return sendJsonText(reply, JSON.stringify(preview));
    },
  );

  app.post(
    '/field-imports/:id/confirm',
    {
      config: { access: 'dispatcher' },
      bodyLimit: SELECTION_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Add the selected fields of a preview',
        params: idParametersSchema,
        body: fieldImportSelectionSchema,
        response: { 200: fieldImportResultSchema },
      },
    },
    ({ session, params, body }) =>
      confirmFieldImport(context, session.member, params.id, body),
  );

  app.post(
    '/records/:id/as-applied',
    {
      config: { swaggerTransform },
      decompress: false,
      schema: {
        summary: 'Attach an as-applied log to an application record',
        params: idParametersSchema,
        response: { 200: syncResponseSchema },
      },
    },
    request =>
      readUpload(request, (fileName, content) =>
        runWithTemporaryFile(
          context.config.mediaDirectory,
          content,
          async path => {
            const upload = {
              actor: request.session.member,
              recordId: request.params.id,
              path,
              fileName,
            };
            return (await importAsAppliedLog(context, upload)).response;
          },
        ),
      ),
  );

  app.get(
    '/tracks/:id/original',
    {
      compress: false,
      schema: {
        summary: 'Download an imported log as it was uploaded',
        params: idParametersSchema,
        response: describeFileResponse(
          'The original file',
          ORIGINAL_CONTENT_TYPE,
        ),
      },
    },
    async ({ session: { member }, params }, reply) => {
      const track = await findEntity(
        context.database,
        member.operationId,
        'track',
        params.id,
      );
      const content = await findTrackOriginal(
        context.database,
        member.operationId,
        params.id,
      );
      if (content) {
        // The uploader chose the name; win32 strips directories at both separators.
        const fileName = win32.basename(track?.fileName ?? '');
        reply.header('content-disposition', createContentDisposition(fileName));
      }
      return sendFile(
        reply,
        content && { content, contentType: ORIGINAL_CONTENT_TYPE },
      );
    },
  );
};
