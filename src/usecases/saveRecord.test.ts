import {
  findPrimaryAction,
  type Payload,
  type RecordFormValues,
} from '@swathline/domain';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { TEST_PHOTO_BYTES } from '../../test/adapters/workflows';
import {
  buildProductInput,
  buildUpsert,
  TEST_TIME_MS,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import {
  emitFixes,
  killAtWrite,
  submitRecordForm,
} from '../../test/support/recordingSteps';
import { saveDraft } from '../repositories/draftRepository';
import { findAllRows } from '../repositories/entityRepository';
import { findJobDetails } from '../repositories/jobRepository';
import {
  listRecordDrafts,
  RECORD_FORM_CHANGES,
} from '../repositories/recordDraftRepository';
import { getPhotoPath } from '../services/memberPaths';
import { discardRecordDraft } from './discardRecordDraft';
import { importPhoto } from './importPhoto';
import { openRecordDraft } from './openRecordDraft';
import { saveRecord } from './saveRecord';
import { listSignOutBlockers } from './signOutMember';
import { startRecording } from './startRecording';

/** The job is 150 ac with one product at 1 pt/ac. */
async function startRecordCrew() {
  const crew = await startCrew();
  const { pilot, dispatcher, job } = crew;
  async function syncDevices() {
    for (const device of [pilot, dispatcher, pilot]) {
      await device.syncNow();
    }
  }
  async function editJob(payload: Payload<'job'>) {
    await dispatcher.member.commitMutation(
      buildUpsert('job', payload, job.jobId),
    );
    await syncDevices();
  }
  const openDraft = async () => (await openRecordDraft(pilot.member, job))!;
  const product = buildUpsert('product', buildProductInput());
  const productId = product.entityId;
  await dispatcher.member.commitMutation(product);
  await editJob({ mix: [{ productId, rate: 1, rateUnit: 'pt/ac' }] });
  return {
    ...crew,
    productId,
    editJob,
    openDraft,
    async flyField() {
      await startRecording(pilot.member, job);
      await emitFixes(pilot, 3);
    },
    async saveDraftRecord(values?: Partial<RecordFormValues>) {
      const opened = await openDraft();
      await saveRecord(
        pilot.member,
        opened.draft.id,
        submitRecordForm(opened, values),
      );
    },
    takePhoto: () =>
      importPhoto(
        pilot.member,
        pilot.disk.createTemporaryFile(TEST_PHOTO_BYTES),
        'camera',
      ),
    async getOfficeView() {
      await syncDevices();
      return (await findJobDetails(dispatcher.member.database, job.jobId))!;
    },
  };
}

describe('saveRecord', () => {
  it('stores one record for two simultaneous saves, and completes the job', async () => {
    const crew = await startRecordCrew();
    await crew.flyField();
    const opened = await crew.openDraft();
    const photo = await crew.takePhoto();
    const output = submitRecordForm(opened, { photos: [photo] });
    await Promise.all(
      range(2).map(() =>
        saveRecord(crew.pilot.member, opened.draft.id, output),
      ),
    );

    const { job, records, tracks } = await crew.getOfficeView();
    expect(job.status).toBe('completed');
    expect(records).toMatchObject([
      {
        revision: 1,
        startAt: TEST_TIME_MS,
        endAt: TEST_TIME_MS + 3000,
        acresApplied: 150,
        productTotals: [{ name: 'Azoxy 2SC', amount: 18.75, unit: 'gal' }],
        trackId: tracks[0]?.id,
        photoIds: [photo.id],
      },
    ]);
    expect(crew.server.files.get(photo.id)).toEqual(TEST_PHOTO_BYTES);
    expect(await listSignOutBlockers(crew.pilot.member)).toEqual([]);
  });

  it('leaves either the draft or the record with its photos after a kill at any write', async () => {
    const { pilot, flyField, openDraft, takePhoto } = await startRecordCrew();
    pilot.network.setOnline(false);
    await flyField();
    const opened = await openDraft();
    const output = submitRecordForm(opened, {
      photos: [await takePhoto(), await takePhoto()],
    });
    const countRows = async ({ database } = pilot.member) => ({
      drafts: (await listRecordDrafts(database)).length,
      records: (await findAllRows(database, 'record')).length,
      photos: (await findAllRows(database, 'photo')).length,
    });
    let writeIndex = 0;
    while ((await countRows()).records === 0) {
      expect(await countRows()).toEqual({ drafts: 1, records: 0, photos: 0 });
      await killAtWrite(pilot, writeIndex++, () =>
        saveRecord(pilot.member, opened.draft.id, output),
      );
    }
    expect(writeIndex).toBeGreaterThan(8);
    expect(await countRows()).toEqual({ drafts: 0, records: 1, photos: 2 });
  });

  it('saves what was flown after the mix is edited, the job cancelled, and its field and product deleted', async () => {
    const crew = await startRecordCrew();
    const { productId, job } = crew;
    await crew.flyField();
    await crew.editJob({
      mix: [{ productId, rate: 2, rateUnit: 'qt/ac' }],
      crop: 'Soybeans',
    });
    await crew.editJob({ assigneeId: crew.dispatcher.account.memberId });
    await crew.editJob({ status: 'cancelled' });
    await crew.dispatcher.member.commitMutation([
      { entity: 'field', entityId: job.fieldId, op: 'delete' },
      { entity: 'product', entityId: productId, op: 'delete' },
    ]);
    await crew.getOfficeView();
    await crew.pilot.restartApp();
    await crew.saveDraftRecord();

    expect((await crew.getOfficeView()).records).toMatchObject([
      {
        fieldName: 'Home Quarter',
        crop: 'Corn',
        productTotals: [{ rate: 1, rateUnit: 'pt/ac', amount: 18.75 }],
        flags: ['jobCancelled', 'jobReassigned'],
      },
    ]);
  });

  it('saves a record whose job is no longer on the device', async () => {
    const crew = await startRecordCrew();
    await crew.flyField();
    await crew.pilot.syncNow();
    crew.pilot.network.setOnline(false);
    await crew.pilot.member.database.execute('DELETE FROM jobs');
    await crew.saveDraftRecord();
    crew.pilot.network.setOnline(true);
    expect((await crew.getOfficeView()).records).toHaveLength(1);
  });

  it("starts the next record from a partial one's remainder, rig and license", async () => {
    const { pilot, saveDraftRecord, getOfficeView } = await startRecordCrew();
    await pilot.member.commitMutation(
      buildUpsert(
        'member',
        { rigId: '', licenceNo: '' },
        pilot.account.memberId,
      ),
    );
    await saveDraftRecord({
      acresApplied: '50',
      isPartial: true,
      rigId: 'N802X',
      licenceNo: 'NE-7',
    });
    expect((await getOfficeView()).job.status).toBe('started');
    await pilot.advanceTime(60_000);
    await saveDraftRecord();

    const { job, records } = await getOfficeView();
    expect(job.status).toBe('completed');
    expect(records[1]).toMatchObject({
      acresApplied: 100,
      productTotals: [{ amount: 12.5 }],
      rigId: 'N802X',
      licenceNo: 'NE-7',
      trackId: null,
    });
  });

  it('does not count a field twice when it has two recordings', async () => {
    const crew = await startRecordCrew();
    await crew.flyField();
    await crew.pilot.member.trackRecorder.closeRecording();
    await crew.flyField();
    await expect(crew.saveDraftRecord()).rejects.toThrow('acresApplied');
    await crew.saveDraftRecord({ acresApplied: '70' });
    await crew.saveDraftRecord();
    expect((await crew.getOfficeView()).records).toMatchObject([
      { acresApplied: 70, isPartial: true },
      { acresApplied: 80, isPartial: false, productTotals: [{ amount: 10 }] },
    ]);
  });

  it('links the track that another device recorded, whose draft can then be discarded', async () => {
    const { pilot, job, addDevice, flyField, openDraft, getOfficeView } =
      await startRecordCrew();
    await flyField();
    const { draft } = await openDraft();
    await pilot.syncNow();
    const tablet = addDevice();
    await tablet.signIn(pilot.account);
    const opened = (await openRecordDraft(tablet.member, job))!;
    expect(await listSignOutBlockers(tablet.member)).toEqual([]);
    await saveRecord(tablet.member, opened.draft.id, submitRecordForm(opened));
    await tablet.syncNow();
    await pilot.syncNow();
    await discardRecordDraft(pilot.member, draft.id);

    expect(await getOfficeView()).toMatchObject({
      records: [{ trackId: draft.track?.id, endAt: TEST_TIME_MS + 3000 }],
      tracks: [{ isMistake: false }],
    });
  });

  it('settles a track that a lost device left open, so the rest of the field can be flown', async () => {
    const { pilot, job, addDevice, flyField } = await startRecordCrew();
    await flyField();
    await pilot.syncNow();
    const tablet = addDevice();
    await tablet.signIn(pilot.account);
    const getPrimaryAction = async () =>
      findPrimaryAction(
        (await findJobDetails(tablet.member.database, job.jobId))!,
        tablet.member,
      );
    expect(await getPrimaryAction()).toMatchObject({ action: 'finishRecord' });

    const opened = (await openRecordDraft(tablet.member, job))!;
    await saveRecord(
      tablet.member,
      opened.draft.id,
      submitRecordForm(opened, { acresApplied: '40', isPartial: true }),
    );

    expect(await getPrimaryAction()).toMatchObject({
      action: 'startRecording',
      stop: { progress: { state: 'partial', remainingAcres: 110 } },
    });
  });

  it('names a photo whose file is missing, and keeps the draft', async () => {
    const { pilot, flyField, takePhoto, saveDraftRecord } =
      await startRecordCrew();
    await flyField();
    const photos = [await takePhoto(), await takePhoto()];
    await pilot.adapters.fileStorage.removePath(
      getPhotoPath(pilot.account.memberId, photos[1]!.id),
    );
    await expect(saveDraftRecord({ photos })).rejects.toThrow(
      'Photo 2 is no longer',
    );
    expect(await listRecordDrafts(pilot.member.database)).toHaveLength(1);
  });
});

describe('record drafts', () => {
  it('without a track block sign-out only from the first entered value until they are discarded', async () => {
    const { pilot, openDraft, takePhoto } = await startRecordCrew();
    const { draft } = await openDraft();
    expect(await listSignOutBlockers(pilot.member)).toEqual([]);

    const photo = await takePhoto();
    const changes = { windMph: '7.', photos: [photo] };
    await pilot.member.database.runTransaction(transaction =>
      saveDraft(transaction, RECORD_FORM_CHANGES, draft.id, changes),
    );
    await pilot.restartApp();
    expect(await openDraft()).toMatchObject({ draft, changes });
    expect(await listSignOutBlockers(pilot.member)).toEqual([
      'You have records to finish. Save or discard them from Today first.',
    ]);

    await discardRecordDraft(pilot.member, draft.id);
    expect(await listSignOutBlockers(pilot.member)).toEqual([]);
    expect(
      await pilot.adapters.fileStorage.getByteLength(
        getPhotoPath(pilot.account.memberId, photo.id),
      ),
    ).toBeNull();
  });

  it.each([true, false])(
    'started by mistake leave the field unflown and the track on the server, isTrackOpen=%s',
    async isTrackOpen => {
      const { pilot, flyField, getOfficeView } = await startRecordCrew();
      await flyField();
      const { trackRecorder } = pilot.member;
      const { draft } = trackRecorder.recording!;
      if (!isTrackOpen) {
        await trackRecorder.closeRecording();
      }
      await discardRecordDraft(pilot.member, draft.id);

      expect(await getOfficeView()).toMatchObject({
        job: { status: 'sent' },
        stops: [{ progress: { state: 'notFlown' } }],
        tracks: [{ isMistake: true, uploaded: true, pointCount: 3 }],
      });
      expect(await listSignOutBlockers(pilot.member)).toEqual([]);
    },
  );
});
