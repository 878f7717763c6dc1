import { describe, expect, it } from 'vitest';
import type { TestDevice } from '../../test/adapters';
import {
  buildBoundary,
  buildProductInput,
  buildUpsert,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { emitFixes, submitRecordForm } from '../../test/support/recordingSteps';
import {
  buildOrientedJpeg,
  extractPageTexts,
  listImagePlacements,
} from '../../test/support/reportSamples';
import { findRecordDetails } from '../repositories/recordRepository';
import {
  downloadRecordFiles,
  listUploadedFiles,
} from '../services/records/recordFiles';
import { importPhoto } from './importPhoto';
import { openRecordDraft } from './openRecordDraft';
import { saveRecord } from './saveRecord';
import { shareRecordReport } from './shareRecordReport';
import { startRecording } from './startRecording';

/** The pilot saves a partial record of 60 ac at 1 gal/ac, with a track and a photo of EXIF orientation 6. */
async function startReportCrew() {
  const crew = await startCrew();
  const { pilot, dispatcher, job } = crew;
  const product = buildUpsert('product', buildProductInput());
  const productId = product.entityId;
  await dispatcher.member.commitMutation([
    product,
    buildUpsert(
      'job',
      { mix: [{ productId, rate: 1, rateUnit: 'gal/ac' }] },
      job.jobId,
    ),
  ]);
  await dispatcher.syncNow();
  await pilot.syncNow();
  await startRecording(pilot.member, job);
  await emitFixes(pilot, 3);
  await pilot.member.trackRecorder.closeRecording();
  const opened = (await openRecordDraft(pilot.member, job))!;
  const photoUri = pilot.disk.createTemporaryFile(await buildOrientedJpeg(6));
  const photos = [await importPhoto(pilot.member, photoUri, 'camera')];
  await saveRecord(
    pilot.member,
    opened.draft.id,
    submitRecordForm(opened, { photos, isPartial: true, acresApplied: '60' }),
  );
  await pilot.syncNow();
  await dispatcher.syncNow();

  const getDetails = async ({ member }: TestDevice) =>
    (await findRecordDetails(member.database, [opened.draft.id]))[0]!;
  async function shareReport(device: TestDevice) {
    await shareRecordReport(device.member, (await getDetails(device)).record);
    const { bytes } = device.interactions.sharedFiles.at(-1)!;
    const text = (await extractPageTexts(bytes))
      .join()
      .replace(/Printed .*? with/g, '');
    return { text, imagePlacements: await listImagePlacements(bytes) };
  }
  return { ...crew, productId, getDetails, shareReport };
}

describe('shareRecordReport', () => {
  it('turns the photo upright, and is unchanged by a renamed product and a redrawn field', async () => {
    const { pilot, dispatcher, job, productId, shareReport } =
      await startReportCrew();
    const report = await shareReport(pilot);
    expect(report.text).toMatch(
      /Azoxy 2SC 00000-101 No 4 h 1 gal\/ac 60.00 gal.*Phone GPS track/,
    );
    expect(report.imagePlacements).toEqual(['right top']);

    await dispatcher.member.commitMutation([
      buildUpsert('product', { name: 'Renamed', reiHours: 48 }, productId),
      buildUpsert(
        'field',
        { name: 'Redrawn', boundary: buildBoundary(80) },
        job.fieldId,
      ),
    ]);
    await dispatcher.syncNow();
    await pilot.syncNow();
    expect(await shareReport(pilot)).toEqual(report);
  });

  it("names another member's files as absent until they are downloaded", async () => {
    const { pilot, dispatcher, getDetails, shareReport } =
      await startReportCrew();
    expect((await shareReport(dispatcher)).text).toMatch(
      /The track is not on the device.*This photo is not on the device/,
    );
    const files = listUploadedFiles(await getDetails(dispatcher));
    expect(await downloadRecordFiles(dispatcher.member, files)).toBe(true);
    expect(await shareReport(dispatcher)).toEqual(await shareReport(pilot));
  });

  it("has a partial record's track on the device of the job's next assignee", async () => {
    const { dispatcher, job, addSignedInDevice, shareReport } =
      await startReportCrew();
    const nextPilot = await addSignedInDevice({ role: 'pilot' });
    await dispatcher.member.commitMutation(
      buildUpsert('job', { assigneeId: nextPilot.account.memberId }, job.jobId),
    );
    await dispatcher.syncNow();
    await nextPilot.syncNow();
    await nextPilot.member.recordFileCache.waitUntilIdle();
    expect((await shareReport(nextPilot)).text).toMatch(
      /Phone GPS track.*This photo is not on the device/,
    );
  });
});
