import { describe, expect, it } from '@jest/globals';
import type { Job, RowSet } from '@swathline/domain';
import {
  buildField,
  buildHazard,
  buildJob,
  buildLoad,
  buildMember,
  buildMixLine,
  buildObstacle,
  buildProduct,
  buildRecord,
} from '../../builders';
import {
  enterText,
  expectNoText,
  expectTexts,
  pressBack,
  pressControl,
  renderSignedInApp,
  screen,
} from '../support';

const FIELD = buildField({ name: 'River Bottom' });
const PRODUCT = buildProduct();
const JOB_ID = buildJob().id;
const OTHER_PILOT = buildMember({ name: 'Ana Voss', rigId: 'N200AG' });

function buildJobRows(assigneeId: string, values: Partial<Job> = {}) {
  const job = buildJob({
    assigneeId,
    fieldIds: [FIELD.id],
    mix: [buildMixLine(PRODUCT)],
    ...values,
  });
  return {
    job: [job],
    field: [FIELD],
    product: [PRODUCT],
    member: [OTHER_PILOT],
    load: [buildLoad({ jobId: job.id, fieldId: FIELD.id })],
  } satisfies RowSet;
}

describe('today and job detail', () => {
  it('lists the day, and starts, pauses and resumes a job', async () => {
    await renderSignedInApp({
      buildRows: memberId =>
        buildJobRows(memberId, { notes: 'Call before you go.' }),
    });
    await expectTexts('Tue, Jul 14', '0 of 1', '150.00 ac · Azoxy 2SC', 'New');
    await pressControl(/River Bottom/);
    await expectTexts(
      'Larkin Farms · Corn · Stop 1',
      'No hazards recorded',
      'Call before you go.',
      '1 gal/ac',
      '2 gal/ac',
      'Complete field',
    );

    for (const [action, status] of [
      ['Start', 'Started'],
      ['Pause', 'Paused'],
      ['Resume', 'Started'],
    ] as const) {
      await pressControl(action);
      await expectTexts(status);
    }

    await pressBack();
    await expectTexts('Route map', 'Started');
    await expectNoText('New');
    await pressControl('Next day');
    await expectTexts('No jobs for this day.');
  });

  it('briefs on obstacles, downwind houses and restricted entry beside an earlier job on a tablet', async () => {
    await renderSignedInApp({
      size: 'tablet',
      buildRows: memberId => ({
        ...buildJobRows(memberId, { date: '2026-07-12' }),
        hazard: [buildHazard({ fieldId: FIELD.id, type: 'house' })],
        obstacle: [buildObstacle()],
        record: [buildRecord({ fieldId: FIELD.id })],
      }),
    });
    await expectTexts(
      'Unfinished from earlier days',
      'Tower, 190 ft AGL',
      'FAA file of Jul 14, 2026',
      'Restricted entry until 12:00 PM',
    );

    await pressControl(/Enter the wind/);
    await enterText('Speed, mph', '7');
    await pressControl('From SW');
    await pressControl('Use this wind');
    await expectTexts(
      'Wind 7 mph from 225° SW',
      'Entered just now',
      'Downwind',
    );
  });

  it('shows a driver the next load of each assignee, and no way to start the job', async () => {
    await renderSignedInApp({
      member: { role: 'driver' },
      buildRows: () => buildJobRows(OTHER_PILOT.id),
    });
    await expectTexts(
      'Next to mix',
      'Ana Voss · N200AG',
      'Load 2',
      '100.0 gal',
      'Day totals',
    );

    await pressControl(/150\.00 ac/);
    await expectTexts('4 loads · 1 mixed');
    expect(
      screen.queryAllByRole('button', {
        name: /Start|Complete field|Edit|Send/,
      }),
    ).toHaveLength(0);
  });

  it('tells a former assignee that the job was reassigned', async () => {
    const { server, device, account } = await renderSignedInApp({
      buildRows: memberId => buildJobRows(memberId, { id: JOB_ID }),
    });
    await pressControl(/River Bottom/);
    await expectTexts('Start recording');

    server.putRows(
      buildJobRows(OTHER_PILOT.id, {
        id: JOB_ID,
        version: 2,
        noticeVersion: 2,
        assigneeHistory: [account.memberId, OTHER_PILOT.id],
      }),
    );
    await device.syncNow();

    await expectTexts('Do not spray River Bottom', 'Reassigned to Ana Voss');
    await expectNoText('Start recording');
  });
});
