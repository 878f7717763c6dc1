import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { IconDisc } from '../feedback/EmptyState';
import type { IconName } from '../Icon';
import { FooterButton } from '../layout/ScreenFooter';
import { Row } from '../layout/Stack';
import { ModalFrame } from './ModalFrame';

export interface ConfirmOptions {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  /** null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: ConfirmOptions & { onClose(isConfirmed: boolean): void }) {
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <ModalFrame
      label={title}
      placement="center"
      onDismiss={() => onClose(false)}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {icon && <IconDisc icon={icon} tone={tone} size={48} />}
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText color="secondary">{message}</AppText> : null}
      </ScrollView>
      <Row canWrap style={styles.actions}>
        {cancelLabel !== null && (
          <FooterButton
            variant="outlined"
            label={cancelLabel}
            onPress={() => onClose(false)}
          />
        )}
        <FooterButton
          tone={tone}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />
      </Row>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
