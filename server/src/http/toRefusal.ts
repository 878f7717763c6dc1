import { RefusalError } from '@swathline/domain';
import type { FastifyError, FastifyRequest } from 'fastify';

/** Maps any error to an entry of the catalogue, and logs those that are the server's fault. */
export function toRefusal(err: Error, request: FastifyRequest): RefusalError {
  if (err instanceof RefusalError) {
    return err;
  }
  const { statusCode = 500, validation: [issue] = [] } = err as FastifyError;
  if (statusCode === 413) {
    return new RefusalError('payload_too_large');
  }
  if (issue?.instancePath.slice(1)) {
    const path = issue.instancePath.slice(1).replaceAll('/', '.');
    return new RefusalError('invalid_request', `${path}: ${issue.message}`);
  }
  const wasAbortedByClient = request.raw.destroyed && !request.raw.complete;
  if (statusCode < 500 || wasAbortedByClient) {
    return new RefusalError('invalid_request');
  }
  request.log.error({ err }, 'request failed');
  return new RefusalError('internal_error');
}
