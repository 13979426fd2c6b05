import type { PropsWithChildren } from 'react';

import type { DialogProps } from '@/console/src/hooks/useDialog';
import { PendingReport } from '@/console/src/pages/reports/PendingReport';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useLatch } from '@/hooks/interface/useLatch';

import { Dialog, useFocusReturn } from './Dialog';

/** Stays true, because a later catch-up can start another backfill, which must not discard a form or a selection. */
function useHasLoadedHistory(): boolean {
  return useLatch(useHistoryLoad().isComplete);
}

function PendingHistory() {
  return <PendingReport loads={[useHistoryLoad()]} />;
}

/** Mounts `children` once the records that load behind the screens are complete. */
export function HistoryGate({ children }: PropsWithChildren) {
  return useHasLoadedHistory() ? children : <PendingHistory />;
}

/** As `HistoryGate`, for a dialog that takes initial values or a decision from those records. */
export function HistoryDialogGate({
  children,
  ...dialogProps
}: PropsWithChildren<DialogProps & { title: string }>) {
  // The focused element is gone by the time that `children` replace the pending dialog.
  useFocusReturn();
  if (useHasLoadedHistory()) return children;
  return (
    <Dialog {...dialogProps}>
      <PendingHistory />
    </Dialog>
  );
}
