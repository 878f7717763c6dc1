import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { CoreDeviceAdapters } from '../../device';
import { preferencesSchema, type Preferences } from './preferencesSchema';

const STORAGE_KEY = 'preferences';

type Dependencies = Pick<CoreDeviceAdapters, 'preferenceStorage' | 'errorLog'>;

export class PreferenceService {
  readonly store = createStore<Preferences>(() => preferencesSchema.parse({}));
  private readonly writeMutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  /** Never rejects: unreadable storage leaves the defaults. */
  async loadPreferences(): Promise<void> {
    const { preferenceStorage, errorLog } = this.dependencies;
    try {
      const json = await preferenceStorage.getItem(STORAGE_KEY);
      this.store.setState(preferencesSchema.parse(JSON.parse(json ?? '{}')));
    } catch (error) {
      errorLog.logError('stored preferences are unreadable', error);
    }
  }

  /** Publishes the value only once it is stored. */
  async setPreference<Name extends keyof Preferences>(
    name: Name,
    value: Preferences[Name],
  ): Promise<void> {
    await this.writeMutex.acquire();
    try {
      const preferences = { ...this.store.getState(), [name]: value };
      await this.dependencies.preferenceStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(preferences),
      );
      this.store.setState(preferences);
    } finally {
      this.writeMutex.release();
    }
  }
}
