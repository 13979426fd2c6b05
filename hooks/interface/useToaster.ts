import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastMessage {
  tone: 'success' | 'warning' | 'danger' | 'info';
  text: string;
  action?: { label: string; onPress(): void };
  /** Waits for the result of the user's own action, which may offer Undo, instead of replacing it. */
  isLowPriority?: boolean;
  /** If it resolves while this toast is shown, its message replaces the toast. Null only dismisses it. */
  replacement?: Promise<ToastMessage | null>;
}

export type PushToast = (message: ToastMessage) => void;

export const ToasterContext = createContext<PushToast | null>(null);

export function useToaster(): PushToast {
  return useRequiredContext(ToasterContext, 'ToasterContext');
}
