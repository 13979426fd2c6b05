import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { FormSelectField } from '@/components/forms/SelectField';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { toOrderPayload, type SupplierGroup } from '@/domain/materials/purchaseOrders';
import { positiveQuantityTextSchema } from '@/domain/materials/quantity';
import { reorderFormSchema, toReorderReference } from '@/domain/materials/reorders';
import { findOpenReorder } from '@/domain/materials/stockLevels';
import type { Quantity, Reorder } from '@/domain/materials/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { QuantitySheet } from './QuantitySheet';
import { useItemOptions } from './useItems';

export function AddReorderSheet({ onAdded, onClose }: { onAdded(): void; onClose(): void }) {
  const { t } = useTranslation();
  const itemOptions = useItemOptions();
  const options = useRecordSelector(
    useCallback((view) => itemOptions.filter(({ id }) => !findOpenReorder(view, id)), [itemOptions]),
  );
  const { control, handleSubmit } = useValidatedForm(reorderFormSchema, { itemId: '', qty: '' });
  const item = useRecord('items', useWatch({ control, name: 'itemId' }));
  const [addReorder, isSubmitting] = useOperation('addReorder');

  const submitReorder = handleSubmit(async (values) => {
    if (!(await addReorder(values))) return;
    onClose();
    onAdded();
  });

  return (
    <Sheet icon={ShoppingCart} title={t('reorders.add')} onClose={onClose}>
      <FormSelectField
        control={control}
        name="itemId"
        label={t('materials.item')}
        hint={t('reorders.addHint')}
        options={options}
      />
      <FormQuantityField control={control} name="qty" label={t('materials.quantity')} unit={item?.unit} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submitReorder} />
    </Sheet>
  );
}

export function ReorderQuantitySheet({ reorder, onClose }: { reorder: Reorder; onClose(): void }) {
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

export function PlaceOrderSheet({ group, onClose }: { group: SupplierGroup; onClose(): void }) {
  const { t } = useTranslation();
  const [placeOrder] = useOperation('placeOrder');
  const payload = toOrderPayload(group);
  return (
    <ConfirmSheet
      icon={ShoppingCart}
      title={t('reorders.orderTitle', { count: payload.lines.length })}
      subtitle={group.supplier ?? undefined}
      message={t('reorders.orderHint')}
      confirmLabel={t('reorders.createOrder')}
      onConfirm={() => placeOrder(payload, { successText: t('reorders.markedOrdered') })}
      onClose={onClose}
    />
  );
}
