import type { BrowserContext } from '@playwright/test';

// Chromium logs these itself for a refused or interrupted request that the app handles.
const BROWSER_NETWORK_MESSAGES = [
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/,
  /^WebSocket connection to .* failed/,
];

/** Collects console errors, console warnings and uncaught exceptions. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...BROWSER_NETWORK_MESSAGES];

  watchContext(context: BrowserContext): void {
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.messages.push(message.text());
      }
    });
    context.on('weberror', webError =>
      this.messages.push(webError.error().stack || webError.error().message),
    );
  }

  /** Declares a message that the test provokes on purpose. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages(): string[] {
    return this.messages.filter(
      message => !this.allowedPatterns.some(pattern => pattern.test(message)),
    );
  }
}
