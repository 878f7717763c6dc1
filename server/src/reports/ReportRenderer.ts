import { RefusalError } from '@swathline/domain';
import type { ReportInput } from '@swathline/domain/report';
import { Semaphore } from 'es-toolkit';
import { Piscina } from 'piscina';
import { resolveEntryModule } from '../resolveEntryModule';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
/** Includes the wait for a thread, and is below the server's inactivity timeout. */
const RENDER_TIMEOUT_MS = 110_000;

/** Renders PDFs on worker threads, so that the event loop keeps serving other requests. */
export class ReportRenderer {
  private readonly semaphore = new Semaphore(MAX_THREAD_COUNT);
  private readonly pool = new Piscina<ReportInput, Uint8Array>({
    ...resolveEntryModule('reports/reportWorker.ts'),
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  /** `loadInput` runs only once a thread is free, so waiting requests hold no photos in memory. */
  async renderPdf(loadInput: () => Promise<ReportInput>): Promise<Uint8Array> {
    const signal = AbortSignal.timeout(RENDER_TIMEOUT_MS);
    await this.semaphore.acquire();
    try {
      signal.throwIfAborted();
      return await this.pool.run(await loadInput(), { signal });
    } catch (error) {
      throw signal.aborted
        ? new RefusalError(
            'service_unavailable',
            'The report took too long. Choose fewer days, or try again.',
          )
        : error;
    } finally {
      this.semaphore.release();
    }
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
