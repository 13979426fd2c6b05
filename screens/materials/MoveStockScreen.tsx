import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/forms/Button';
import { FormQuantityField } from '@/components/forms/QuantityField';
import { FormSelectField, SelectField } from '@/components/forms/SelectField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { formatAmount } from '@/domain/materials/formatAmount';
import { positiveQuantityTextSchema } from '@/domain/materials/quantity';
import { findMainBin, listItemBins } from '@/domain/materials/stockLevels';
import { toStockSource } from '@/domain/materials/stockMoves';
import type { Bin } from '@/domain/materials/types';
import { idSchema } from '@/domain/schemas';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';

import { BinScanner } from './BinScanner';
import { useItemOptions } from './useItems';
import { useStockDestination } from './useStockDestination';
import { useStockFailure } from './useStockFailure';

const moveFormSchema = z.object({
  itemId: idSchema,
  fromBinId: idSchema,
  toPlaceId: idSchema,
  qty: positiveQuantityTextSchema,
});

const EMPTY_VALUES = { itemId: '', fromBinId: '', toPlaceId: '', qty: '' };

export function MoveStockScreen({ navigation, route: { params } }: ScreenProps<'MoveStock'>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const itemOptions = useItemOptions();
  const initialBin = useRecord('bins', params?.binId);
  const { control, handleSubmit, reset, setValue, setError, formState } = useValidatedForm(moveFormSchema, {
    ...EMPTY_VALUES,
    ...(initialBin && { itemId: initialBin.itemId, fromBinId: initialBin.id }),
  });
  const [itemId, fromBinId, toPlaceId] = useWatch({ control, name: ['itemId', 'fromBinId', 'toPlaceId'] });
  const [scannedToBinId, setScannedToBinId] = useState<string>();
  const item = useRecord('items', itemId);
  const bins = useRecordSelector((currentView) => listItemBins(currentView, itemId));
  const fromBin = bins.find((bin) => bin.id === fromBinId);
  const { canAddBin, destination, destinationHint, placeOptions, renewBinCode } = useStockDestination(
    item,
    toPlaceId,
    scannedToBinId,
  );
  const { discardSheet, allowLeaving } = useDiscardGuard(!!formState.dirtyFields.qty);
  const [moveStock, isSubmitting] = useOperation('moveStock');
  const showFailure = useStockFailure(setError);

  function selectSource(sourceItemId: string, binId = ''): void {
    setValue('itemId', sourceItemId, { shouldValidate: formState.isSubmitted });
    setValue('fromBinId', binId, { shouldValidate: formState.isSubmitted });
    if (!canAddBin) setValue('toPlaceId', '');
  }

  function selectItem(id: string): void {
    selectSource(id, findMainBin(view, id)?.id);
  }

  function getErrorText(bin: Bin): string | null {
    if (!fromBin) return null;
    if (bin.id === fromBin.id) return t('errors.same_bin');
    return bin.itemId === itemId ? null : t('errors.bin_holds_other_item');
  }

  function selectBin(bin: Bin): void {
    if (!fromBin) return selectSource(bin.itemId, bin.id);
    setValue('toPlaceId', bin.placeId, { shouldValidate: true });
    setScannedToBinId(bin.id);
  }

  function clearBins(): void {
    selectSource('');
    setValue('toPlaceId', '');
  }

  const submitMove = handleSubmit(async ({ qty }) => {
    if (!fromBin) return;
    const payload = { qty, from: toStockSource(fromBin), to: destination };
    const successText = t('materials.moved', { amount: formatAmount(qty, item) });
    if (!(await moveStock(payload, { successText, localText: successText, onFailure: showFailure }))) return;
    reset(EMPTY_VALUES);
    renewBinCode();
    if (!params) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('materials.moveTitle')}
      footer={
        <Button
          icon={ArrowRightLeft}
          label={t('materials.move')}
          isLoading={isSubmitting}
          onPress={submitMove}
        />
      }
    >
      {fromBin && toPlaceId ? (
        <Button
          variant="secondary"
          icon={ScanLine}
          label={t('materials.scanOtherBins')}
          onPress={clearBins}
        />
      ) : (
        <BinScanner
          hint={t(fromBin ? 'materials.scanDestinationHint' : 'materials.scanSourceHint')}
          getErrorText={getErrorText}
          onBin={selectBin}
          onItem={fromBin ? undefined : selectItem}
        />
      )}
      <SelectField
        label={t('materials.item')}
        options={itemOptions}
        value={itemId}
        error={formState.errors.itemId?.message}
        onChange={selectItem}
      />
      {item && (
        <FormSelectField
          control={control}
          name="fromBinId"
          label={t('materials.from')}
          options={bins.map(({ id, placeLabel, balance }) => ({
            id,
            label: placeLabel,
            detail: formatAmount(balance, item),
          }))}
          hint={fromBin && t('materials.available', { amount: formatAmount(fromBin.balance, item) })}
        />
      )}
      <FormSelectField
        control={control}
        name="toPlaceId"
        label={t('materials.to')}
        options={placeOptions}
        hint={destinationHint}
      />
      <FormQuantityField control={control} name="qty" label={t('materials.quantity')} unit={item?.unit} />
      {discardSheet}
    </Screen>
  );
}
