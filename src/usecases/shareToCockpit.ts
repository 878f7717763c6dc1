import {
  computeLabelPoint,
  RefusalError,
  writeFieldsKml,
  writeFieldsShapefileZip,
  writeRouteFpl,
  writeRouteGpx,
  type CockpitContent,
  type JobDetails,
  type JobStop,
  type RouteWaypoint,
} from '@swathline/domain';
import { uniq } from 'es-toolkit';
import { shareGeneratedFile } from '../services/shareGeneratedFile';
import type { UseCaseContext } from './UseCaseContext';

function collectContent(stops: JobStop[]): CockpitContent {
  const nearby = stops.flatMap(stop => stop.hazards);
  return {
    fields: stops.map(stop => stop.field),
    hazards: nearby.flatMap(item =>
      item.kind === 'hazard' ? item.hazard : [],
    ),
    obstacles: nearby.flatMap(item =>
      item.kind === 'obstacle' ? item.obstacle : [],
    ),
  };
}

function listWaypoints(stops: JobStop[]): RouteWaypoint[] {
  return stops.map(({ field }) => ({
    name: field.name,
    point: computeLabelPoint(field),
  }));
}

interface FormatDefinition {
  contentType: string;
  writeContent(title: string, stops: JobStop[]): string | Uint8Array;
}

/** By file extension. */
const COCKPIT_FORMATS = {
  zip: {
    contentType: 'application/zip',
    writeContent: (_title, stops) =>
      writeFieldsShapefileZip(collectContent(stops)),
  },
  kml: {
    contentType: 'application/vnd.google-earth.kml+xml',
    writeContent: (title, stops) =>
      writeFieldsKml(title, collectContent(stops)),
  },
  gpx: {
    contentType: 'application/gpx+xml',
    writeContent: (title, stops) => writeRouteGpx(title, listWaypoints(stops)),
  },
  fpl: {
    contentType: 'application/xml',
    writeContent: (title, stops) => writeRouteFpl(title, listWaypoints(stops)),
  },
} satisfies Record<string, FormatDefinition>;
export type CockpitFormat = keyof typeof COCKPIT_FORMATS;

/** "2026-07-14 River Bottom" for a job, and "2026-07-14 Sam Reyes" for one assignee's jobs. */
function createTitle(jobs: JobDetails[]): string {
  const latestDate = jobs
    .map(({ job }) => job.date)
    .sort()
    .at(-1);
  const names = uniq(
    jobs.map(({ title, assignee }) =>
      jobs.length === 1 ? title : assignee?.name,
    ),
  );
  return `${latestDate} ${(names.length === 1 && names[0]) || 'Jobs'}`;
}

/** Canceled jobs are left out, so that nobody flies them from the file. Needs no network. */
export async function shareToCockpit(
  context: UseCaseContext,
  jobs: readonly JobDetails[],
  format: CockpitFormat,
): Promise<void> {
  const sharedJobs = jobs.filter(({ job }) => job.status !== 'cancelled');
  const stops = sharedJobs.flatMap(details => details.stops);
  if (stops.length === 0) {
    throw new RefusalError(
      'job_incomplete',
      'There is no field to share. Canceled jobs are left out.',
    );
  }
  const { contentType, writeContent } = COCKPIT_FORMATS[format];
  const title = createTitle(sharedJobs);
  await shareGeneratedFile(context, {
    title,
    extension: format,
    contentType,
    content: writeContent(title, stops),
  });
}
