import { errorBodySchema } from '@swathline/domain';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import { NetworkError, ServerError, type ApiError } from './errors';

function parseJson(text: string): unknown {
  const [, value] = attempt(() => JSON.parse(text));
  return value;
}

export const isSuccessStatus = (httpStatus: number) =>
  httpStatus >= 200 && httpStatus < 300;

export function createResponseError(
  httpStatus: number,
  bodyText: string,
): ApiError {
  const body = errorBodySchema.safeParse(parseJson(bodyText));
  return body.success
    ? new ServerError(httpStatus, body.data)
    : new NetworkError('unexpected_response', { httpStatus });
}

export function parseResponse<Body>(
  httpStatus: number,
  bodyText: string,
  schema: z.ZodType<Body>,
): Body {
  if (!isSuccessStatus(httpStatus)) {
    throw createResponseError(httpStatus, bodyText);
  }
  const body = schema.safeParse(parseJson(bodyText));
  if (!body.success) {
    throw new NetworkError('unexpected_response', {
      httpStatus,
      underlyingError: body.error,
    });
  }
  return body.data;
}
