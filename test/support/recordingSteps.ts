import {
  createRecordFormSchema,
  type RecordFormValues,
} from '@swathline/domain';
import type { LocationFix } from '../../src/device';
import {
  getDraftFormDefaults,
  getDraftTimes,
} from '../../src/services/recording/draftFormDefaults';
import type { OpenedRecordDraft } from '../../src/usecases/openRecordDraft';
import type { TestDevice } from '../adapters';

/** Emits one fix a second, and waits for each to be stored. */
export async function emitFixes(
  device: TestDevice,
  fixCount: number,
  overrides?: Partial<LocationFix>,
  { trackRecorder } = device.member,
): Promise<void> {
  for (let index = 0; index < fixCount; index++) {
    device.clock.advanceTime(1000);
    device.location.emitFix(overrides);
    await trackRecorder.waitUntilIdle();
  }
}

/** What the form submits with its defaults, a weather report and `values`. */
export function submitRecordForm(
  { draft, sharesField }: OpenedRecordDraft,
  values: Partial<RecordFormValues> = {},
) {
  const locale = 'en-US';
  return createRecordFormSchema({
    locale,
    prefill: draft.prefill,
    initialTimes: getDraftTimes(draft),
    getNowMs: () => draft.startAt,
  }).parse({
    ...getDraftFormDefaults(draft, { sharesField, locale }),
    windMph: '6',
    windDir: '160',
    tempF: '74',
    ...values,
  });
}

/** Kills the app before its write number `writeIndex`, then restarts it. Resolves false when `action` has fewer writes. */
export async function killAtWrite(
  device: TestDevice,
  writeIndex: number,
  action: () => Promise<unknown>,
): Promise<boolean> {
  let writeCount = 0;
  device.disk.onWrite = () => {
    if (writeCount++ === writeIndex) {
      device.killApp();
    }
  };
  await action().catch(error => {
    if (writeCount <= writeIndex) {
      throw error;
    }
  });
  device.disk.onWrite = null;
  await device.restartApp();
  return writeCount > writeIndex;
}
