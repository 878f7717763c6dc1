import { Fragment, useCallback, useRef, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../../context/createRequiredContext';
import { ActionSheet, type ActionSheetOptions } from './ActionSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { ModalHost } from './ModalHost';

/** Mounts the rendered Sheet or dialog until it calls `close`, and resolves with the result. */
type ShowDialog = <Result>(
  renderDialog: (close: (result: Result) => void) => ReactNode,
) => Promise<Result>;

const [DialogContext, useDialog] =
  createRequiredContext<ShowDialog>('DialogContext');
export { useDialog };

export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialogs, setDialogs] = useState<{ id: number; content: ReactNode }[]>(
    [],
  );
  const nextIdRef = useRef(0);

  const showDialog = useCallback<ShowDialog>(
    renderDialog =>
      new Promise(resolve => {
        const id = nextIdRef.current++;
        const content = renderDialog(result => {
          setDialogs(current => current.filter(dialog => dialog.id !== id));
          resolve(result);
        });
        setDialogs(current => [...current, { id, content }]);
      }),
    [],
  );

  return (
    <DialogContext value={showDialog}>
      <ModalHost>
        {children}
        {dialogs.map(({ id, content }) => (
          <Fragment key={id}>{content}</Fragment>
        ))}
      </ModalHost>
    </DialogContext>
  );
}

/** The returned function resolves true when the user confirms. */
export function useConfirm() {
  const showDialog = useDialog();
  return useCallback(
    (options: ConfirmOptions) =>
      showDialog<boolean>(close => (
        <ConfirmDialog {...options} onClose={close} />
      )),
    [showDialog],
  );
}

/** The returned function resolves with the chosen action's value, or null when dismissed. */
export function useActionSheet() {
  const showDialog = useDialog();
  return useCallback(
    <const Value,>(options: ActionSheetOptions<Value>) =>
      showDialog<Value | null>(close => (
        <ActionSheet {...options} onClose={close} />
      )),
    [showDialog],
  );
}
