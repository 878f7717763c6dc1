import {
  formatAcres,
  formatCount,
  formatProductSummary,
  isJobOpen,
  joinDetails,
  type JobDetails,
} from '@swathline/domain';
import {
  AppText,
  Button,
  Card,
  Column,
  EqualColumns,
  IconButton,
  JobStatusPill,
  Row,
} from '../ui';
import type { JobActionName } from './jobActions';
import type { JobActions } from './useJobActions';

interface FocusedJobCardProps {
  details: JobDetails;
  actions: JobActions;
}

export function FocusedJobCard({ details, actions }: FocusedJobCardProps) {
  const { job, title, assignee, acres, products, loadPlan } = details;
  const renderButton = (name: JobActionName, label: string) => (
    <Button
      variant={name === 'send' ? 'filled' : 'outlined'}
      label={label}
      onPress={() => actions.runAction(name, [details])}
    />
  );
  return (
    <Card isFloating>
      <Row>
        <Column isFlexible gap="none">
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            {joinDetails([
              assignee?.name,
              formatAcres(acres),
              formatProductSummary(products),
              !loadPlan.problem && formatCount(loadPlan.loads.length, 'load'),
            ])}
          </AppText>
        </Column>
        <JobStatusPill status={job.status} />
        <IconButton
          icon="dots-vertical"
          label="Job actions"
          onPress={() => actions.openMenu([details])}
        />
      </Row>
      <EqualColumns minColumnWidth={88}>
        {renderButton('open', 'Open job')}
        {isJobOpen(job) && renderButton('edit', 'Edit')}
        {isJobOpen(job) && renderButton('reassign', 'Assign')}
        {job.status === 'draft'
          ? renderButton('send', 'Send')
          : renderButton('repeat', 'Repeat')}
      </EqualColumns>
    </Card>
  );
}
