import { basename } from 'node:path';
import {
  findCustomerColumn,
  findNameColumn,
  formatAcres,
  formatCount,
  nameImportedFields,
  shortTextSchema,
  type FieldNaming,
} from '@swathline/domain';
import { sumBy } from 'es-toolkit';
import { ImportRunner } from '../../importers/ImportRunner';
import { addImportOptions, type ImportOptions } from '../importArguments';
import {
  createOperationOption,
  resolveOperation,
  type OperationOption,
} from '../operationArguments';
import type { CliDependencies, CommandDefinition } from '../types';

interface Options extends ImportOptions, OperationOption {
  nameColumn?: string;
  customerColumn?: string;
  customer?: string;
}

function resolveColumn(columns: string[], name: string): number {
  const index = columns.findIndex(
    column => column.toLowerCase() === name.toLowerCase(),
  );
  if (index < 0) {
    throw new Error(
      `The file has no column "${name}". Its columns are: ${columns.join(', ') || 'none'}.`,
    );
  }
  return index;
}

function resolveNaming(
  columns: string[],
  { nameColumn, customerColumn, customer }: Options,
): FieldNaming {
  const defaultCustomerIndex =
    customer === undefined ? findCustomerColumn(columns) : null;
  return {
    nameColumnIndex: nameColumn
      ? resolveColumn(columns, nameColumn)
      : findNameColumn(columns),
    customerColumnIndex: customerColumn
      ? resolveColumn(columns, customerColumn)
      : defaultCustomerIndex,
    customer: shortTextSchema.parse(customer ?? ''),
  };
}

async function runImport(
  cli: CliDependencies,
  path: string,
  options: Options,
): Promise<void> {
  const file = await new ImportRunner().runTask('parseBoundaries', { path });
  const choices = nameImportedFields(
    file.fields,
    basename(path),
    resolveNaming(file.columns, options),
  );
  const fields = choices.map(({ name, index }) => ({
    name,
    acres: file.fields[index]!.acres,
  }));
  const skipped = file.skipped.map(({ label, reason }) => ({
    reason: `${label}: ${reason}`,
  }));
  let result;
  if (!options.dryRun) {
    const { importFields } = await import('../../services/importFields');
    const context = await cli.getContext();
    const { id: operationId } = await resolveOperation(
      context,
      options.operation,
    );
    result = await importFields(
      context,
      { operationId, memberId: null },
      file,
      { fields: choices },
    );
  }
  if (options.json) {
    cli.printLine(JSON.stringify({ fields, skipped, ...result }));
    return;
  }
  const lines = [
    ...fields.map(
      ({ name, acres }) => `${formatAcres(acres).padStart(12)}  ${name}`,
    ),
    ...skipped.map(({ reason }) => `Skipped ${reason}`),
    `Read ${formatCount(fields.length, 'field')}, ${formatAcres(sumBy(fields, field => field.acres))}; skipped ${skipped.length}.`,
    result
      ? `Added ${formatCount(result.addedCount, 'field')}; ${result.existingCount} already existed.`
      : 'Dry run: nothing was added.',
  ];
  cli.printLine(lines.join('\n'));
}

export const defineImportFields: CommandDefinition = (program, cli) =>
  addImportOptions(program.command('import-fields <file>'))
    .description('add fields from a zipped shapefile, KML, KMZ or GeoJSON file')
    .option('--name-column <column>', 'the attribute that holds field names')
    .option('--customer-column <column>', 'the attribute that holds customers')
    .option('--customer <name>', 'the customer of the fields')
    .addOption(createOperationOption())
    .action((file: string, options: Options) =>
      runImport(cli, cli.resolvePath(file), options),
    );
