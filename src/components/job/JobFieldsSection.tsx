import {
  canWorkOnJob,
  formatAcres,
  formatDate,
  formatFieldProgress,
  formatTime,
  getRoleVocabulary,
  getStopAction,
  isJobWorkedBy,
  type ApplicationRecord,
  type FieldState,
  type JobDetails,
  type JobStop,
} from '@swathline/domain';
import { StyleSheet } from 'react-native';
import { useCurrentMember, useOperation } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING, type Tone } from '../../theme';
import {
  Button,
  Column,
  EqualColumns,
  FieldThumbnail,
  JOB_STATUS_TONES,
  SectionCard,
  SectionRow,
  StatusPill,
  useShowMore,
} from '../ui';
import { useJobWork } from './useJobWork';

const INITIAL_STOP_COUNT = 10;

const FIELD_STATE_TONES: Partial<Record<FieldState, Tone>> = {
  beingFlown: 'warning',
  partial: 'warning',
  recordToFinish: 'info',
  finished: 'success',
};

interface StopProps {
  details: JobDetails;
  stop: JobStop;
}

export function JobFieldsSection({ details }: { details: JobDetails }) {
  const navigation = useAppNavigation();
  const { job } = details;
  const isOnRoute =
    isJobWorkedBy(job, useCurrentMember()) && job.status !== 'cancelled';
  const { visibleItems, showMoreButton } = useShowMore(
    details.stops,
    INITIAL_STOP_COUNT,
    'field',
  );
  return (
    <SectionCard title="Fields">
      {visibleItems.map(stop => (
        <StopRow key={stop.field.id} details={details} stop={stop} />
      ))}
      {showMoreButton}
      {isOnRoute && (
        <SectionRow
          label="Show on the map"
          labelColor="primary"
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'Map',
              params: { jobId: job.id },
            })
          }
        />
      )}
    </SectionCard>
  );
}

function StopRow({ details, stop }: StopProps) {
  const navigation = useAppNavigation();
  const { job, assignee, records } = details;
  const { field, stopNumber, progress } = stop;
  const progressText = formatFieldProgress(
    progress,
    getRoleVocabulary(assignee?.role ?? 'pilot'),
  );
  return (
    <Column gap="none">
      <SectionRow
        leading={
          <FieldThumbnail
            field={field}
            number={stopNumber}
            tone={
              FIELD_STATE_TONES[progress.state] ?? JOB_STATUS_TONES[job.status]
            }
          />
        }
        label={field.name}
        detail={`${formatAcres(field.acres)} · ${progressText}`}
        onPress={
          field.deleted
            ? undefined
            : () => navigation.navigate('FieldDetail', { fieldId: field.id })
        }
      />
      {records
        .filter(record => record.fieldId === field.id)
        .map(record => (
          <RecordRow key={record.id} record={record} />
        ))}
      <StopButtons details={details} stop={stop} />
    </Column>
  );
}

function RecordRow({ record }: { record: ApplicationRecord }) {
  const navigation = useAppNavigation();
  const { timezone } = useOperation();
  const { id: recordId, isPartial, endAt, acresApplied, voiding } = record;
  return (
    <SectionRow
      icon="file-document-outline"
      label={isPartial ? 'Partial record' : 'Application record'}
      labelColor="primary"
      detail={`${formatDate(endAt, timezone, 'short')}, ${formatTime(endAt, timezone)} · ${formatAcres(acresApplied)}`}
      badge={voiding && <StatusPill tone="danger" label="Void" />}
      onPress={() => navigation.navigate('RecordDetail', { recordId })}
    />
  );
}

function StopButtons({ details: { job, stops }, stop }: StopProps) {
  const member = useCurrentMember();
  const { actor, openStopScreen } = useJobWork(job);
  const action = getStopAction(job, stop, actor);
  if (action !== 'startRecording' && action !== 'finishRecord') {
    return null;
  }
  const renderButton = (label: string, screen: 'Recording' | 'RecordForm') => (
    <Button
      variant="outlined"
      label={label}
      accessibilityLabel={`${label}: ${stop.field.name}`}
      onPress={() => openStopScreen(screen, stop)}
      style={styles.button}
    />
  );
  return (
    <Column style={styles.buttons}>
      {action === 'finishRecord' ? (
        <EqualColumns>
          {canWorkOnJob(job, member.id) &&
            stop.progress.state !== 'finished' &&
            renderButton('Record more', 'Recording')}
          {renderButton('Finish its record', 'RecordForm')}
        </EqualColumns>
      ) : (
        <EqualColumns>
          {stops.length > 1 &&
            renderButton(
              `${getRoleVocabulary(member.role).applyVerb} this field`,
              'Recording',
            )}
          {renderButton('Complete field', 'RecordForm')}
        </EqualColumns>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  buttons: { paddingTop: SPACING.xs, paddingBottom: SPACING.gap },
});
