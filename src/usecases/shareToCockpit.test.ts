import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import {
  buildFieldInput,
  buildHazardInput,
  buildJobPlan,
  buildUpsert,
  TEST_DATE,
} from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { findDayJobs } from '../repositories/jobRepository';
import { cancelJobs } from './cancelJobs';
import { shareToCockpit } from './shareToCockpit';

it('shareToCockpit writes each format offline, without canceled jobs, and keeps no file', async () => {
  const { dispatcher, job } = await startCrew();
  const office = dispatcher.member;
  const field = buildUpsert(
    'field',
    buildFieldInput({ name: "../Peña's NE/4" }),
  );
  await office.commitMutation([
    field,
    buildUpsert(
      'hazard',
      buildHazardInput({ fieldId: field.entityId, note: 'Guy wires' }),
    ),
    buildUpsert('job', buildJobPlan({ fieldIds: [field.entityId] })),
  ]);
  await cancelJobs(office, [job.jobId]);
  dispatcher.network.setOnline(false);
  const { jobs } = await findDayJobs(office.database, {
    date: TEST_DATE,
    today: TEST_DATE,
  });

  const formats = ['zip', 'kml', 'gpx', 'fpl'] as const;
  for (const format of formats) {
    await shareToCockpit(office, jobs, format);
  }

  const files = dispatcher.interactions.sharedFiles;
  expect(files.map(file => file.path.split('/').at(-1))).toEqual(
    formats.map(format => `2026-07-14-Penas-NE-4.${format}`),
  );
  expect(Object.keys(unzipSync(files[0]!.bytes))).toEqual(
    expect.arrayContaining(['boundaries.shp', 'boundaries.prj']),
  );
  const [, kml, gpx, fpl] = files.map(file => strFromU8(file.bytes));
  expect(kml).toContain('Guy wires');
  expect(gpx?.match(/<rtept/g)).toHaveLength(1);
  expect(fpl).toContain('PENAS NE/4');
  expect(`${kml}${gpx}`).not.toContain('Home Quarter');
  expect(
    await office.adapters.fileStorage.getByteLength(files[3]!.path),
  ).toBeNull();
});
