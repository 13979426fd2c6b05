import { use } from 'react';

import { IsCoveredContext } from '@/components/sheets/SheetHost';

import { MessageRow } from './MessageRow';
import { CurrentToastContext } from './Toaster';

/** The current toast, for a `StatusArea`. Under a sheet it renders nothing, because the sheet shows it. */
export function Toast() {
  const toast = use(CurrentToastContext);
  if (!toast || use(IsCoveredContext)) return null;
  const { tone, text, action, isLowPriority, onDismiss } = toast;
  return (
    <MessageRow tone={tone} text={text} isTruncated={isLowPriority} action={action} onDismiss={onDismiss} />
  );
}
