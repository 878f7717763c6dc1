import { describe, expect, it } from '@jest/globals';
import { dropRequest } from '../../adapters';
import { saveTestRecord } from '../../adapters/workflows';
import { buildField, buildJob, buildUpsert } from '../../builders';
import {
  expectNoText,
  expectTexts,
  pressBack,
  pressControl,
  renderSignedInApp,
  screen,
} from '../support';

const field = buildField({ name: 'River Bottom' });
const job = buildJob({ fieldIds: [field.id], crop: 'Corn' });
const rows = { field: [field], job: [job] };

async function openSyncScreen() {
  await pressControl('Settings', 'tab');
  await pressControl(/^Sync \d+ to review/);
}

describe('sync screen', () => {
  it('blocks sign-out and lists the pending work until it is sent', async () => {
    const { device } = await renderSignedInApp({ buildRows: () => rows });
    device.network.setOnline(false);
    await saveTestRecord(device.member, { jobId: job.id, fieldId: field.id });
    await pressControl('Settings', 'tab');
    await expectTexts(
      'No signal. You can keep working.',
      'Offline · 4 pending',
    );

    await pressControl('Sign out');
    await expectTexts('You cannot sign out yet');
    await pressControl('View sync');
    await expectTexts('Application record', 'GPS track', 'River Bottom');
    expect(screen.getAllByText('Photo').length).toBe(2);

    device.network.setOnline(true);
    await expectTexts('Up to date', 'Nothing waiting to send');
    await pressBack();
    await pressControl('Sign out');
    await expectTexts('Sign out?');
    await pressControl('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
  });

  it('offers Retry but not Discard for a record after 20 failures', async () => {
    const { server, device } = await renderSignedInApp({
      buildRows: () => rows,
    });
    const removeFault = server.injectFault(dropRequest, {
      route: 'POST /sync/push',
    });
    await saveTestRecord(
      device.member,
      { jobId: job.id, fieldId: field.id },
      0,
    );
    for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
      await device.waitUntilIdle();
      await device.advanceTime(10 * 60_000);
    }
    await openSyncScreen();
    await expectTexts('Failed', 'Application record', 'Retry');
    await expectNoText('Discard');

    removeFault();
    await pressControl('Sync now');
    await expectTexts('Up to date');
    expect(server.listRows('record').length).toBe(1);
  });

  it('shows both values of a lost edit, and applies it again', async () => {
    const { server, device } = await renderSignedInApp({
      member: { role: 'dispatcher' },
      buildRows: memberId => ({
        field: [field],
        job: [{ ...job, assigneeId: memberId, mix: [] }],
      }),
    });
    device.network.setOnline(false);
    await device.member.commitMutation(
      buildUpsert('job', { crop: 'Soybeans' }, job.id),
    );
    server.putRows({
      job: server
        .listRows('job')
        .map(row => ({ ...row, crop: 'Wheat', version: row.version + 1 })),
    });
    device.network.setOnline(true);

    await openSyncScreen();
    await expectTexts('Job change', 'Yours: Soybeans', 'Now: Wheat', 'Discard');
    await pressControl('Apply again');
    await expectTexts('Up to date');
    expect(server.listRows('job')).toMatchObject([{ crop: 'Soybeans' }]);
  });
});
