import { fork, type ChildProcess } from 'node:child_process';
import { dirname } from 'node:path';
import { setTimeout as resolveAfter } from 'node:timers/promises';
import { RefusalError, type ErrorCode } from '@swathline/domain';
import { Semaphore } from 'es-toolkit';
import { resolveEntryModule } from '../resolveEntryModule';
import { createImportRefusal } from './createImportRefusal';
import type { ImportTasks } from './importTasks';

type TaskName = keyof ImportTasks;
type TaskInput<Name extends TaskName> = Parameters<ImportTasks[Name]>[0];
type TaskResult<Name extends TaskName> = Awaited<ReturnType<ImportTasks[Name]>>;

export interface TaskRequest {
  taskName: TaskName;
  input: TaskInput<TaskName>;
}
export type TaskResponse =
  | { result: unknown }
  | { refusal: { code: ErrorCode; message: string } }
  | { error: unknown };

const DEFAULT_LIMITS = { timeoutMs: 60_000, heapMb: 1536 };
const MAX_PROCESS_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;

/** `exitCode` is null after a signal: SIGKILL at the timeout, SIGABRT at the heap limit. */
function createExitError(exitCode: number | null): Error {
  return exitCode === null
    ? createImportRefusal(
        'This file is too large or complex to read. Export less at a time.',
      )
    : new Error(
        `import process exited with code ${exitCode} before responding`,
      );
}

/**
 * Parses each untrusted file in a child process with a time and a heap limit. A worker thread is
 * not enough: one large allocation past its `resourceLimits` aborts the whole server.
 */
export class ImportRunner {
  private readonly semaphore = new Semaphore(MAX_PROCESS_COUNT);
  private readonly idleEntries = new Set<{ child: ChildProcess }>();

  constructor(private readonly limits = DEFAULT_LIMITS) {}

  async runTask<Name extends TaskName>(
    taskName: Name,
    input: TaskInput<Name>,
  ): Promise<TaskResult<Name>> {
    await this.semaphore.acquire();
    const response = await this.runProcess({ taskName, input }).finally(() =>
      this.semaphore.release(),
    );
    if ('result' in response) {
      return response.result as TaskResult<Name>;
    }
    throw 'refusal' in response
      ? new RefusalError(response.refusal.code, response.refusal.message)
      : response.error;
  }

  private runProcess(request: TaskRequest): Promise<TaskResponse> {
    return new Promise((resolve, reject) => {
      const child = this.acquireProcess();
      const timer = setTimeout(
        () => child.kill('SIGKILL'),
        this.limits.timeoutMs,
      );
      function handleFailure(error: Error) {
        clearTimeout(timer);
        reject(error);
      }
      const handleExit = (exitCode: number | null) =>
        handleFailure(createExitError(exitCode));
      child.on('error', handleFailure).once('exit', handleExit);
      child.once('message', (response: TaskResponse) => {
        clearTimeout(timer);
        this.releaseProcess(
          child.off('error', handleFailure).off('exit', handleExit),
        );
        resolve(response);
      });
      child.send(request);
    });
  }

  private acquireProcess(): ChildProcess {
    for (const entry of this.idleEntries) {
      const { child } = entry;
      this.idleEntries.delete(entry);
      if (child.connected) {
        child.ref();
        return child;
      }
    }
    const { filename, execArgv } = resolveEntryModule(
      'importers/importProcess.ts',
    );
    return fork(filename, {
      cwd: dirname(filename),
      execArgv: [`--max-old-space-size=${this.limits.heapMb}`, ...execArgv],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
  }

  /** An idle process does not keep its parent alive, and exits when the IPC channel closes. */
  private releaseProcess(child: ChildProcess): void {
    child.unref();
    child.channel?.unref();
    const entry = { child };
    this.idleEntries.add(entry);
    void resolveAfter(IDLE_TIMEOUT_MS, null, { ref: false }).then(
      () => this.idleEntries.delete(entry) && child.kill(),
    );
  }
}
