import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { createEmitter } from '../device/createEmitter';
import {
  createLocalQueryClient,
  refetchOnDatabaseChange,
} from './localQueryClient';

function observeJobQuery() {
  const queryClient = createLocalQueryClient({ logError: noop });
  const changes = createEmitter<ReadonlySet<string>>();
  const readResolvers: ((value: string) => void)[] = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['jobs'],
    queryFn: () => new Promise<string>(resolve => readResolvers.push(resolve)),
    meta: { topics: ['job'] },
  });
  refetchOnDatabaseChange(queryClient, changes);
  onTestFinished(observer.subscribe(noop));
  return {
    readResolvers,
    commitChange: (topic: string) => changes.emit(new Set([topic])),
    getData: () => observer.getCurrentResult().data,
  };
}

it('reads once more for any number of commits during the first read', async () => {
  const { readResolvers, commitChange, getData } = observeJobQuery();
  commitChange('job');
  commitChange('job');
  readResolvers[0]?.('before the commits');

  await expect.poll(() => readResolvers.length).toBe(2);
  expect(getData()).toBe('before the commits');
  readResolvers[1]?.('after the commits');
  await expect.poll(getData).toBe('after the commits');
  expect(readResolvers).toHaveLength(2);
});

it('reads while offline, and only for its own topics', async () => {
  onlineManager.setOnline(false);
  onTestFinished(() => onlineManager.setOnline(true));
  const { readResolvers, commitChange, getData } = observeJobQuery();
  readResolvers[0]?.('first');
  await expect.poll(getData).toBe('first');

  commitChange('field');
  expect(readResolvers).toHaveLength(1);
  commitChange('job');
  expect(readResolvers).toHaveLength(2);
});
