import {
  formatAcres,
  formatCalendarDate,
  formatCount,
  formatProductSummary,
  type JobDetails,
} from '@swathline/domain';
import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import {
  FieldThumbnail,
  IconLabel,
  JOB_STATUS_TONES,
  JobStatusPill,
  ListCard,
} from '../ui';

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
      subtitle={compact([
        formatAcres(acres),
        products.length === job.mix.length && formatProductSummary(products),
      ]).join(' · ')}
      caption={compact([
        showsDate && formatCalendarDate(job.date),
        job.customer,
      ]).join(' · ')}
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
          {hazards.length > 0 && (
            <IconLabel
              icon="alert"
              color="danger"
              variant="captionStrong"
              label={String(hazards.length)}
              accessibilityLabel={formatCount(hazards.length, 'hazard')}
            />
          )}
          {meta}
        </>
      }
    />
  );
}
