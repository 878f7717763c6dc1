import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SIZES, SPACING } from '../../../theme';
import { Button, type ButtonProps } from '../Button';
import { Row } from './Stack';

export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(SPACING.gap, useSafeAreaInsets().bottom);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Row canWrap style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

/** A 52 px button that shares the footer's width with its siblings. */
export function FooterButton({ style, ...buttonProps }: ButtonProps) {
  const styles = useStyles();
  return (
    <Button size="large" {...buttonProps} style={[styles.button, style]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    alignItems: 'center',
    paddingTop: SPACING.gap,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actions: {
    width: '100%',
    maxWidth: SIZES.readableWidth,
    paddingHorizontal: SPACING.md,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
