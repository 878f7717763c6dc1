import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits other properties: a pg error carries row values, and its client with the connection password. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return error;
  }
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { name, message, code, stack, cause: serializeError(cause) };
}

/** Writes one JSON object per line, to stdout unless `destination` is given. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
