import { formatCalendarDate, type JobDetails } from '@swathline/domain';
import { SectionCard, SectionRow } from '../ui';

export function JobInfoSection({
  details: { job, assignee },
}: {
  details: JobDetails;
}) {
  const rows = [
    {
      label: 'Customer',
      value: job.customer,
      valueDetail: job.customerAddress,
    },
    { label: 'Crop', value: job.crop },
    { label: 'Target pest', value: job.targetPest },
    { label: 'Date', value: formatCalendarDate(job.date) },
    {
      label: 'Assigned to',
      value: assignee?.name ?? 'Nobody yet',
      valueDetail: assignee?.rigId,
    },
  ];
  return (
    <SectionCard title="Job">
      {rows
        .filter(row => row.value || row.valueDetail)
        .map(row => (
          <SectionRow key={row.label} {...row} />
        ))}
    </SectionCard>
  );
}
