import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import { AppText, Card, Column, IconButton, Logo, Screen } from '../ui';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  onBack?(): void;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  onBack,
  children,
}: AuthLayoutProps) {
  return (
    <Screen>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <Column gap="lg" justify="center" style={styles.content}>
        <Column gap="xs" align="center">
          <Logo size={onBack ? 64 : 84} />
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'display'}
            align="center"
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText variant="detail" color="muted" align="center">
            {subtitle}
          </AppText>
        </Column>
        <Card>{children}</Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: -SPACING.gap },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.dialogWidth,
    paddingBottom: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
});
