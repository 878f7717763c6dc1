import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { Column } from '../layout/Stack';

export interface InputMessageProps {
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
}

interface InputFrameProps extends InputMessageProps {
  isFocused?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

/** The outline of an input, and the message under it. */
export function InputFrame({
  isFocused = false,
  disabled = false,
  error,
  hint,
  children,
}: InputFrameProps) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View
        style={[
          styles.frame,
          disabled && styles.disabled,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      <InputMessage error={error} hint={hint} />
    </Column>
  );
}

export function InputMessage({ error, hint }: InputMessageProps) {
  const styles = useStyles();
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant={error ? 'detail' : 'caption'}
      color={error ? 'danger' : 'muted'}
      style={styles.message}
    >
      {error ?? hint}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
  },
  disabled: { backgroundColor: colors.inset, borderColor: colors.border },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  message: { paddingHorizontal: SPACING.xs },
}));
