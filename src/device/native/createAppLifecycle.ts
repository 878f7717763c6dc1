import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../system';

/** iOS reports "inactive" under a permission prompt or Control Center; that counts as foreground. */
export function createAppLifecycle(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): AppLifecycle {
  const isForeground = createStore(
    () => appState.currentState !== 'background',
  );
  appState.addEventListener('change', state =>
    isForeground.setState(state !== 'background'),
  );
  return {
    isForeground: isForeground.getState,
    subscribe: listener => isForeground.subscribe(value => listener(value)),
  };
}
