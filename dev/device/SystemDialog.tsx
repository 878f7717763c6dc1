import type { ReactNode, SyntheticEvent } from 'react';

interface SystemDialogProps {
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  colorScheme?: 'light' | 'dark';
  children?: ReactNode;
  onCancel(): void;
  onConfirm(): void;
}

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();
// A native dialog is outside the app's view tree, so its events must not reach the app's handlers.
const stopPropagation = (event: SyntheticEvent) => event.stopPropagation();

/** A modal dialog of the simulated operating system. */
export function SystemDialog({
  title,
  cancelLabel,
  confirmLabel,
  colorScheme,
  children,
  onCancel,
  onConfirm,
}: SystemDialogProps) {
  return (
    <dialog
      ref={showModal}
      className="system-dialog"
      style={{ colorScheme }}
      aria-label={title}
      onCancel={onCancel}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <h2>{title}</h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}
