import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { ModalFrame } from './ModalFrame';

interface SheetProps {
  title: string;
  subtitle?: string;
  onDismiss(): void;
  /** Holds FooterButtons. */
  footer?: ReactNode;
  /** Set to false for a list, which then gets the full height without padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a tablet, open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  footer,
  isScrollable = true,
  children,
}: SheetProps) {
  return (
    <ModalFrame
      label={title}
      placement={useIsTablet() ? 'center' : 'bottom'}
      isTall={!isScrollable}
      onDismiss={onDismiss}
    >
      <Row align="flex-start" style={styles.header}>
        <Column isFlexible gap="xs" style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <IconButton icon="close" label="Close" onPress={onDismiss} />
      </Row>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <Column isFlexible gap="sm">
          {children}
        </Column>
      )}
      {footer ? (
        <Row canWrap style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm },
  titles: { padding: SPACING.sm },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.md,
    paddingTop: 2,
    paddingBottom: SPACING.md,
  },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
