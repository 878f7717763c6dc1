import { useCallback, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../../context/createRequiredContext';
import type { NoticeBannerProps } from '../feedback/NoticeBanner';
import { TransientBanner } from './TransientBanner';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;

type ToastOptions = Pick<
  NoticeBannerProps,
  'message' | 'tone' | 'icon' | 'actionLabel' | 'onAction'
>;

const [ToastContext, useToast] =
  createRequiredContext<(options: ToastOptions) => void>('ToastContext');
export { useToast };

/** Shows one toast at a time; a new one replaces it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions & { id: number }>();
  const showToast = useCallback(
    (options: ToastOptions) =>
      setToast(previous => ({ ...options, id: (previous?.id ?? 0) + 1 })),
    [],
  );
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast key={toast.id} {...toast} onClose={() => setToast(undefined)} />
      )}
    </ToastContext>
  );
}

function Toast({
  tone = 'success',
  onAction,
  onClose,
  ...bannerProps
}: ToastOptions & { onClose(): void }) {
  const needsAttention = tone !== 'success' || onAction !== undefined;
  return (
    <TransientBanner
      {...bannerProps}
      edge="bottom"
      tone={tone}
      durationMs={needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS}
      onExpire={onClose}
      onDismiss={onAction && onClose}
      onAction={
        onAction &&
        (() => {
          onClose();
          onAction();
        })
      }
    />
  );
}
