import { Pencil, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import type { OpenDialog } from '@/console/src/hooks/useDialog';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import type { RowAction } from '@/console/src/tables/RowMenu';
import type { Item } from '@/domain/materials/types';

import { BinDialog } from './BinDialog';
import { ItemDialog } from './ItemDialog';

/** Returns a function that lists the actions of an item, for its row and its page. */
export function useItemActions(openDialog: OpenDialog): (item: Item) => RowAction[] {
  const { t } = useTranslation();
  const listRemovalActions = useRemovalActions(openDialog);
  return (item) => [
    {
      label: t('common.edit'),
      icon: Pencil,
      onSelect: () => openDialog((props) => <ItemDialog item={item} {...props} />),
    },
    {
      label: t('console.bins.add'),
      icon: Plus,
      onSelect: () => openDialog((props) => <BinDialog itemId={item.id} {...props} />),
    },
    ...listRemovalActions('items', [item.id]),
  ];
}
