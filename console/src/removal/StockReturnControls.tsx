import { Button, Group } from '@mantine/core';
import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { createRandomCode } from '@/console/src/randomCodes';
import { toBinReference, toStockSource } from '@/domain/materials/stockMoves';
import type { Bin } from '@/domain/materials/types';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

/** Empties the `bins` of the place `placeId` into a warehouse: each into its item's bin there, or into a new one. */
export function StockReturnControls({ placeId, bins }: { placeId: string; bins: readonly Bin[] }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [moveStock, isSubmitting] = useOperation('moveStock');
  const ownPlaceIds = useRecordSelector((source) => listPlaceIdsWithin(source, placeId));
  const warehouses = useRecordOptions('warehousePlaces').filter(({ value }) => !ownPlaceIds.includes(value));
  const [warehouseId, setWarehouseId] = useState(warehouses[0]?.value ?? null);
  if (!warehouseId) return null;

  async function returnStock(toPlaceId: string): Promise<void> {
    const toPlaceIds = difference(listPlaceIdsWithin(view, toPlaceId), ownPlaceIds);
    // One by one, so that two bins of an item go into the same new bin.
    for (const bin of bins) {
      const toBin = view
        .queryRecords('bins', 'itemId', bin.itemId)
        .find((other) => toPlaceIds.includes(other.placeId));
      const to = toBin ? toBinReference(toBin) : { placeId: toPlaceId, qrCode: createRandomCode() };
      const successText = bin === bins.at(-1) ? t('console.removal.remainders.stockMoved') : undefined;
      if (!(await moveStock({ from: toStockSource(bin), to, qty: bin.balance }, { successText }))) return;
    }
  }

  return (
    <Group align="flex-end" gap="xs" w="100%">
      <SearchSelect
        label={t('console.removal.remainders.warehouse')}
        data={warehouses}
        value={warehouseId}
        onChange={setWarehouseId}
        flex="1 1 12.5rem"
      />
      <Button loading={isSubmitting} onClick={() => returnStock(warehouseId)}>
        {t('console.removal.remainders.moveStock')}
      </Button>
    </Group>
  );
}
