import type { Command } from 'commander';
import type { ServiceContext } from '../context';

export interface CliDependencies {
  /** Reads DATABASE_URL and connects on the first call, so a command that never calls it needs no database. */
  getContext(): Promise<ServiceContext>;
  /** Resolves a file argument against the directory in which the command was typed. */
  resolvePath(path: string): string;
  /** Writes one line to stdout. */
  printLine(text: string): void;
  /** Writes one line to stderr. */
  printError(text: string): void;
}

/** Adds one subcommand to `program`. An error that its action throws is printed, and the exit code is 1. */
export type CommandDefinition = (
  program: Command,
  dependencies: CliDependencies,
) => void;
