import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Card, Column, IconButton, Row } from '../ui';

interface MapItemCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  badge?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

/** Describes the selected item. It shrinks and scrolls where its parent is too short. */
export function MapItemCard({
  title,
  subtitle,
  leading,
  badge,
  onClose,
  children,
}: MapItemCardProps) {
  return (
    <Card isFloating style={styles.card}>
      <ScrollView
        role="group"
        aria-label={title}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Row style={styles.header}>
          {leading}
          <Column isFlexible>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
          </Column>
          <Row gap="none">
            {badge}
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </Row>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0 },
  content: { gap: SPACING.xs, padding: SPACING.gap, paddingTop: SPACING.xs },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
});
