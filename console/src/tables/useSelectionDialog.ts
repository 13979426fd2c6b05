import type { ReactNode } from 'react';

import { useDialog, type OpenDialog } from '@/console/src/hooks/useDialog';

/**
 * As `useDialog`, for the actions of a table's selection. Moved or removed rows can leave the table, where they must
 * not stay selected unseen, so closing the dialog calls `onClear` unless `isSelectionCurrent` holds.
 */
export function useSelectionDialog(
  isSelectionCurrent: () => boolean,
  onClear: () => void,
): [dialog: ReactNode, openDialog: OpenDialog] {
  const [dialog, openDialog] = useDialog();
  return [
    dialog,
    (renderDialog) =>
      openDialog(({ onClose }) =>
        renderDialog({ onClose: () => (isSelectionCurrent() ? onClose() : onClear()) }),
      ),
  ];
}
