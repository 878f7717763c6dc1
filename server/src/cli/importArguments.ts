import type { Command } from 'commander';

export interface ImportOptions {
  dryRun?: boolean;
  json?: boolean;
}

/** Adds the options of ImportOptions. */
export function addImportOptions(command: Command): Command {
  return command
    .option('--dry-run', 'only read the file; needs no database')
    .option('--json', 'print the result as JSON');
}
