import { RefusalError } from '@swathline/domain';
import type { FastifyReply } from 'fastify';

/** Bypasses the route's response schema, which then only documents the body. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

export function sendRefusal(
  reply: FastifyReply,
  { httpStatus, code, message }: RefusalError,
): FastifyReply {
  return sendJsonText(
    reply.code(httpStatus),
    JSON.stringify({ code, message }),
  );
}

/** Throws not_found when `file` is undefined. */
export function sendFile(
  reply: FastifyReply,
  file: { content: Uint8Array; contentType: string } | undefined,
): FastifyReply {
  if (!file) {
    throw new RefusalError('not_found');
  }
  return reply
    .type(file.contentType)
    .header('x-content-type-options', 'nosniff')
    .send(file.content);
}
