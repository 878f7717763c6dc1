import { basename } from 'node:path';
import { formatCount, idSchema, LIMITS } from '@swathline/domain';
import { ImportRunner } from '../../importers/ImportRunner';
import type { ParsedLog } from '../../importers/importTasks';
import { addImportOptions, type ImportOptions } from '../importArguments';
import type { CliDependencies, CommandDefinition } from '../types';

interface Options extends ImportOptions {
  record?: string;
  email?: string;
}

async function runImport(
  cli: CliDependencies,
  path: string,
  { dryRun, record, email }: Options,
): Promise<ParsedLog> {
  const importRunner = new ImportRunner();
  if (dryRun) {
    return importRunner.runTask('parseLog', { path });
  }
  const recordId = idSchema.safeParse(record).data;
  if (!recordId || !email) {
    throw new Error(
      "Set --record to the record's id and --email to its author or a dispatcher, or use --dry-run.",
    );
  }
  const { importAsAppliedLog } =
    await import('../../services/importAsAppliedLog');
  const { resolveMember } = await import('../memberArguments');
  const context = await cli.getContext();
  const actor = await resolveMember(context, email);
  const fileName = basename(path).slice(-LIMITS.nameLength);
  return (
    await importAsAppliedLog(
      { ...context, importRunner },
      { actor, recordId, path, fileName },
    )
  ).log;
}

export const defineImportTrack: CommandDefinition = (program, cli) =>
  addImportOptions(program.command('import-track <file>'))
    .description(
      'attach an as-applied log (GPX, KML, KMZ, CSV or zipped shapefile) to a record',
    )
    .option('--record <id>', 'the application record')
    .option(
      '--email <address>',
      'the member in whose name the record is revised',
    )
    .action(async (file: string, options: Options) => {
      const { pointCount, swathCount } = await runImport(
        cli,
        cli.resolvePath(file),
        options,
      );
      cli.printLine(
        options.json
          ? JSON.stringify({ pointCount, swathCount })
          : `${options.dryRun ? 'Read' : 'Attached'} ${formatCount(pointCount, 'point')} and ${formatCount(swathCount, 'swath')}.`,
      );
    });
