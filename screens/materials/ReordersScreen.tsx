import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { IconButton } from '@/components/forms/IconButton';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { groupBySupplier, type SupplierGroup } from '@/domain/materials/purchaseOrders';
import { toReorderReference } from '@/domain/materials/reorders';
import type { Reorder } from '@/domain/materials/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import type { ScreenProps } from '@/screens/routes';

import { ReorderCard } from './ReorderCard';
import { AddReorderSheet, PlaceOrderSheet, ReorderQuantitySheet } from './reorderSheets';
import type { OpenReorderState } from './routes';
import { useReorders } from './useReorders';

const OPEN_STATES: OpenReorderState[] = ['draft', 'ordered'];

export function ReordersScreen({ navigation, route }: ScreenProps<'Reorders'>) {
  const { t } = useTranslation();
  const canEdit = useCanSubmit('markReorderOrdered');
  const shownState = route.params?.reorderState ?? 'draft';
  const reordersByState = { draft: useReorders('draft'), ordered: useReorders('ordered') };
  const [sheet, setSheet] = useSheetSubject<{ kind: 'edit' | 'discard'; reorder: Reorder }>(
    ({ reorder }, view) => view.getRecord('reorders', reorder.id)?.state === reorder.state,
  );
  const shownReorders = reordersByState[shownState];
  const groups = useRecordSelector(
    useCallback((view) => groupBySupplier(view, shownReorders), [shownReorders]),
  );
  // A company that names no suppliers gets no headings.
  const rows = groups.some((group) => group.supplier)
    ? groups.flatMap((group) => [group, ...group.reorders])
    : shownReorders;
  const [isAdding, setIsAdding] = useState(false);
  const [orderedGroup, setOrderedGroup] = useSheetSubject<SupplierGroup>(({ reorders }, view) =>
    reorders.every(({ id }) => view.getRecord('reorders', id)?.state === 'draft'),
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

  function renderRow(row: SupplierGroup | Reorder) {
    if (!('reorders' in row)) return <ReorderCard reorder={row} footer={canEdit && renderActions(row)} />;
    const action = { label: t('reorders.orderAll'), onPress: () => setOrderedGroup(row) };
    return (
      <Section
        title={row.supplier ?? t('reorders.noSupplier')}
        action={canEdit && shownState === 'draft' && action}
      />
    );
  }

  return (
    <Screen
      title={t('reorders.title')}
      isScrollable={false}
      headerActions={
        canEdit && (
          <IconButton
            variant="onBrand"
            icon={Plus}
            label={t('reorders.add')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <CardList
        data={rows}
        getItemType={(row) => ('reorders' in row ? 'heading' : 'reorder')}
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
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <EmptyState
            icon={ShoppingCart}
            title={t(`reorders.${shownState}.empty`)}
            message={t(`reorders.${shownState}.emptyHint`)}
          />
        }
      />
      {isAdding && (
        <AddReorderSheet
          onAdded={() => navigation.setParams({ reorderState: 'draft' })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {orderedGroup && <PlaceOrderSheet group={orderedGroup} onClose={() => setOrderedGroup(null)} />}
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
