import { useStore } from 'zustand';
import { useAppServices } from '../context/SessionContext';
import type { Preferences } from '../services/preferences/preferencesSchema';
import { useAsyncAction } from './useAsyncAction';

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferences } = useAppServices();
  const value = useStore(preferences.store, state => state[name]);
  const { run: setValue } = useAsyncAction((newValue: Preferences[Name]) =>
    preferences.setPreference(name, newValue),
  );
  return [value, setValue] as const;
}
