import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../components/ui/overlays/DialogProvider';

/**
 * Asks before the back button, Android's back or the iOS swipe drops unsaved changes.
 * Returns a function that lifts the guard, for use after a save.
 */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  discardChanges?: () => Promise<unknown>,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLiftedRef.current) {
      const isConfirmed = await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      await discardChanges?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLiftedRef.current = true;
  };
}
