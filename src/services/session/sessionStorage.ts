import { z } from 'zod';
import type { CoreDeviceAdapters } from '../../device';

const SESSION_KEY = 'session';
const INSTALLATION_KEY = 'hasStoredSession';

const storedSessionSchema = z.object({
  token: z.string(),
  account: z.object({
    memberId: z.string(),
    operationId: z.string(),
    email: z.string(),
  }),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

type StorageAdapters = Pick<
  CoreDeviceAdapters,
  'secureStorage' | 'preferenceStorage'
>;

export async function readStoredSession(
  adapters: StorageAdapters,
): Promise<StoredSession | null> {
  // The iOS keychain survives a reinstall; preferences and the member's database do not.
  if ((await adapters.preferenceStorage.getItem(INSTALLATION_KEY)) === null) {
    await clearStoredSession(adapters);
    return null;
  }
  const json = await adapters.secureStorage.getItem(SESSION_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export async function writeStoredSession(
  { secureStorage, preferenceStorage }: StorageAdapters,
  session: StoredSession,
): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await preferenceStorage.setItem(INSTALLATION_KEY, 'true');
}

export function clearStoredSession({
  secureStorage,
}: StorageAdapters): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
