import {
  formatAcres,
  formatCalendarDate,
  formatProductSummary,
  joinDetails,
  type JobDetails,
} from '@swathline/domain';
import type { ComponentProps } from 'react';
import {
  FieldThumbnail,
  JOB_STATUS_TONES,
  JobStatusPill,
  ListCard,
} from '../ui';
import { HazardCountLabel } from './HazardCountLabel';

interface JobCardProps extends Omit<
  ComponentProps<typeof ListCard>,
  'tone' | 'title' | 'subtitle' | 'caption'
> {
  details: JobDetails;
  /** For a job outside the listed day: its date replaces its stop number. */
  showsDate?: boolean;
}

/** `leading` precedes the thumbnail, `meta` follows the hazard count, and `badge` replaces the status. */
export function JobCard({
  details: { job, title, acres, stops, products, hazards },
  showsDate = false,
  leading,
  meta,
  ...cardProps
}: JobCardProps) {
  const tone = JOB_STATUS_TONES[job.status];
  const [firstStop] = stops;
  return (
    <ListCard
      {...cardProps}
      badge={cardProps.badge ?? <JobStatusPill status={job.status} />}
      tone={tone}
      title={title}
      subtitle={joinDetails([
        formatAcres(acres),
        products.length === job.mix.length && formatProductSummary(products),
      ])}
      caption={joinDetails([
        showsDate && formatCalendarDate(job.date),
        job.customer,
      ])}
      leading={
        <>
          {leading}
          {firstStop && (
            <FieldThumbnail
              field={firstStop.field}
              number={showsDate ? undefined : firstStop.stopNumber}
              tone={tone}
            />
          )}
        </>
      }
      meta={
        <>
          <HazardCountLabel count={hazards.length} />
          {meta}
        </>
      }
    />
  );
}
