import { Mutex, noop } from 'es-toolkit';
import { postSignOut } from '../../api/authRoutes';
import { hasServerErrorCode, isApiError } from '../../api/errors';
import { createHttpClient } from '../../api/httpClient';
import type { CoreDeviceAdapters } from '../../device';
import { CoalescingTask } from '../../sync/CoalescingTask';

const STORAGE_KEY = 'tokensToRevoke';

/** Ends sessions on the server. After a sign-out without signal, it does so when signal returns. */
export class TokenRevoker {
  private readonly controller = new AbortController();
  private readonly storageMutex = new Mutex();
  private readonly task: CoalescingTask;
  private unsubscribe = noop;

  constructor(private readonly adapters: CoreDeviceAdapters) {
    this.task = new CoalescingTask(() => this.revokeStoredTokens(), {
      onError(error) {
        if (!isApiError(error)) {
          adapters.errorLog.logError('token revocation failed', error);
        }
      },
    });
  }

  start(): void {
    this.unsubscribe = this.adapters.connectivityMonitor.subscribe(isOnline => {
      if (isOnline) {
        void this.task.requestRun();
      }
    });
    void this.task.requestRun();
  }

  stop(): Promise<void> {
    this.unsubscribe();
    this.controller.abort();
    return this.waitUntilIdle();
  }

  /** Resolves once `token` is stored, without waiting for the server. */
  async enqueueToken(token: string): Promise<void> {
    await this.updateTokens(tokens => [...tokens, token]);
    void this.task.requestRun();
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  private async revokeStoredTokens(): Promise<void> {
    for (const token of await this.readTokens()) {
      try {
        await postSignOut(
          createHttpClient(this.adapters, { getToken: () => token }),
          this.controller.signal,
        );
      } catch (error) {
        if (!hasServerErrorCode(error, 'session_invalid', 'member_removed')) {
          throw error;
        }
      }
      await this.updateTokens(tokens =>
        tokens.filter(other => other !== token),
      );
    }
  }

  private async readTokens(): Promise<string[]> {
    return JSON.parse(
      (await this.adapters.secureStorage.getItem(STORAGE_KEY)) ?? '[]',
    );
  }

  private async updateTokens(
    update: (tokens: string[]) => string[],
  ): Promise<void> {
    await this.storageMutex.acquire();
    try {
      await this.adapters.secureStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(update(await this.readTokens())),
      );
    } finally {
      this.storageMutex.release();
    }
  }
}
