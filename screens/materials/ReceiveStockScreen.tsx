import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowGroup } from '@/components/cards/Card';
import { SwitchRow } from '@/components/cards/MenuRow';
import { Button } from '@/components/forms/Button';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { FormSelectField, SelectField } from '@/components/forms/SelectField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { formatAmount } from '@/domain/materials/formatAmount';
import { positiveQuantityTextSchema } from '@/domain/materials/quantity';
import {
  findOpenReorder,
  findMainBin,
  getOutstandingQty,
  isExcessiveDelivery,
} from '@/domain/materials/stockLevels';
import type { Bin, Quantity } from '@/domain/materials/types';
import { formatNumberInput } from '@/domain/numberFormat';
import type { RecordReader } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';

import { BinScanner } from './BinScanner';
import type { MaterialRoutes } from './routes';
import { useItemOptions } from './useItems';
import { useStockDestination } from './useStockDestination';

const receiveFormSchema = z.object({ itemId: idSchema, placeId: idSchema, qty: positiveQuantityTextSchema });

const EMPTY_VALUES = { itemId: '', placeId: '', qty: '' };

function getInitialValues(reader: RecordReader, params: MaterialRoutes['ReceiveStock']) {
  if (!params) return EMPTY_VALUES;
  const { itemId, binId } = params;
  const bin = reader.getRecord('bins', binId) ?? findMainBin(reader, itemId);
  const reorder = findOpenReorder(reader, itemId);
  const qty = reorder?.state === 'ordered' ? formatNumberInput(getOutstandingQty(reorder)) : '';
  return { itemId, placeId: bin?.placeId ?? '', qty };
}

export function ReceiveStockScreen({ navigation, route: { params } }: ScreenProps<'ReceiveStock'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const itemOptions = useItemOptions();
  const form = useValidatedForm(receiveFormSchema, getInitialValues(view, params));
  const { control, handleSubmit, reset, resetField, setValue, formState } = form;
  const [itemId, placeId] = useWatch({ control, name: ['itemId', 'placeId'] });
  const [scannedBinId, setScannedBinId] = useState(params?.binId);
  const [isScanning, setIsScanning] = useState(!params);
  const [isPartOfOrder, setIsPartOfOrder] = useState(true);
  const [excessiveQty, setExcessiveQty] = useState<Quantity | null>(null);
  const item = useRecord('items', itemId);
  const { canAddBin, destination, destinationHint, placeOptions, renewBinCode } = useStockDestination(
    item,
    placeId,
    scannedBinId,
  );
  const reorder = useRecordSelector((currentView) => findOpenReorder(currentView, itemId));
  const order = reorder?.state === 'ordered' ? reorder : undefined;
  const { discardSheet, allowLeaving } = useDiscardGuard(!!formState.dirtyFields.qty);
  const [receiveStock, isSubmitting] = useOperation('receiveStock');

  function setItemId(id: string): void {
    if (id === itemId) return;
    // A prefilled quantity is that of the previous item's order.
    if (!formState.dirtyFields.qty) resetField('qty', { defaultValue: '' });
    setIsPartOfOrder(true);
    setValue('itemId', id, { shouldValidate: true });
  }

  function selectItem(id: string): void {
    setItemId(id);
    if (!placeId || !canAddBin)
      setValue('placeId', findMainBin(view, id)?.placeId ?? '', { shouldValidate: formState.isSubmitted });
    setIsScanning(false);
  }

  function selectBin(scannedBin: Bin): void {
    setItemId(scannedBin.itemId);
    setValue('placeId', scannedBin.placeId, { shouldValidate: true });
    setScannedBinId(scannedBin.id);
    setIsScanning(false);
  }

  async function submitReceipt(qty: Quantity): Promise<void> {
    const reorderId = isPartOfOrder ? order?.id : null;
    const payload = { itemId, qty, reorderId, to: destination };
    const successText = t('materials.received', { amount: formatAmount(qty, item) });
    if (!(await receiveStock(payload, { successText, localText: successText }))) return;
    reset(EMPTY_VALUES);
    renewBinCode();
    if (params) {
      allowLeaving();
      navigation.goBack();
    } else {
      // A delivery usually has several items, so the form returns to the camera.
      setIsScanning(true);
    }
  }

  const reviewReceipt = handleSubmit(({ qty }) =>
    order && isPartOfOrder && isExcessiveDelivery(order, qty) ? setExcessiveQty(qty) : submitReceipt(qty),
  );

  return (
    <Screen
      title={t('materials.receiveTitle')}
      footer={
        <Button
          icon={PackagePlus}
          label={t('materials.receive')}
          isLoading={isSubmitting}
          onPress={reviewReceipt}
        />
      }
    >
      {isScanning ? (
        <BinScanner
          hint={t('materials.scanDeliveryHint')}
          isPaused={excessiveQty !== null}
          onBin={selectBin}
          onItem={selectItem}
        />
      ) : (
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t('materials.scanBin')}
          onPress={() => setIsScanning(true)}
        />
      )}
      <SelectField
        label={t('materials.item')}
        options={itemOptions}
        value={itemId}
        error={formState.errors.itemId?.message}
        onChange={selectItem}
      />
      <FormQuantityField control={control} name="qty" label={t('materials.quantity')} unit={item?.unit} />
      <FormSelectField
        control={control}
        name="placeId"
        label={t('materials.place')}
        options={placeOptions}
        hint={destinationHint}
      />
      {order && (
        <RowGroup>
          <SwitchRow
            icon={Truck}
            label={t('materials.againstOrder')}
            detail={t('reorders.expected', { amount: formatAmount(getOutstandingQty(order), item) })}
            value={isPartOfOrder}
            onChange={setIsPartOfOrder}
          />
        </RowGroup>
      )}
      {excessiveQty !== null && (
        <ConfirmSheet
          icon={Truck}
          tone="warning"
          title={t('materials.excessTitle', { amount: formatAmount(excessiveQty, item) })}
          subtitle={item?.name}
          message={t('materials.excessHint', {
            amount: formatAmount(order ? getOutstandingQty(order) : 0, item),
          })}
          confirmLabel={t('materials.receiveAnyway')}
          onConfirm={() => submitReceipt(excessiveQty)}
          onClose={() => setExcessiveQty(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
