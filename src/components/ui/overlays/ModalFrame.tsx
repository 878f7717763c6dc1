import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../../theme';
import { EntranceView } from './EntranceView';
import { useRegisterModal } from './ModalHost';

interface ModalFrameProps {
  label: string;
  placement: 'center' | 'bottom';
  /** Takes all the available height, so the panel does not jump as its content changes. */
  isTall?: boolean;
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** A modal panel that is open for as long as it is mounted. */
export function ModalFrame(props: ModalFrameProps) {
  const registerModal = useRegisterModal();
  useAndroidBack(props.onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerModal();
  }, [registerModal]);

  return (
    <Portal>
      <ModalPanel {...props} />
    </Portal>
  );
}

function ModalPanel({
  label,
  placement,
  isTall = false,
  onDismiss,
  children,
}: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';
  const bottomSpace = isCentered
    ? { marginBottom: insets.bottom + SPACING.md }
    : { paddingBottom: insets.bottom };
  return (
    <View style={[styles.overlay, isCentered && styles.centeredOverlay]}>
      <EntranceView aria-hidden style={StyleSheet.absoluteFill}>
        <Pressable tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
      </EntranceView>
      <EntranceView
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        offsetY={isCentered ? SPACING.sm : SPACING.xxl}
        style={[
          styles.panel,
          isCentered && styles.centeredPanel,
          isTall && styles.tallPanel,
          { marginTop: insets.top + SPACING.md },
          bottomSpace,
        ]}
      >
        {children}
      </EntranceView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredOverlay: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
    boxShadow: floatingShadow,
  },
  centeredPanel: {
    maxWidth: SIZES.dialogWidth,
    maxHeight: 680,
    borderRadius: RADIUS.section,
  },
  tallPanel: { flex: 1 },
}));
