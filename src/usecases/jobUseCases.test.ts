import { getJobPlan, type Job, type JobPlan } from '@swathline/domain';
import { v4 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import { saveTestRecord } from '../../test/adapters/workflows';
import {
  buildJobPlan,
  buildProductInput,
  TEST_DATE,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findRouteJobs } from '../repositories/dispatchRepository';
import { getRowById } from '../repositories/entityRepository';
import { listUnsentChanges } from '../sync/listUnsentChanges';
import { cancelJobs } from './cancelJobs';
import { deleteDraftJobs } from './deleteDraftJobs';
import { deleteProduct } from './deleteProduct';
import { reapplyChange } from './reapplyChange';
import { reassignJobs } from './reassignJobs';
import { reorderJobs } from './reorderJobs';
import { repeatJobs } from './repeatJobs';
import { rescheduleJobs } from './rescheduleJobs';
import { restoreRows } from './restoreRows';
import { saveJob } from './saveJob';
import { saveProduct } from './saveProduct';
import { sendJobs } from './sendJobs';
import type { UseCaseContext } from './UseCaseContext';

const NEXT_DATE = '2026-07-15';

/** The pilot's route starts with one sent job. */
async function startOffice() {
  const crew = await startCrew();
  const office = crew.dispatcher.member;
  const route = { date: TEST_DATE, assigneeId: crew.pilot.account.memberId };
  return {
    ...crew,
    office,
    route,
    sentId: crew.job.jobId,
    getJob: (jobId: string) => getRowById(office.database, 'job', jobId),
    async listRouteIds(overrides: Partial<typeof route> = {}) {
      const jobs = await findRouteJobs(office.database, {
        ...route,
        ...overrides,
      });
      return jobs.map(job => job.id);
    },
    async saveDraft(overrides: Partial<JobPlan> = {}, routeIndex?: number) {
      const jobId = createId();
      const plan = buildJobPlan({
        ...route,
        fieldIds: [crew.job.fieldId],
        ...overrides,
      });
      await saveJob(office, { jobId, plan, routeIndex, shouldSend: false });
      return jobId;
    },
  };
}

function editJob(
  context: UseCaseContext,
  openedJob: Job,
  changes: Partial<JobPlan>,
) {
  const plan = { ...getJobPlan(openedJob), ...changes };
  return saveJob(context, {
    jobId: openedJob.id,
    openedJob,
    plan,
    shouldSend: true,
  });
}

describe('saveJob', () => {
  it('puts a job last in its route, or at routeIndex', async () => {
    const { saveDraft, listRouteIds, sentId } = await startOffice();
    const lastId = await saveDraft();
    const firstId = await saveDraft({}, 0);
    const thirdId = await saveDraft({}, 2);
    expect(await listRouteIds()).toEqual([firstId, sentId, thirdId, lastId]);
  });

  it('queues only the changed properties, and nothing for an unchanged job', async () => {
    const { office, dispatcher, getJob, sentId } = await startOffice();
    dispatcher.network.setOnline(false);
    await editJob(office, await getJob(sentId), {});
    await editJob(office, await getJob(sentId), { crop: 'Soybeans' });
    const changes = await listUnsentChanges(office.database);
    expect(
      changes.map(change => change.kind === 'row' && change.content.payload),
    ).toEqual([{ crop: 'Soybeans' }]);
  });

  it('reports a conflict with an edit that synced meanwhile, and reapplies a number with its unit', async () => {
    const { office, dispatcher, addSignedInDevice, getJob, sentId } =
      await startOffice();
    const openedJob = await getJob(sentId);
    const other = await addSignedInDevice({ role: 'dispatcher' });
    await editJob(other.member, openedJob, {
      capacity: 3000,
      capacityUnit: 'lb',
      crop: 'Wheat',
    });
    await other.waitUntilIdle();
    await dispatcher.waitUntilIdle();

    const { conflictIds } = await editJob(office, openedJob, { capacity: 400 });
    expect(conflictIds).toHaveLength(1);
    expect(await getJob(sentId)).toMatchObject({
      capacity: 3000,
      capacityUnit: 'lb',
    });
    await reapplyChange(office, conflictIds[0]!);
    expect(await getJob(sentId)).toMatchObject({
      capacity: 400,
      capacityUnit: 'gal',
      crop: 'Wheat',
    });
  });
});

describe('actions on many jobs', () => {
  it('sendJobs sends none when one draft has no capacity', async () => {
    const { office, saveDraft, getJob } = await startOffice();
    const readyId = await saveDraft();
    await expect(
      sendJobs(office, [readyId, await saveDraft({ capacity: null })]),
    ).rejects.toMatchObject({ code: 'job_incomplete' });
    expect((await getJob(readyId)).status).toBe('draft');
    await sendJobs(office, [readyId]);
    expect((await getJob(readyId)).status).toBe('sent');
  });

  it('reassignJobs appends in order and takes the rig capacity in the unit of each job', async () => {
    const {
      office,
      dispatcher,
      addSignedInDevice,
      saveDraft,
      getJob,
      listRouteIds,
      sentId,
    } = await startOffice();
    const { account } = await addSignedInDevice({
      capacityGal: 400,
      capacityLb: null,
    });
    await office.syncCoordinator.syncNow();
    await dispatcher.waitUntilIdle();
    const assignee = await getRowById(
      office.database,
      'member',
      account.memberId,
    );
    const ownId = await saveDraft({ assigneeId: assignee.id });
    const dryId = await saveDraft({ capacity: 3000, capacityUnit: 'lb' });
    const keptId = await saveDraft();

    await reassignJobs(office, [dryId, sentId], {
      assignee,
      usesRigCapacity: true,
    });
    await reassignJobs(office, [keptId], { assignee, usesRigCapacity: false });
    expect(await listRouteIds({ assigneeId: assignee.id })).toEqual([
      ownId,
      dryId,
      sentId,
      keptId,
    ]);
    expect(
      await Promise.all([dryId, sentId, keptId].map(getJob)),
    ).toMatchObject([{ capacity: 3000 }, { capacity: 400 }, { capacity: 100 }]);
  });

  it('a day reordered, sent and moved offline reaches the pilot without a conflict', async () => {
    const { office, dispatcher, pilot, route, saveDraft, sentId } =
      await startOffice();
    dispatcher.network.setOnline(false);
    const jobIds = [await saveDraft(), sentId, await saveDraft()];
    await reorderJobs(office, route, jobIds);
    await sendJobs(office, jobIds);
    await rescheduleJobs(office, jobIds, NEXT_DATE);
    dispatcher.network.setOnline(true);
    await dispatcher.waitUntilIdle();
    await pilot.waitUntilIdle();

    expect(await listUnsentChanges(office.database)).toEqual([]);
    expect(
      await findRouteJobs(pilot.member.database, { ...route, date: NEXT_DATE }),
    ).toMatchObject(jobIds.map(id => ({ id, status: 'sent' })));
  });

  it('reorderJobs moves a completed job, skips a deleted one and puts an unlisted one last', async () => {
    const {
      office,
      dispatcher,
      pilot,
      job,
      route,
      saveDraft,
      listRouteIds,
      sentId,
    } = await startOffice();
    await saveTestRecord(pilot.member, job, 0);
    await pilot.waitUntilIdle();
    await dispatcher.waitUntilIdle();
    const [unlistedId, deletedId, draftId] = [
      await saveDraft(),
      await saveDraft(),
      await saveDraft(),
    ];
    await deleteDraftJobs(office, [deletedId]);
    await reorderJobs(office, route, [deletedId, draftId, sentId]);
    expect(await listRouteIds()).toEqual([draftId, sentId, unlistedId]);
  });

  it('deleteDraftJobs refuses a sent job, and restoreRows brings a draft back', async () => {
    const { office, saveDraft, listRouteIds, sentId } = await startOffice();
    const draftId = await saveDraft();
    await expect(
      deleteDraftJobs(office, [draftId, sentId]),
    ).rejects.toMatchObject({ code: 'not_deletable' });
    await deleteDraftJobs(office, [draftId]);
    expect(await listRouteIds()).toEqual([sentId]);
    await restoreRows(office, 'job', [draftId]);
    expect(await listRouteIds()).toEqual([sentId, draftId]);
  });

  it('repeatJobs copies the plan of a canceled job and none of its state', async () => {
    const { office, getJob, listRouteIds, sentId } = await startOffice();
    await cancelJobs(office, [sentId]);
    await repeatJobs(office, [sentId], { date: NEXT_DATE, shouldSend: true });
    const [copyId] = await listRouteIds({ date: NEXT_DATE });
    const source = await getJob(sentId);
    expect(source.status).toBe('cancelled');
    expect(await getJob(copyId!)).toMatchObject({
      ...getJobPlan(source),
      date: NEXT_DATE,
      status: 'sent',
      cancelledAt: null,
    });
  });
});

describe('deleteProduct', () => {
  it('is refused until no open job has the product, and can be undone', async () => {
    const { office, saveDraft } = await startOffice();
    const productId = createId();
    const getProduct = () => getRowById(office.database, 'product', productId);
    await saveProduct(office, { productId, values: buildProductInput() });
    const jobId = await saveDraft({
      mix: [{ productId, rate: 1, rateUnit: 'gal/ac' }],
    });

    await expect(deleteProduct(office, productId)).rejects.toMatchObject({
      code: 'in_use',
    });
    await deleteDraftJobs(office, [jobId]);
    await deleteProduct(office, productId);
    expect((await getProduct()).deleted).toBe(true);
    await restoreRows(office, 'product', [productId]);
    expect(await getProduct()).toMatchObject({
      ...buildProductInput(),
      deleted: false,
    });
  });
});
