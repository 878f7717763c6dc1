import type { Payload } from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import type { TestDevice } from '../../test/adapters';
import { saveTestRecord, sendTestJob } from '../../test/adapters/workflows';
import { buildHazardInput, buildUpsert } from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { getRowById } from '../repositories/entityRepository';
import {
  findAcknowledgedJobs,
  findJobChangeNotices,
} from '../repositories/jobNoticeRepository';
import { cancelJobs } from '../usecases/cancelJobs';
import { dismissJobNotices } from '../usecases/dismissJobNotices';
import { markJobSeen } from '../usecases/markJobSeen';

const RATE_CHANGE_TEXT = 'Spray rate: now 5 gal/ac water, was 2 gal/ac water';

async function syncDevice(device: TestDevice) {
  await device.syncNow();
  await device.member.jobChangeTracker.waitUntilIdle();
}

async function syncAndReadNotices(device: TestDevice) {
  await syncDevice(device);
  return findJobChangeNotices(device.member.database, device.member.memberId);
}

async function syncAndReadTexts(device: TestDevice) {
  return (await syncAndReadNotices(device)).flatMap(({ changes }) =>
    changes.map(change => change.text),
  );
}

async function editJob(
  device: TestDevice,
  jobId: string,
  payload: Payload<'job'>,
) {
  await device.member.commitMutation(buildUpsert('job', payload, jobId));
  await syncDevice(device);
}

async function startCrewWithDriver() {
  const crew = await startCrew();
  const driver = await crew.addSignedInDevice({ role: 'driver' });
  await syncDevice(driver);
  await syncDevice(crew.pilot);
  return { ...crew, ...crew.job, driver };
}

describe('job change notices', () => {
  it('shows a change to the assignee and the driver through a restart, until each dismisses it', async () => {
    const { pilot, driver, dispatcher, jobId } = await startCrewWithDriver();
    expect(await syncAndReadTexts(pilot)).toEqual([]);

    await editJob(dispatcher, jobId, { carrierGalPerAc: 5, sequence: 7 });
    await syncDevice(pilot);
    await pilot.restartApp();
    expect(await syncAndReadTexts(pilot)).toEqual([RATE_CHANGE_TEXT]);

    await dismissJobNotices(pilot.member, await syncAndReadNotices(pilot));
    expect(await syncAndReadTexts(pilot)).toEqual([]);
    expect(await syncAndReadTexts(driver)).toEqual([RATE_CHANGE_TEXT]);
    expect(await syncAndReadTexts(dispatcher)).toEqual([]);
    expect(
      await getRowById(dispatcher.member.database, 'job', jobId),
    ).toMatchObject({ noticeVersion: 2, seenNoticeVersion: 2 });
  });

  it('keeps the notice after the job is opened', async () => {
    const { pilot, dispatcher, jobId } = await startCrewWithDriver();
    await editJob(dispatcher, jobId, { carrierGalPerAc: 5 });
    const [notice] = await syncAndReadNotices(pilot);

    await markJobSeen(pilot.member, notice!.details.job);

    expect(await syncAndReadTexts(pilot)).toEqual([RATE_CHANGE_TEXT]);
  });

  it('does not acknowledge a change that arrived after the notice was displayed', async () => {
    const { pilot, dispatcher, jobId } = await startCrewWithDriver();
    await editJob(dispatcher, jobId, { crop: 'Beans' });
    const displayedNotices = await syncAndReadNotices(pilot);
    await editJob(dispatcher, jobId, { carrierGalPerAc: 5 });
    await syncDevice(pilot);

    await dismissJobNotices(pilot.member, displayedNotices);

    expect(await syncAndReadTexts(pilot)).toEqual([RATE_CHANGE_TEXT]);
    expect(await getRowById(pilot.member.database, 'job', jobId)).toMatchObject(
      { noticeVersion: 3, seenNoticeVersion: 2 },
    );
  });

  it('tells a former assignee only of the reassignment, then stops tracking the job', async () => {
    const { server, pilot, dispatcher, jobId } = await startCrewWithDriver();
    const { memberId: assigneeId } = server.addMember({ name: 'Ana Voss' });
    await syncDevice(dispatcher);
    await editJob(dispatcher, jobId, { assigneeId, carrierGalPerAc: 5 });
    expect(await syncAndReadTexts(pilot)).toEqual(['Reassigned to Ana Voss']);

    await dismissJobNotices(pilot.member, await syncAndReadNotices(pilot));
    await editJob(dispatcher, jobId, { status: 'cancelled' });

    expect(await syncAndReadTexts(pilot)).toEqual([]);
    expect(await findAcknowledgedJobs(pilot.member.database)).toEqual([]);
  });

  it('reports an unseen cancellation on a device that never held the job', async () => {
    const { pilot, dispatcher, jobId, addDevice } = await startCrewWithDriver();
    await editJob(dispatcher, jobId, { status: 'cancelled' });
    const newDevice = addDevice();
    await newDevice.signIn(pilot.account);

    expect(await syncAndReadTexts(newDevice)).toEqual([
      'This job was canceled',
    ]);
    await dismissJobNotices(
      newDevice.member,
      await syncAndReadNotices(newDevice),
    );
    expect(await syncAndReadTexts(newDevice)).toEqual([]);
  });

  it('reports a new hazard to everyone but its author, until the job is completed', async () => {
    const { pilot, driver, job, fieldId } = await startCrewWithDriver();
    await pilot.member.commitMutation(
      buildUpsert('hazard', buildHazardInput({ fieldId, heightFt: 190 })),
    );

    expect(await syncAndReadTexts(pilot)).toEqual([]);
    expect(await syncAndReadTexts(driver)).toEqual([
      'New hazard: Tower, 190 ft',
    ]);

    await saveTestRecord(pilot.member, job, 0);
    await syncDevice(pilot);
    expect(await syncAndReadTexts(driver)).toEqual([]);
    expect(await findAcknowledgedJobs(driver.member.database)).toEqual([]);
  });

  it("omits a crew lead's own edit, but not another dispatcher's before it", async () => {
    const { dispatcher, addSignedInDevice } = await startCrew();
    const lead = await addSignedInDevice({ role: 'pilot', canDispatch: true });
    const { jobId } = await sendTestJob(lead.member, lead.account.memberId);
    await syncDevice(lead);
    await editJob(lead, jobId, { crop: 'Beans' });
    expect(await syncAndReadTexts(lead)).toEqual([]);

    await syncDevice(dispatcher);
    await editJob(dispatcher, jobId, { carrierGalPerAc: 5 });
    await syncDevice(lead);
    await editJob(lead, jobId, { sequence: 3 });

    expect(await syncAndReadTexts(lead)).toEqual([RATE_CHANGE_TEXT]);
  });

  it("reports a crew lead's cancellation of their own job only to the driver", async () => {
    const { driver, addSignedInDevice } = await startCrewWithDriver();
    const lead = await addSignedInDevice({ role: 'pilot', canDispatch: true });
    const { jobId } = await sendTestJob(lead.member, lead.account.memberId);
    await syncDevice(lead);
    await syncDevice(driver);

    await cancelJobs(lead.member, [jobId]);

    expect(await syncAndReadTexts(lead)).toEqual([]);
    expect(await syncAndReadTexts(driver)).toEqual(['This job was canceled']);
  });
});
