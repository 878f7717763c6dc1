import { useCallback, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { createRequiredContext } from '../../../context/createRequiredContext';
import { Column } from '../layout/Stack';

/** Marks a modal as open, and returns the function that marks it closed. */
type RegisterModal = () => () => void;

const [ModalHostContext, useRegisterModal] =
  createRequiredContext<RegisterModal>('ModalHostContext');
export { useRegisterModal };

/**
 * Draws modals above `children`, which screen readers skip meanwhile. They are portals because iOS
 * refuses to present a native Modal, the camera or the share sheet while another is open or closing.
 */
export function ModalHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);
  return (
    <ModalHostContext value={registerModal}>
      <Portal.Host>
        <Column
          isFlexible
          gap="none"
          collapsable={false}
          aria-hidden={openCount > 0}
        >
          {children}
        </Column>
      </Portal.Host>
    </ModalHostContext>
  );
}
