import type { ErrorBody, ErrorCode } from '@swathline/domain';

/** The server answered with its own error body. `message` is written for users. */
export class ServerError extends Error {
  readonly code: string;
  readonly httpStatus: number;

  constructor(httpStatus: number, { code, message }: ErrorBody) {
    super(message);
    this.name = 'ServerError';
    this.code = code;
    this.httpStatus = httpStatus;
  }
}

/** unexpected_response: something other than the server answered, such as a proxy or a captive portal. */
export type NetworkErrorCode =
  'unreachable' | 'timeout' | 'aborted' | 'unexpected_response';

/** No answer from the server arrived, so the request may or may not have taken effect. `message` is written for users. */
export class NetworkError extends Error {
  readonly code: NetworkErrorCode;
  readonly httpStatus: number | undefined;
  readonly underlyingError: unknown;

  constructor(
    code: NetworkErrorCode,
    details: { httpStatus?: number; underlyingError?: unknown } = {},
  ) {
    super('Could not reach the server. Check your signal and try again.');
    this.name = 'NetworkError';
    this.code = code;
    this.httpStatus = details.httpStatus;
    this.underlyingError = details.underlyingError;
  }
}

export type ApiError = ServerError | NetworkError;

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ServerError || error instanceof NetworkError;
}

export function hasServerErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): boolean {
  return (
    error instanceof ServerError && codes.some(code => code === error.code)
  );
}
