import { useState, type ReactNode } from 'react';

export interface DialogProps {
  onClose(): void;
}

export type OpenDialog = (renderDialog: (props: DialogProps) => ReactNode) => void;

/** Returns the page's open dialog and a function that opens one. Each opening starts with fresh state. */
export function useDialog(): [dialog: ReactNode, openDialog: OpenDialog] {
  const [dialog, setDialog] = useState<ReactNode>(null);
  return [dialog, (renderDialog) => setDialog(renderDialog({ onClose: () => setDialog(null) }))];
}
