import { createContext, useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToasterContext, type ToastMessage } from '@/hooks/interface/useToaster';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export const CurrentToastContext = createContext<(ToastMessage & { onDismiss(): void }) | null>(null);

/** Returns the toast on show, followed by at most one that waits. */
function enqueueToast([current]: ToastMessage[], message: ToastMessage): ToastMessage[] {
  return message.isLowPriority && current && !current.isLowPriority ? [current, message] : [message];
}

/** Holds the current toast, which the top screen or sheet shows with `Toast`. */
export function Toaster({ children }: PropsWithChildren) {
  const [[message], setQueue] = useState<ToastMessage[]>([]);
  const pushToast = useCallback((next: ToastMessage) => setQueue((queue) => enqueueToast(queue, next)), []);
  const toast = useMemo(
    () =>
      message
        ? { ...message, onDismiss: () => setQueue((queue) => queue.filter((other) => other !== message)) }
        : null,
    [message],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(toast.onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => {
    void message?.replacement?.then((replacement) =>
      setQueue((queue) => queue.flatMap((other) => (other === message ? (replacement ?? []) : other))),
    );
  }, [message]);

  return (
    <ToasterContext value={pushToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToasterContext>
  );
}
