import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { spacing } from '@/components/theme/tokens';
import { MAX_COUNTED_BIN_COUNT } from '@/domain/materials/countStock';
import { quantityTextSchema } from '@/domain/materials/quantity';
import type { Bin, Quantity } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useAppDispatch, useAppSelector } from '@/hooks/useInterfaceStore';
import { removeCountedBins, setCountedBin, type CountedBin } from '@/redux/slices/stockCountDraftSlice';
import type { ScreenProps } from '@/screens/routes';

import { BinScanner } from './BinScanner';
import { CountedBinCard } from './CountedBinCard';
import { QuantitySheet } from './QuantitySheet';

function createCountedBin({ id, balance, changedAt }: Bin, countedQty: Quantity): CountedBin {
  return { id, countedQty, enteredAt: Date.now(), seenBalance: balance, seenChangedAt: changedAt };
}

function toCountLine({ id, countedQty, enteredAt, seenChangedAt }: CountedBin) {
  return { binId: id, countedQty, seenChangedAt, ageMs: Math.max(0, Date.now() - enteredAt) };
}

/** The counted bins are a stored draft, so leaving the screen or the app loses none. */
export function CountStockScreen({ navigation, route }: ScreenProps<'CountStock'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const countedBins = useAppSelector((state) => state.stockCountDraft.countedBins);
  const [openBinId, setOpenBinId] = useState(route.params?.binId);
  const openBin = useRecord('bins', openBinId);
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, openBin?.placeId ?? null));
  const [countStock, isSubmitting] = useOperation('countStock');
  const openEntry = countedBins.find(({ id }) => id === openBinId);
  const isFull = countedBins.length >= MAX_COUNTED_BIN_COUNT;

  function saveQuantity(bin: Bin, countedQty: Quantity): void {
    dispatch(setCountedBin(createCountedBin(bin, countedQty)));
    setOpenBinId(undefined);
  }

  async function submitCount(): Promise<void> {
    const successText = t('stockCount.submitted', { count: countedBins.length });
    if (!(await countStock({ lines: countedBins.map(toCountLine) }, { successText, localText: successText })))
      return;
    dispatch(removeCountedBins(countedBins.map(({ id }) => id)));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('stockCount.title')}
      subtitle={countedBins.length > 0 ? t('stockCount.submitted', { count: countedBins.length }) : undefined}
      isScrollable={false}
      footer={
        <Button
          icon={ListChecks}
          label={t('stockCount.submit')}
          isDisabled={countedBins.length === 0}
          isLoading={isSubmitting}
          onPress={submitCount}
        />
      }
    >
      <View style={styles.scanner}>
        <BinScanner
          hint={t('materials.scanBinHint')}
          isPaused={!!openBin}
          getErrorText={() => (isFull ? t('stockCount.full', { maximum: MAX_COUNTED_BIN_COUNT }) : null)}
          onBin={(bin) => setOpenBinId(bin.id)}
        />
      </View>
      <CardList
        data={countedBins}
        renderItem={({ item }) => <CountedBinCard countedBin={item} onPress={() => setOpenBinId(item.id)} />}
        ListEmptyComponent={
          <EmptyState icon={ListChecks} title={t('stockCount.empty')} message={t('stockCount.emptyHint')} />
        }
      />
      {openBin && (
        <QuantitySheet
          key={openBin.id}
          itemId={openBin.itemId}
          subtitle={placeLabel}
          label={t('stockCount.counted')}
          schema={quantityTextSchema}
          notice={
            openEntry && openEntry.seenBalance !== openBin.balance ? t('stockCount.movedSince') : undefined
          }
          initialQty={openEntry?.countedQty}
          onSave={(countedQty) => saveQuantity(openBin, countedQty)}
          onClose={() => setOpenBinId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ scanner: { padding: spacing.gutter, paddingBottom: 0 } });
