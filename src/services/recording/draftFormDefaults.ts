import {
  formatRecordTimes,
  formatTypedNumber,
  type RecordFormValues,
  type RecordTimes,
} from '@swathline/domain';
import type { RecordDraft } from '../../repositories/recordDraftRepository';

export function getDraftTimes({ startAt, track }: RecordDraft): RecordTimes {
  const durationMs = track?.endAt ? track.endAt - track.startAt : 0;
  return { startAt, endAt: startAt + durationMs };
}

/** A draft that shares its field has no default acres: two full records would count the field twice. */
export function getDraftFormDefaults(
  draft: RecordDraft,
  { sharesField, locale }: { sharesField: boolean; locale: string },
): RecordFormValues {
  const { subject, acresApplied, rigId, licenceNo } = draft.prefill;
  return {
    ...formatRecordTimes(getDraftTimes(draft), subject.timezone),
    acresApplied:
      sharesField || acresApplied === 0
        ? ''
        : formatTypedNumber(acresApplied, locale),
    isPartial: sharesField,
    productCorrections: {},
    windMph: '',
    windDir: '',
    tempF: '',
    rigId,
    licenceNo,
    notes: '',
    photos: [],
  };
}
