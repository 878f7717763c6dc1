import { expect, it } from 'vitest';
import {
  buildField,
  buildHazard,
  buildJobScenario,
  buildMixLine,
  buildProduct,
} from '../../../test/builders';
import type { Job } from '../model';
import {
  createJobSnapshot,
  describeJobChanges,
  type JobSnapshotInput,
} from '.';

const azoxy = buildProduct({ rate: 12, rateUnit: 'fl oz/ac' });
const lambda = buildProduct({ name: 'Lambda 1EC' });
const surfactant = buildProduct({
  name: 'Surfactant',
  rate: 0.25,
  rateUnit: '% v/v',
});
const { job, field, member } = buildJobScenario({ products: [azoxy, lambda] });
const pivot = buildField({ name: 'West Pivot', acres: 126.4 });
const tower = buildHazard({ heightFt: 190 });
const input = {
  job,
  assignee: member,
  fields: [field, pivot],
  products: [azoxy, lambda, surfactant],
  hazards: [tower],
};

it.each<[string[], Partial<Job>, Partial<JobSnapshotInput>]>([
  [
    [],
    { sequence: 5, status: 'started', version: 3 },
    { hazards: [{ ...tower, version: 2 }] },
  ],
  [['This job was canceled'], { status: 'cancelled' }, {}],
  [
    ['Reassigned to Ana Holt'],
    { assigneeId: pivot.id },
    { assignee: { name: 'Ana Holt' } },
  ],
  [
    [
      'Azoxy 2SC: now 14 fl oz/ac, was 12 fl oz/ac',
      'Surfactant added at 0.25% v/v',
      'Lambda 1EC taken out of the mix',
    ],
    { mix: [buildMixLine(azoxy, { rate: 14 }), buildMixLine(surfactant)] },
    {},
  ],
  [
    ['Mixing order: now Lambda 1EC, Azoxy 2SC'],
    { mix: [...job.mix].reverse() },
    {},
  ],
  [
    ['Spray rate: now 2 gal/ac total spray, was 2 gal/ac water'],
    { carrierBasis: 'totalSpray' },
    {},
  ],
  [
    ['Field added: West Pivot, 126.40 ac', 'Field removed: Field 1'],
    { fieldIds: [pivot.id] },
    {},
  ],
  [
    ['Field 1 redrawn: now 140.00 ac, was 150.00 ac'],
    {},
    { fields: [{ ...field, acres: 140 }] },
  ],
  [
    ['New hazard: Apiary, 24 hives', 'Hazard no longer listed: Tower, 190 ft'],
    {},
    {
      hazards: [
        { ...tower, deleted: true },
        buildHazard({ type: 'apiary', note: '24 hives' }),
      ],
    },
  ],
  [
    ['Hazard moved: Tower, 190 ft'],
    {},
    { hazards: [{ ...tower, point: [-98.51, 40.8] }] },
  ],
  [
    [
      'Date: now Wed, Jul 15, was Tue, Jul 14',
      'Capacity: now 500 gal, was 100 gal',
      'New notes: South wind only',
    ],
    { date: '2026-07-15', capacity: 500, notes: 'South wind only' },
    {},
  ],
])('describes %j', (expected, jobEdit, rows) => {
  const previous = JSON.parse(JSON.stringify(createJobSnapshot(input)));
  const next = createJobSnapshot({
    ...input,
    ...rows,
    job: { ...job, ...jobEdit },
  });
  expect(describeJobChanges(previous, next).map(change => change.text)).toEqual(
    expected,
  );
});
