import {
  calendarDateSchema,
  formatCount,
  formatNumber,
} from '@swathline/domain';
import {
  readObstacleFiles,
  type ObstacleBatchConsumer,
} from '../../importers/obstacles/readObstacleFiles';
import { addImportOptions, type ImportOptions } from '../importArguments';
import type { CliDependencies, CommandDefinition } from '../types';

const PROGRESS_INTERVAL_ROWS = 50_000;

interface Options extends ImportOptions {
  date?: string;
  allowOlder?: boolean;
}

function readWithProgress(
  cli: CliDependencies,
  files: string[],
  consumeBatch?: ObstacleBatchConsumer,
) {
  let rowCount = 0;
  let reportedRowCount = 0;
  return readObstacleFiles(files.map(cli.resolvePath), async batch => {
    await consumeBatch?.(batch);
    rowCount += batch.length;
    if (rowCount - reportedRowCount >= PROGRESS_INTERVAL_ROWS) {
      reportedRowCount = rowCount;
      cli.printError(`${formatCount(rowCount, 'row')} read`);
    }
  });
}

async function runImport(
  cli: CliDependencies,
  files: string[],
  options: Options,
) {
  const date = calendarDateSchema.optional().parse(options.date);
  const { importObstacles } = await import('../../services/importObstacles');
  return importObstacles(
    await cli.getContext(),
    async (consumeBatch, previousFileDate = '') => {
      const summary = await readWithProgress(cli, files, consumeBatch);
      const fileDate = date ?? summary.fileDate;
      if (!fileDate) {
        throw new Error(
          'The file states no date. Set --date to the day of its download.',
        );
      }
      if (fileDate < previousFileDate && !options.allowOlder) {
        throw new Error(
          `The file is dated ${fileDate}, and the server has obstacles of ${previousFileDate}. Add --allow-older to replace them.`,
        );
      }
      return { ...summary, fileDate };
    },
  );
}

export const defineImportObstacles: CommandDefinition = (program, cli) =>
  addImportOptions(program.command('import-obstacles <file...>'))
    .description(
      "replace every operation's obstacles with the FAA Digital Obstacle File (.DAT or CSV)",
    )
    .option('--date <YYYY-MM-DD>', "override the file's date")
    .option('--allow-older', 'accept a file older than the current one')
    .action(async (files: string[], options: Options) => {
      const { obstacleCount, fileDate, nearbyCount } = options.dryRun
        ? { ...(await readWithProgress(cli, files)), nearbyCount: undefined }
        : await runImport(cli, files, options);
      const outcome =
        nearbyCount === undefined
          ? 'Dry run: nothing was changed.'
          : `Within a mile of a field: ${formatNumber(nearbyCount)}.`;
      cli.printLine(
        options.json
          ? JSON.stringify({ obstacleCount, nearbyCount })
          : `Read ${formatCount(obstacleCount, 'obstacle')}${fileDate && ` as of ${fileDate}`}. ${outcome}`,
      );
    });
