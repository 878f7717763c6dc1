import type { MultipartFile } from '@fastify/multipart';
import { RefusalError } from '@swathline/domain';
import { mapValues, noop } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describeRequestBody } from './describeRequestBody';

/** Reports an incomplete or oversized part as a refusal, distinct from an error of the consumer. */
async function* readFileChunks(file: MultipartFile['file']) {
  try {
    for await (const chunk of file) {
      if (file.truncated) {
        break;
      }
      yield chunk as Buffer;
    }
  } catch {
    throw new RefusalError('upload_corrupt');
  }
  if (file.truncated) {
    throw new RefusalError('payload_too_large');
  }
}

/** Reads text parts that match `parametersSchema`, then streams the file part that follows them to `consume`. */
export async function readMultipartUpload<Parameters, Result>(
  request: FastifyRequest,
  parametersSchema: z.ZodType<Parameters>,
  consume: (
    parameters: Parameters,
    content: AsyncIterable<Buffer>,
    fileName: string,
  ) => Promise<Result>,
): Promise<Result> {
  try {
    const part = await request.file().catch(noop);
    const parameters = parametersSchema.safeParse(
      mapValues(part?.fields ?? {}, field =>
        field && 'value' in field ? field.value : undefined,
      ),
    );
    if (!part || !parameters.success) {
      throw new RefusalError('invalid_request');
    }
    return await consume(
      parameters.data,
      readFileChunks(part.file),
      part.filename ?? '',
    );
  } finally {
    // Discards the unread remainder; a client that is still sending would otherwise never read the response.
    request.raw.unpipe().resume();
  }
}

/** The `config.swaggerTransform` of a route that calls `readMultipartUpload`. */
export function describeMultipartBody(parametersSchema: z.ZodObject) {
  return describeRequestBody(
    'multipart/form-data',
    parametersSchema.extend({ file: z.file() }),
  );
}
