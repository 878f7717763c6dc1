import { createHash } from 'node:crypto';
import {
  acknowledgementSchema,
  latestPositionsSchema,
} from '@swathline/domain';
import { expect, test, vi } from 'vitest';
import {
  getChanges,
  postMutations,
  postPhotoFile,
} from '../../src/api/syncRoutes';
import { findRowById } from '../../src/repositories/entityRepository';
import { createGate } from '../adapters';
import {
  saveTestRecord,
  sendTestJob,
  TEST_PHOTO_BYTES,
  TEST_TRACK_BYTES,
} from '../adapters/workflows';
import {
  buildFieldInput,
  buildJobPlan,
  buildMutation,
  buildUpsert,
} from '../builders';
import type { ContractFixture } from './createContractFixture';

const SOCKET_TIMEOUT_MS = 30_000;

export function defineSyncContract({
  getServer,
  addDevice,
  addMember,
}: ContractFixture): void {
  test('each pushed item gets its own result, and a replay changes nothing', async () => {
    const { api } = await addMember('dispatcher');
    const creation = buildMutation(buildUpsert('field', buildFieldInput()));
    const buildRename = (name: string) =>
      buildMutation(buildUpsert('field', { name }, creation.entityId), {
        baseVersion: 1,
      });
    const items = [
      creation,
      buildRename(''),
      { ...buildRename('Malformed'), op: 'unknown' },
      buildRename('Winner'),
      buildRename('Loser'),
    ];

    const first = await postMutations(api, { items });
    expect(first.results.map(result => result.status)).toEqual([
      'applied',
      'rejected',
      'rejected',
      'applied',
      'conflict',
    ]);
    expect(first.rows.field).toMatchObject([
      { name: 'Winner', version: 2, acres: 150 },
    ]);
    expect(await postMutations(api, { items })).toEqual({
      ...first,
      serverTime: expect.any(Number),
    });
  });

  test('a draft job reaches only dispatchers, and becoming one expires the cursor', async () => {
    const dispatcher = await addMember('dispatcher');
    const pilot = await addMember('pilot');
    const { cursor } = await getChanges(pilot.api, { scope: 'active' });
    const draft = buildMutation(buildUpsert('job', buildJobPlan()));
    const field = buildMutation(buildUpsert('field', buildFieldInput()));
    await postMutations(dispatcher.api, { items: [draft, field] });

    const page = await getChanges(pilot.api, { since: cursor });
    expect(page.rows).toEqual({
      field: [expect.objectContaining({ id: field.entityId })],
    });
    expect((await getChanges(pilot.api, { since: page.cursor })).rows).toEqual(
      {},
    );

    await getServer().setRole(pilot, 'dispatcher');
    await expect(
      getChanges(pilot.api, { since: page.cursor }),
    ).rejects.toMatchObject({ code: 'cursor_expired' });
    const active = await getChanges(pilot.api, { scope: 'active' });
    const history = await getChanges(pilot.api, {
      since: active.historyCursor,
    });
    expect(active.rows.job?.map(job => job.id)).toContain(draft.entityId);
    expect(active.rows.field?.map(row => row.id) ?? []).not.toContain(
      field.entityId,
    );
    expect(history.rows.field?.map(row => row.id)).toContain(field.entityId);
  });

  test('a write token that the server does not know means server_restored', async () => {
    const { api } = await addMember('pilot');
    const { lastWrite, cursor: since } = await getChanges(api, {
      scope: 'active',
    });
    const restored = { httpStatus: 409, code: 'server_restored' };

    await expect(
      getChanges(api, { since, lastWrite, otherWrites: lastWrite }),
    ).resolves.toMatchObject({ hasMore: false });
    await expect(
      getChanges(api, { since, lastWrite: '1.lost' }),
    ).rejects.toMatchObject(restored);
    await expect(
      getChanges(api, { since, lastWrite, otherWrites: `${lastWrite},1.lost` }),
    ).rejects.toMatchObject(restored);
    await expect(
      postMutations(api, { items: [], lastWrite: '1.lost' }),
    ).rejects.toMatchObject(restored);
  });

  test('an upload needs its row and the declared hash', async () => {
    const { api, adapters, memberId } = await addDevice().signIn(
      await addMember('pilot'),
    );
    const photo = buildMutation(
      buildUpsert('photo', { recordId: memberId, takenAt: 1 }),
    );
    const file = {
      id: photo.entityId,
      path: 'photo.png',
      contentType: 'image/png',
      byteLength: TEST_PHOTO_BYTES.byteLength,
      sha256: createHash('sha256').update(TEST_PHOTO_BYTES).digest('hex'),
    };
    await adapters.fileStorage.writeFile(file.path, TEST_PHOTO_BYTES);
    await expect(postPhotoFile(api, file)).rejects.toMatchObject({
      code: 'entity_missing',
    });

    await postMutations(api, { items: [photo] });
    await expect(
      postPhotoFile(api, { ...file, sha256: '0'.repeat(64) }),
    ).rejects.toMatchObject({ code: 'upload_corrupt' });
    const { rows } = await postPhotoFile(api, file);
    expect(rows.photo).toMatchObject([{ remoteUrl: `/photos/${file.id}` }]);
    expect((await postPhotoFile(api, file)).rows).toEqual(rows);
  });

  test('a position is stored only while its member shares their location', async () => {
    const { api, member, serverTime } = await addMember('driver');
    const postPosition = () =>
      api.requestJson({
        method: 'POST',
        route: '/positions',
        body: { lat: 40.8, lon: -98.5, at: serverTime },
        responseSchema: acknowledgementSchema,
      });
    const setSharing = (shareLocation: boolean) =>
      postMutations(api, {
        items: [
          buildMutation(buildUpsert('member', { shareLocation }, member.id)),
        ],
      });
    const getPositions = () =>
      api.requestJson({
        method: 'GET',
        route: '/positions/latest',
        responseSchema: latestPositionsSchema,
      });

    await expect(postPosition()).rejects.toMatchObject({ code: 'forbidden' });
    await setSharing(true);
    await postPosition();
    expect((await getPositions()).positions).toMatchObject([
      { memberId: member.id, lat: 40.8, lon: -98.5 },
    ]);
    await setSharing(false);
    expect((await getPositions()).positions).toEqual([]);
  });

  test('a job arrives over the socket, and its record is stored once despite a kill after the commit', async () => {
    const dispatcher = await addDevice().signIn(await addMember('dispatcher'));
    const pilot = addDevice();
    const onMessage = vi.fn();
    (await pilot.signIn(await addMember('pilot'))).pushMessages.onMessage(
      onMessage,
    );
    await vi.waitUntil(
      () => pilot.syncStatus.isSocketConnected,
      SOCKET_TIMEOUT_MS,
    );
    const job = await sendTestJob(dispatcher, pilot.member.memberId);
    await vi.waitUntil(
      () =>
        onMessage.mock.lastCall &&
        findRowById(pilot.member.database, 'job', job.jobId),
      SOCKET_TIMEOUT_MS,
    );
    expect(onMessage.mock.calls).toMatchObject([
      [{ kind: 'jobSent', jobId: job.jobId }],
    ]);

    const gate = createGate('response');
    pilot.network.injectFault(gate.fault, {
      route: 'POST /sync/push',
      count: 1,
    });
    const record = await saveTestRecord(pilot.member, job);
    await gate.reached;
    await pilot.restartApp();
    await pilot.waitUntilIdle();

    const { rows } = await getChanges(dispatcher.api, {});
    expect(rows.record).toMatchObject([{ id: record.id, revision: 1 }]);
    expect(
      rows.photo?.filter(
        photo => photo.recordId === record.id && photo.remoteUrl,
      ),
    ).toHaveLength(2);
    expect(rows.job?.find(({ id }) => id === job.jobId)?.status).toBe(
      'completed',
    );
    await dispatcher.api.downloadFile({
      route: `/tracks/${record.trackId}`,
      path: 'track',
      contentTypePrefix: 'application/octet-stream',
    });
    expect(await dispatcher.adapters.fileStorage.readFile('track')).toEqual(
      TEST_TRACK_BYTES,
    );
    expect(pilot.syncStatus.pendingCount).toBe(0);
  });
}
