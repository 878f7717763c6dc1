import { Command, CommanderError } from 'commander';
import { parseDatabaseConfig, type Environment } from '../config';
import {
  closeServiceContext,
  openServiceContext,
  type ServiceContext,
} from '../context';
import { createLogger } from '../createLogger';
import { describeError } from '../describeError';
import { COMMAND_DEFINITIONS } from './commands';
import type { CliDependencies } from './types';

/** Runs one admin command and returns the exit code. */
export async function runCli(
  commandArguments: string[],
  environment: Environment,
  output: Omit<CliDependencies, 'getContext'>,
): Promise<number> {
  let context: ServiceContext | undefined;
  async function getContext(): Promise<ServiceContext> {
    context ??= await openServiceContext(
      parseDatabaseConfig(environment),
      createLogger('warn', process.stderr),
    );
    return context;
  }

  const program = new Command('npm run admin --')
    .description('Manage the operations and members of a Swathline server.')
    .exitOverride()
    .configureOutput({
      writeOut: text => output.printLine(text.trimEnd()),
      writeErr: text => output.printError(text.trimEnd()),
    });
  for (const defineCommand of COMMAND_DEFINITIONS) {
    defineCommand(program, { ...output, getContext });
  }

  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    output.printError(`error: ${describeError(error)}`);
    return 1;
  } finally {
    if (context) {
      await closeServiceContext(context);
    }
  }
}
