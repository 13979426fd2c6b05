import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { positiveQuantityTextSchema } from '@/domain/materials/quantity';
import { toReorderReference } from '@/domain/materials/reorders';
import type { Quantity, Reorder } from '@/domain/materials/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import type { ScreenProps } from '@/screens/routes';

import { QuantitySheet } from './QuantitySheet';
import { ReorderCard } from './ReorderCard';
import type { OpenReorderState } from './routes';
import { useReorders } from './useReorders';

const OPEN_STATES: OpenReorderState[] = ['draft', 'ordered'];

function ReorderQuantitySheet({ reorder, onClose }: { reorder: Reorder; onClose(): void }) {
  const { t } = useTranslation();
  const [setReorderQty] = useOperation('setReorderQty');
  const prepareEdit = useRecordEdit('reorders', reorder);

  async function saveQuantity(qty: Quantity): Promise<void> {
    const edit = prepareEdit({ qty });
    if (edit && (await setReorderQty({ ...toReorderReference(reorder), ...edit }))) onClose();
  }

  return (
    <QuantitySheet
      itemId={reorder.itemId}
      label={t('materials.quantity')}
      schema={positiveQuantityTextSchema}
      initialQty={reorder.qty}
      onSave={saveQuantity}
      onClose={onClose}
    />
  );
}

export function ReordersScreen({ navigation, route }: ScreenProps<'Reorders'>) {
  const { t } = useTranslation();
  const canEdit = useCanSubmit('markReorderOrdered');
  const shownState = route.params?.reorderState ?? 'draft';
  const reordersByState = { draft: useReorders('draft'), ordered: useReorders('ordered') };
  const [sheet, setSheet] = useSheetSubject<{ kind: 'edit' | 'discard'; reorder: Reorder }>(
    ({ reorder }, view) => view.getRecord('reorders', reorder.id)?.state === reorder.state,
  );
  const sheetItem = useRecord('items', sheet?.reorder.itemId);
  const [markOrdered] = useOperation('markReorderOrdered');
  const [discardReorder] = useOperation('discardReorder');
  const closeSheet = () => setSheet(null);

  function renderActions(reorder: Reorder) {
    const { itemId, qty } = reorder;
    const order = { ...toReorderReference(reorder), qty };
    const isDraft = reorder.state === 'draft';
    return (
      <Row gap="sm">
        <IconButton
          icon={Trash}
          label={t('common.discard')}
          onPress={() => setSheet({ kind: 'discard', reorder })}
        />
        {isDraft && (
          <IconButton
            icon={Pencil}
            label={t('reorders.editQuantity')}
            onPress={() => setSheet({ kind: 'edit', reorder })}
          />
        )}
        <Column isFlexible>
          <Button
            isCompact
            label={t(isDraft ? 'reorders.markOrdered' : 'materials.receive')}
            onPress={() =>
              isDraft
                ? markOrdered(order, { successText: t('reorders.markedOrdered') })
                : navigation.navigate('ReceiveStock', { itemId })
            }
          />
        </Column>
      </Row>
    );
  }

  return (
    <Screen title={t('reorders.title')} isScrollable={false}>
      <CardList
        data={reordersByState[shownState]}
        ListHeaderComponent={
          <ChoiceGroup
            layout="chip"
            label={t('reorders.title')}
            options={OPEN_STATES.map((id) => ({
              id,
              label: `${t(`reorders.${id}.filter`)} · ${reordersByState[id].length}`,
            }))}
            value={shownState}
            onChange={(reorderState) => navigation.setParams({ reorderState })}
          />
        }
        renderItem={({ item }) => <ReorderCard reorder={item} footer={canEdit && renderActions(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon={ShoppingCart}
            title={t(`reorders.${shownState}.empty`)}
            message={t(`reorders.${shownState}.emptyHint`)}
          />
        }
      />
      {sheet?.kind === 'edit' && <ReorderQuantitySheet reorder={sheet.reorder} onClose={closeSheet} />}
      {sheet?.kind === 'discard' && (
        <ConfirmSheet
          title={t('reorders.discardTitle')}
          subtitle={sheetItem?.name}
          message={t('reorders.discardHint')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => discardReorder(toReorderReference(sheet.reorder))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
