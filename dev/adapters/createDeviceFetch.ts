import { delay } from 'es-toolkit';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';

const SLOW_LINK_LATENCY_MS = 800;
const SLOW_LINK_BYTES_PER_MS = 50;
const PROGRESS_INTERVAL_MS = 250;

type ProgressListener = (sentFraction: number) => void;

/** `fetch` over the device's simulated link. Airplane mode also fails the requests in flight. */
export function createDeviceFetch(simulator: DeviceSimulator) {
  async function transmitBody(
    message: Request | Response,
    signal: AbortSignal,
    onProgress?: ProgressListener,
  ): Promise<ArrayBuffer | null> {
    const body = await message.clone().arrayBuffer();
    if (simulator.getState().isSlowLink) {
      const durationMs =
        SLOW_LINK_LATENCY_MS + body.byteLength / SLOW_LINK_BYTES_PER_MS;
      const stepCount = Math.ceil(durationMs / PROGRESS_INTERVAL_MS);
      for (let step = 0; step < stepCount; step++) {
        onProgress?.(step / stepCount);
        await delay(durationMs / stepCount, { signal });
      }
    }
    signal.throwIfAborted();
    onProgress?.(1);
    return message.body && body;
  }

  return async (
    input: URL | Request | string,
    init?: RequestInit,
    onUploadProgress?: ProgressListener,
  ): Promise<Response> => {
    const request = new Request(input, init);
    const link = new AbortController();
    const signal = AbortSignal.any([request.signal, link.signal]);
    const abortIfOffline = () => {
      if (simulator.getState().isAirplaneMode) {
        link.abort(new TypeError('Failed to fetch'));
      }
    };
    const unsubscribe = simulator.store.subscribe(abortIfOffline);
    abortIfOffline();
    try {
      // Buffered, because axios streams a body to report progress and Chromium refuses that over HTTP/1.1.
      const body = await transmitBody(request, signal, onUploadProgress);
      const response = await fetch(request, {
        body,
        signal,
        cache: 'no-store',
      });
      await transmitBody(response, signal);
      return response;
    } catch (error) {
      throw signal.aborted ? signal.reason : error;
    } finally {
      unsubscribe();
    }
  };
}
