import { idSchema } from '@swathline/domain';
import { z } from 'zod';

export const ACKNOWLEDGEMENT = { ok: true } as const;

export const idParametersSchema = z.object({ id: idSchema });

export const binarySchema = z
  .custom<Uint8Array>(value => value instanceof Uint8Array)
  .meta({ type: 'string', format: 'binary' });

/** The OpenAPI entry of a response whose body is a file. */
export function describeFileResponse(description: string, contentType: string) {
  return {
    200: { description, content: { [contentType]: { schema: binarySchema } } },
  };
}
