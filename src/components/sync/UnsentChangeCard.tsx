import { formatRecentTime, type MutableEntityName } from '@swathline/domain';
import { useOperation } from '../../context/SessionContext';
import { useUseCase } from '../../hooks/useUseCase';
import type { OutboxState } from '../../repositories/outboxEntry';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { discardChange } from '../../usecases/discardChange';
import { reapplyChange } from '../../usecases/reapplyChange';
import { retryChange } from '../../usecases/retryChange';
import {
  AppText,
  Button,
  Column,
  EqualColumns,
  IconDisc,
  ListCard,
  StatusPill,
  useConfirm,
  type IconName,
  type StatusPillProps,
} from '../ui';
import type { ChangeSummary } from './summarizeUnsentChanges';

const ENTITY_ICONS: Record<MutableEntityName, IconName> = {
  member: 'account-outline',
  field: 'vector-polygon',
  hazard: 'alert-outline',
  product: 'flask-outline',
  job: 'format-list-numbered',
  load: 'tanker-truck',
  track: 'map-marker-path',
  record: 'clipboard-check-outline',
  photo: 'image-outline',
};

const STATE_PILLS: Record<OutboxState, StatusPillProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  rejected: { label: 'Refused', tone: 'danger' },
  conflict: { label: 'Not applied', tone: 'danger' },
  acknowledged: { label: 'Sent', tone: 'success' },
};

interface UnsentChangeCardProps {
  change: ChangeSummary;
  nowMs: number;
}

export function UnsentChangeCard({ change, nowMs }: UnsentChangeCardProps) {
  const { timezone } = useOperation();
  const pill = STATE_PILLS[change.state];
  return (
    <ListCard
      tone={pill.tone}
      leading={<IconDisc icon={ENTITY_ICONS[change.entity]} tone="neutral" />}
      title={change.title}
      subtitle={change.subject}
      caption={`Saved ${formatRecentTime(change.createdAt, nowMs, timezone)}`}
      badge={<StatusPill {...pill} />}
    >
      {change.state !== 'pending' && <ChangeResolution change={change} />}
    </ListCard>
  );
}

function ChangeResolution({ change }: { change: ChangeSummary }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const retry = useUseCase(retryChange);
  const reapply = useUseCase(reapplyChange);
  const discard = useUseCase(discardChange);

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: `Discard this ${change.entity === 'photo' ? 'photo' : 'change'}?`,
      message: 'The office will never get it. This cannot be undone.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discard.run(change.id);
    }
  }

  return (
    <>
      <AppText variant="detail" color="danger">
        {change.errorMessage}
      </AppText>
      {change.conflictingValues.map(({ label, ownText, currentText }) => (
        <Column key={label} gap="none" style={styles.conflictingValue}>
          <AppText variant="overline" color="muted">
            {label}
          </AppText>
          <AppText variant="label">Yours: {ownText}</AppText>
          <AppText variant="detail" color="secondary">
            Now: {currentText}
          </AppText>
        </Column>
      ))}
      <EqualColumns minColumnWidth={120}>
        {change.canDiscard && (
          <Button
            variant="outlined"
            tone="danger"
            label="Discard"
            onPress={confirmDiscard}
          />
        )}
        {change.canRetry && (
          <Button label="Retry" onPress={() => retry.run(change.id)} />
        )}
        {change.canReapply && (
          <Button label="Apply again" onPress={() => reapply.run(change.id)} />
        )}
      </EqualColumns>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  conflictingValue: {
    padding: SPACING.gap,
    borderRadius: RADIUS.input,
    backgroundColor: colors.inset,
  },
}));
