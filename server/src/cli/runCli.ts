import { resolve } from 'node:path';
import { Command, CommanderError } from 'commander';
import { parseDatabaseConfig, type Environment } from '../config';
import type { ServiceContext } from '../context';
import { describeError } from '../describeError';
import { loadCommandDefinitions } from './commands';
import type { CliDependencies } from './types';

/** Runs one admin command and returns the exit code. */
export async function runCli(
  commandArguments: string[],
  environment: Environment,
  output: Pick<CliDependencies, 'printLine' | 'printError'>,
): Promise<number> {
  let context: ServiceContext | undefined;
  async function getContext(): Promise<ServiceContext> {
    const { openServiceContext } = await import('../context');
    const { createLogger } = await import('../createLogger');
    context ??= await openServiceContext(
      parseDatabaseConfig(environment),
      createLogger('warn', process.stderr),
    );
    return context;
  }

  // npm runs scripts in the package root, and passes the original working directory as INIT_CWD.
  const resolvePath = (path: string) =>
    resolve(environment.INIT_CWD ?? '', path);

  const program = new Command('npm run admin --')
    .description(
      'Manage the operations, members and imports of a Swathline server.',
    )
    .exitOverride()
    .configureOutput({
      writeOut: text => output.printLine(text.trimEnd()),
      writeErr: text => output.printError(text.trimEnd()),
    });
  for (const defineCommand of await loadCommandDefinitions(
    commandArguments[0],
  )) {
    defineCommand(program, { ...output, getContext, resolvePath });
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
      const { closeServiceContext } = await import('../context');
      await closeServiceContext(context);
    }
  }
}
