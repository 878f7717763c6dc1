import { RefusalError } from '@swathline/domain';

export function createImportRefusal(message: string): RefusalError {
  return new RefusalError('import_refused', message);
}

/** `subject` starts the sentence, as in "This zip file". */
export function createCorruptionRefusal(subject: string): RefusalError {
  return createImportRefusal(
    `${subject} is damaged or cut short. Get a new copy and try again.`,
  );
}

/** Runs a library's parser and maps its exceptions to a refusal. */
export function parseOrRefuse<Result>(
  subject: string,
  parse: () => Result,
): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof RefusalError
      ? error
      : createCorruptionRefusal(subject);
  }
}
