import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  RefusalError,
  type FieldImportPreview,
  type FieldImportResult,
  type FieldImportSelection,
  type Member,
} from '@swathline/domain';
import { omit } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { ImportRunner } from '../importers/ImportRunner';
import {
  commitMediaFile,
  getFieldImportPath,
  runWithTemporaryFile,
} from '../repositories/mediaFiles';
import { createExistingFieldFinder, importFields } from './importFields';

type PreviewContext = ServerContext & { importRunner: ImportRunner };

/** Keeps the file on the media volume, where any instance can read it for `confirmFieldImport`. */
export function previewFieldImport(
  { config: { mediaDirectory }, database, importRunner }: PreviewContext,
  { operationId }: Member,
  fileName: string,
  source: AsyncIterable<Uint8Array>,
): Promise<FieldImportPreview> {
  return runWithTemporaryFile(mediaDirectory, source, async path => {
    const file = await importRunner.runTask('parseBoundaries', { path });
    const id = randomUUID();
    await commitMediaFile(
      mediaDirectory,
      path,
      getFieldImportPath(mediaDirectory, operationId, id),
    );
    const findExistingField = await createExistingFieldFinder(
      database,
      operationId,
    );
    const fields = file.fields.map(field => ({
      ...omit(field, ['id', 'boundaryJson']),
      existingName: findExistingField(field)?.name ?? null,
    }));
    return { ...file, id, fileName, fields };
  });
}

export async function confirmFieldImport(
  context: PreviewContext,
  { operationId, id: memberId }: Member,
  importId: string,
  selection: FieldImportSelection,
): Promise<FieldImportResult> {
  const path = getFieldImportPath(
    context.config.mediaDirectory,
    operationId,
    importId,
  );
  if (!existsSync(path)) {
    throw new RefusalError(
      'not_found',
      'This preview has expired. Choose the file again.',
    );
  }
  const file = await context.importRunner.runTask('parseBoundaries', { path });
  return importFields(context, { operationId, memberId }, file, selection);
}
