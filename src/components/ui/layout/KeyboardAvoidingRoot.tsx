import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { createThemedStyles } from '../../../theme';
import { SafeAreaOverride } from './SafeAreaOverride';
import { Column } from './Stack';

/**
 * Shrinks the whole app to the space above the keyboard. Neither iOS nor edge-to-edge Android
 * resizes the window, and only at the root does KeyboardAvoidingView need no vertical offset.
 */
export function KeyboardAvoidingRoot({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <SafeAreaOverride bottom={isKeyboardVisible ? 0 : undefined}>
        <Column isFlexible gap="none">
          {children}
        </Column>
      </SafeAreaOverride>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
