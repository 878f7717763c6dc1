import { ZodError } from 'zod';

/** The message for an operator's terminal, with its causes and without a stack trace. */
export function describeError(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues
      .map(({ path, message }) => [...path, message].join(': '))
      .join('\n');
  }
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause
    ? `${error.message}: ${describeError(error.cause)}`
    : error.message;
}
