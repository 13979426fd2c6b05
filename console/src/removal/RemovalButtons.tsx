import { useDialog } from '@/console/src/hooks/useDialog';

import { ActionButton } from './ActionButton';
import type { RemovalSubject } from './RemovalDialog';
import { useRemovalActions } from './useRemovalActions';

/** The clean-up actions of a table's selection. */
export function RemovalButtons({ collection, ids }: RemovalSubject) {
  const [dialog, openDialog] = useDialog();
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
