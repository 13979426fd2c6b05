import { ActionButton } from '@/console/src/components/ActionButton';
import { useSelectionDialog } from '@/console/src/tables/useSelectionDialog';
import { useRecordView } from '@/hooks/data/useRecords';

import type { RemovalSubject } from './RemovalDialog';
import { useRemovalActions } from './useRemovalActions';

/** The clean-up actions of a table's selection. */
export function RemovalButtons({ collection, ids, onClear }: RemovalSubject & { onClear(): void }) {
  const view = useRecordView();
  const [dialog, openDialog] = useSelectionDialog(
    () => ids.every((id) => view.getRecord(collection, id)),
    onClear,
  );
  const actions = useRemovalActions(openDialog)(collection, ids);
  return (
    <>
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} />
      ))}
      {dialog}
    </>
  );
}
