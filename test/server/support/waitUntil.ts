import { vi } from 'vitest';

/** Polls `getValue` until it returns a truthy value. The timeout only bounds a failing test. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 40_000, interval: 20 });
}
