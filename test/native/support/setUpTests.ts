import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import { disposeDevices } from './renderApp';

configure({ asyncUtilTimeout: 15_000 });

// The Android picker sends a view command when a form resets it, and Jest has no native views.
const VIEW_COMMAND_WARNING = /^dispatchCommand was called with a ref/;

const consoleMessages: string[] = [];

beforeEach(() => {
  // The real services update screens at their own pace, outside any act() scope.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  for (const level of ['error', 'warn'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(async () => {
  await cleanup();
  const loggedErrors = disposeDevices();
  const messages = consoleMessages
    .splice(0)
    .filter(message => !VIEW_COMMAND_WARNING.test(message));
  expect([...messages, ...loggedErrors]).toEqual([]);
});
