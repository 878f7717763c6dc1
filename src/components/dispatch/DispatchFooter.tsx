import { formatCount } from '@swathline/domain';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FooterButton, IconButton } from '../ui';
import { filterJobsForAction, type JobActionName } from './jobActions';
import type { DispatchDay } from './useDispatchDay';
import type { DispatchSelection } from './useDispatchSelection';
import type { JobActions } from './useJobActions';

export function DayFooter({
  day,
  actions,
}: {
  day: DispatchDay;
  actions: JobActions;
}) {
  const navigation = useAppNavigation();
  const drafts = day.routeJobs.filter(
    ({ job }) => job.status === 'draft' && job.assigneeId !== null,
  );
  // On a phone the two buttons share their row with the map button.
  const hasIcons = useIsTablet() || drafts.length === 0;
  return (
    <>
      <FooterButton
        variant={drafts.length > 0 ? 'outlined' : 'filled'}
        icon={hasIcons ? 'plus' : undefined}
        label="New job"
        onPress={() =>
          navigation.navigate('JobEditor', {
            date: day.date,
            assigneeId: day.selectedRoute?.assigneeId ?? undefined,
          })
        }
      />
      {drafts.length > 0 && (
        <FooterButton
          icon={hasIcons ? 'send' : undefined}
          label={`Send ${formatCount(drafts.length, 'draft')}`}
          onPress={() => actions.runAction('send', drafts)}
        />
      )}
    </>
  );
}

export function SelectionFooter({ checkedJobs, actions }: DispatchSelection) {
  const getActionProps = (name: JobActionName) => ({
    disabled: filterJobsForAction(name, checkedJobs).length === 0,
    onPress: () => actions.runAction(name, checkedJobs),
  });
  return (
    <>
      <IconButton
        variant="outlined"
        size="large"
        icon="dots-horizontal"
        label="More actions"
        disabled={checkedJobs.length === 0}
        onPress={() =>
          actions.openMenu(checkedJobs, ['send', 'reassign', 'reschedule'])
        }
      />
      <FooterButton
        variant="outlined"
        label="Move"
        {...getActionProps('reschedule')}
      />
      <FooterButton
        variant="outlined"
        label="Assign"
        {...getActionProps('reassign')}
      />
      <FooterButton label="Send" {...getActionProps('send')} />
    </>
  );
}
