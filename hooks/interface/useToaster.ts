import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastMessage {
  tone: 'success' | 'warning' | 'danger' | 'info';
  text: string;
  action?: { label: string; onPress(): void };
}

export type PushToast = (message: ToastMessage) => void;

export const ToasterContext = createContext<PushToast | null>(null);

export function useToaster(): PushToast {
  return useRequiredContext(ToasterContext, 'ToasterContext');
}
