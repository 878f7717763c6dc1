import { createJobDetails, type Job, type Member } from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import { buildField, buildJob, buildMember } from '../../../test/builders';
import { listRoutes, summarizeRoutes } from './listRoutes';

const today = '2027-07-13';
const sam = buildMember({ name: 'Sam', role: 'pilot', rigId: 'N1' });
const kim = buildMember({ name: 'Kim', role: 'pilot', rigId: '' });

function buildDetails(
  name: string,
  assignee: Member,
  overrides?: Partial<Job>,
) {
  const field = buildField({ name });
  return createJobDetails({
    job: buildJob({
      date: today,
      status: 'sent',
      sentAt: 1,
      assigneeId: assignee.id,
      fieldIds: [field.id],
      ...overrides,
    }),
    assignee,
    products: [],
    loads: [],
    records: [],
    tracks: [],
    firstStopNumber: 1,
    fieldsById: { [field.id]: field },
    hazardsByFieldId: new Map(),
  });
}

const draft = buildDetails('Draft', kim, { status: 'draft', sentAt: null });
const day = {
  date: today,
  jobs: [
    buildDetails('Pivot', kim),
    draft,
    buildDetails('Home', sam),
    buildDetails('Canceled', sam, { status: 'cancelled' }),
  ],
  earlierJobs: [buildDetails('Creek', sam, { date: '2027-07-12' })],
};

const listStops = (...parameters: Parameters<typeof listRoutes>) =>
  listRoutes(...parameters).flatMap(route =>
    route.stops.map(stop => [route.title, stop.stopNumber, stop.field.name]),
  );

describe('listRoutes', () => {
  it("lists the member's own stops, without canceled ones and with no number on an earlier day's", () => {
    expect(listStops(day, { member: sam, today })).toEqual([
      ['', 1, 'Home'],
      ['Unfinished from Mon, Jul 12', undefined, 'Creek'],
    ]);
  });

  it.each(['driver', 'dispatcher'] as const)(
    'gives a %s one route per assignee, without drafts',
    role => {
      const routes = listRoutes(day, { member: buildMember({ role }), today });
      expect(routes.map(route => route.title)).toEqual([
        'Kim',
        'Sam · N1',
        'Unfinished from Mon, Jul 12: Sam · N1',
      ]);
      expect(summarizeRoutes(routes, 'NM')).toBe(
        '2 routes · 2 stops · 300.00 ac · 1 unfinished from earlier days',
      );
    },
  );

  it('adds requestedJob on its own date only', () => {
    const filter = { member: sam, today, requestedJob: draft };
    expect(listStops(day, filter)).toContainEqual(['Kim', 1, 'Draft']);
    expect(listStops({ ...day, date: '2027-07-14', jobs: [] }, filter)).toEqual(
      [],
    );
  });
});
