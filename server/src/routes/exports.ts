import {
  createFileName,
  createTrackExport,
  formatSelectionTitle,
  recordSelectionSchema,
  RefusalError,
  reportOptionsSchema,
  trackFormatSchema,
  type ReportQueryOptions,
} from '@swathline/domain';
import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { ReportRenderer } from '../reports/ReportRenderer';
import { streamRecordCsv } from '../services/recordExports';
import {
  findJobScope,
  findRecordScope,
  findSelectionScope,
  findUploadedTrack,
  loadReportInput,
  type ReportScope,
} from '../services/recordReports';
import { describeFileResponse, idParametersSchema } from './schemas';
import type { RoutePlugin } from './types';

interface Attachment {
  title: string;
  extension: string;
  contentType: string;
  content: string | Uint8Array | Readable;
}

const PDF_RESPONSE = describeFileResponse('The report', 'application/pdf');

function sendAttachment(reply: FastifyReply, file: Attachment): FastifyReply {
  return reply
    .type(file.contentType)
    .header(
      'content-disposition',
      `attachment; filename="${createFileName(file)}"`,
    )
    .send(file.content);
}

export const exportRoutes: RoutePlugin = async (app, { context }) => {
  const { database } = context;
  const renderer = new ReportRenderer();
  app.addHook('onClose', () => renderer.close());

  const sendReport = async (
    reply: FastifyReply,
    scope: ReportScope,
    options: ReportQueryOptions,
  ) =>
    sendAttachment(reply, {
      title: scope.title,
      extension: 'pdf',
      contentType: 'application/pdf',
      content: await renderer.renderPdf(() =>
        loadReportInput(context, scope, options),
      ),
    });

  for (const [url, subject, findScope] of [
    ['/records/:id/report', 'a record', findRecordScope],
    ['/jobs/:id/report', "a job's records", findJobScope],
  ] as const) {
    app.get(
      url,
      {
        schema: {
          summary: `Get the PDF report of ${subject}`,
          params: idParametersSchema,
          querystring: reportOptionsSchema,
          response: PDF_RESPONSE,
        },
      },
      async ({ session: { member }, params, query }, reply) =>
        sendReport(
          reply,
          await findScope(database, member.operationId, params.id),
          query,
        ),
    );
  }

  app.get(
    '/exports/records.pdf',
    {
      config: { access: 'dispatcher' },
      schema: {
        summary: 'Get one PDF report for a date range and a customer',
        querystring: recordSelectionSchema.safeExtend(
          reportOptionsSchema.shape,
        ),
        response: PDF_RESPONSE,
      },
    },
    async ({ session: { member }, query }, reply) =>
      sendReport(
        reply,
        await findSelectionScope(database, member.operationId, query),
        query,
      ),
  );

  app.get(
    '/exports/records.csv',
    {
      config: { access: 'dispatcher' },
      schema: {
        summary: 'Export the records of a date range and a customer',
        querystring: recordSelectionSchema,
        response: describeFileResponse(
          'One row per record and product',
          'text/csv',
        ),
      },
    },
    async ({ session: { member }, query }, reply) =>
      sendAttachment(reply, {
        title: formatSelectionTitle(query),
        extension: 'csv',
        contentType: 'text/csv; charset=utf-8',
        content: await streamRecordCsv(database, member.operationId, query),
      }),
  );

  app.get(
    '/tracks/:id/export',
    {
      schema: {
        summary: 'Export a track as GPX, KML or GeoJSON',
        params: idParametersSchema,
        querystring: z.object({ format: trackFormatSchema }),
        response: describeFileResponse('The track', 'application/*'),
      },
    },
    async ({ session: { member }, params, query }, reply) => {
      const file = await findUploadedTrack(database, member.operationId, [
        params.id,
      ]);
      if (!file) {
        throw new RefusalError('not_found');
      }
      return sendAttachment(
        reply,
        createTrackExport(`Track ${params.id}`, file, query.format),
      );
    },
  );
};
