import { isJobOpen, type FormPhoto } from '@swathline/domain';
import {
  listRecordDrafts,
  type JobFieldKey,
} from '../../../src/repositories/recordDraftRepository';
import { discardRecordDraft } from '../../../src/usecases/discardRecordDraft';
import { importPhoto } from '../../../src/usecases/importPhoto';
import {
  openRecordDraft,
  type OpenedRecordDraft,
} from '../../../src/usecases/openRecordDraft';
import { saveRecord } from '../../../src/usecases/saveRecord';
import { startRecording } from '../../../src/usecases/startRecording';
import { TEST_PHOTO_BYTES } from '../../adapters/workflows';
import { submitRecordForm } from '../../support/recordingSteps';
import { drawRow } from './editors';
import type { ActionTable, Actor, Intent } from './types';

export function drawAssignedJob(actor: Actor) {
  return drawRow(
    actor,
    'job',
    job =>
      job.assigneeId === actor.member.id &&
      job.sentAt !== null &&
      isJobOpen(job),
  );
}

function drawAssignedField(actor: Actor): JobFieldKey | undefined {
  const job = drawAssignedJob(actor);
  const fieldId = actor.random.drawItem(job?.fieldIds ?? []);
  return job && fieldId ? { jobId: job.id, fieldId } : undefined;
}

async function recordFixes({ context, device, simulation }: Actor) {
  const { recording } = context.trackRecorder;
  if (!recording) {
    return;
  }
  const { id, startAt } = recording.draft.track;
  const fixes = simulation.fixesByTrackId.get(id) ?? [];
  simulation.fixesByTrackId.set(id, fixes);
  await context.trackRecorder.resumeRecording();
  for (let count = 0; count < 3; count++) {
    const fix = { altitudeM: 600 + fixes.length, isConfirmed: false };
    const { storedPointCount } = recording.store.getState();
    fixes.push(fix);
    device.location.emitFix({
      altitudeM: fix.altitudeM,
      timestampMs: startAt + fixes.length * 1000,
    });
    await recording.flushPoints();
    // Past the duration limit the fix is dropped, although the flush can still store earlier ones.
    fix.isConfirmed =
      recording.getRemainingMs() > 0 &&
      recording.store.getState().storedPointCount > storedPointCount;
  }
}

async function takePhotos({ context, device, random, simulation }: Actor) {
  const photos: FormPhoto[] = [];
  for (let count = random.drawItem([0, 0, 1, 1, 3]); count > 0; count--) {
    // Decoders ignore the bytes after a PNG's last chunk.
    const bytes = Buffer.concat([
      TEST_PHOTO_BYTES,
      Buffer.from(random.drawText()),
    ]);
    const uri = device.disk.createTemporaryFile(bytes);
    const photo = await importPhoto(context, uri, 'camera');
    simulation.photoBytesById.set(photo.id, bytes);
    photos.push(photo);
  }
  return photos;
}

/** Opens the oldest draft, or else a form for `assignedField` without a track. */
async function openForm(
  { context }: Actor,
  assignedField: JobFieldKey | undefined,
): Promise<OpenedRecordDraft> {
  const [target = assignedField] = await listRecordDrafts(context.database);
  const opened = target && (await openRecordDraft(context, target));
  if (!opened) {
    throw new Error('no draft or assigned field to complete');
  }
  return opened;
}

async function completeRecord(
  actor: Actor,
  opened: OpenedRecordDraft,
): Promise<Intent[]> {
  const { context, random } = actor;
  const isPartial = random.drawBoolean(0.3);
  const form = submitRecordForm(opened, {
    isPartial,
    acresApplied: isPartial ? '1' : '150',
    rigId: 'N000AG',
    licenceNo: 'CA-000123',
    notes: random.drawText(),
    photos: await takePhotos(actor),
  });
  const { id: recordId, track } = opened.draft;
  await saveRecord(context, recordId, form);
  const photoIds = form.photos.map(photo => photo.id);
  const values = { ...form.content, photoIds, trackId: track?.id ?? null };
  return [
    { entity: 'record', entityId: recordId, values },
    ...photoIds.map((entityId): Intent => ({
      entity: 'photo',
      entityId,
      values: { recordId },
    })),
  ];
}

const hasDraft = ({ replica }: Actor) =>
  replica.query(
    "SELECT 1 FROM drafts WHERE kind = 'recordDraft' AND data ->> 'track' IS NOT NULL",
  ).length > 0;

export const RECORDING_ACTIONS: ActionTable = {
  startRecording: {
    weight: 9,
    prepare(actor) {
      const target = drawAssignedField(actor);
      return (
        target && {
          intents: [],
          async run() {
            await startRecording(actor.context, target);
            await recordFixes(actor);
          },
        }
      );
    },
  },
  continueRecording: {
    weight: 4,
    prepare: actor =>
      actor.context.trackRecorder.recording
        ? { intents: [], run: () => recordFixes(actor) }
        : undefined,
  },
  discardRecording: {
    weight: 1,
    prepare({ context }) {
      const draft = context.trackRecorder.recording?.draft;
      const values = { isMistake: true };
      return (
        draft && {
          isFieldWork: true,
          intents: [{ entity: 'track', entityId: draft.track.id, values }],
          run: () => discardRecordDraft(context, draft.id),
        }
      );
    },
  },
  saveRecord: {
    weight: 12,
    prepare(actor) {
      const assignedField = actor.random.drawBoolean(0.3)
        ? drawAssignedField(actor)
        : undefined;
      const intents: Intent[] = [];
      const action = {
        // Work begins with a draft. A new form is refused for a field that a restore has lost.
        isFieldWork: hasDraft(actor),
        intents,
        async run() {
          const opened = await openForm(actor, assignedField);
          action.isFieldWork = true;
          intents.push(...(await completeRecord(actor, opened)));
        },
      };
      return assignedField || action.isFieldWork ? action : undefined;
    },
  },
};
