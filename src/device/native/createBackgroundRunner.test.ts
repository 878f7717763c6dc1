import type { BackgroundTaskOptions } from 'react-native-background-actions';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from '../systemClock';
import {
  createBackgroundRunner,
  type BackgroundLibrary,
} from './createBackgroundRunner';

const NOTICE = { title: 'Recording', body: 'River Bottom' };

/** Like the library on Android: start resolves before the service runs the task, and any task that resolves stops the service. */
function createFixture() {
  const service = {
    options: null as BackgroundTaskOptions | null,
    runTask: () => {},
  };
  const library: BackgroundLibrary = {
    async start(task, options) {
      service.options = options;
      service.runTask = () => void task().then(() => library.stop());
    },
    async updateNotification(changes) {
      if (!service.options) {
        throw new Error('no task is running');
      }
      service.options = { ...service.options, ...changes };
    },
    async stop() {
      service.options = null;
    },
  };
  const runner = createBackgroundRunner(library, systemClock);
  function startRunner() {
    const start = runner.start(NOTICE);
    service.runTask();
    return start;
  }
  return { service, library, runner, startRunner };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('start resolves only after the location service has entered the foreground', async () => {
  const { service, runner } = createFixture();
  const onStarted = vi.fn();
  const start = runner.start(NOTICE).then(onStarted);
  await vi.advanceTimersByTimeAsync(1000);
  expect(onStarted).not.toHaveBeenCalled();
  service.runTask();
  await start;
  expect(service.options).toMatchObject({
    taskTitle: 'Recording',
    taskDesc: 'River Bottom',
    foregroundServiceType: ['location'],
  });
  expect(vi.getTimerCount()).toBe(0);
});

test('a stopped task does not stop its successor', async () => {
  const { service, runner, startRunner } = createFixture();
  await startRunner();
  await runner.stop();
  await startRunner();
  await vi.runAllTimersAsync();
  await runner.updateNotice({ title: 'Sharing', body: 'Truck 1' });
  expect(service.options).toMatchObject({
    taskTitle: 'Sharing',
    taskDesc: 'Truck 1',
  });
});

test('start rejects and resets the library when the system never runs the task', async () => {
  const { service, runner } = createFixture();
  await Promise.all([
    expect(runner.start(NOTICE)).rejects.toThrow('within 10000 ms'),
    vi.advanceTimersByTimeAsync(10_000),
  ]);
  expect(service.options).toBeNull();
});

test('start rejects with the native error', async () => {
  const { library, runner } = createFixture();
  library.start = () => Promise.reject(new Error('Task icon not found'));
  await expect(runner.start(NOTICE)).rejects.toThrow('Task icon not found');
});
