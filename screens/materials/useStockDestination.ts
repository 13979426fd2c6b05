import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { formatAmount } from '@/domain/materials/formatAmount';
import { toBinReference, type StockDestination } from '@/domain/materials/stockMoves';
import type { Item } from '@/domain/materials/types';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useRecordQuery } from '@/hooks/data/useRecords';
import { createLabelCode } from '@/services/labelCodes';

/** Resolves `placeId` to a bin of `item` there, preferring the scanned one, or else to a new bin. */
export function useStockDestination(item: Item | undefined, placeId: string, scannedBinId?: string) {
  const { t } = useTranslation();
  // A constant code gives both taps of a double tap the same payload, so `useOperation` drops the second.
  const [qrCode, setQrCode] = useState(createLabelCode);
  const itemBins = useRecordQuery('bins', 'itemId', item?.id ?? '');
  // The label code of a new bin counts as free text.
  const canAddBin = useAcceptsUserContent();
  const placeOptions = usePlaceOptions();
  const placeBins = itemBins.filter((bin) => bin.placeId === placeId);
  const bin = placeBins.find(({ id }) => id === scannedBinId) ?? placeBins[0];
  const destination: StockDestination = bin ? toBinReference(bin) : { placeId, qrCode };
  const hint = bin
    ? t('materials.available', { amount: formatAmount(bin.balance, item) })
    : t('materials.newBinHint');
  return {
    canAddBin,
    destination,
    placeOptions: canAddBin
      ? placeOptions
      : placeOptions.filter(({ id }) => itemBins.some((itemBin) => itemBin.placeId === id)),
    destinationHint: item && placeId ? hint : undefined,
    /** Call it after a submission, so that the next new bin gets another code. */
    renewBinCode: () => setQrCode(createLabelCode()),
  };
}
