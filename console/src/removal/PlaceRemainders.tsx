import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { chunk } from 'es-toolkit';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { listPlaceRemainders } from '@/domain/archive/removalBlockers';
import { MAX_TRANSFER_LINE_COUNT, toToolLines } from '@/domain/custody/custodyState';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { describeStock, shortenList } from './removalEffects';
import { createStockReturn } from './stockReturns';
import { TextList } from './TextList';

function RemainderPanel({ title, texts, action }: { title: string; texts: string[]; action: ReactNode }) {
  const { t } = useTranslation();
  if (texts.length === 0) return null;
  return (
    <Paper component="section" aria-label={title} withBorder p="sm">
      <Stack gap="xs">
        <Group justify="space-between">
          <Text fw={600}>{title}</Text>
          {action}
        </Group>
        <TextList texts={shortenList(t, texts)} />
      </Stack>
    </Paper>
  );
}

/** Shows the tools and stock that are still at a place, and lets the warehouse bring them back. */
export function PlaceRemainders({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const canMove = useCanSubmit('moveStock');
  const [, isCheckingIn, checkInTools] = useOperation('checkInTools');
  const [moveStock, isMovingStock] = useOperation('moveStock');
  const { tools, bins } = useRecordSelector(
    useCallback((source) => listPlaceRemainders(source, placeId), [placeId]),
  );
  const ownPlaceIds = useRecordSelector((source) => listPlaceIdsWithin(source, placeId));
  const warehouses = useRecordOptions('warehousePlaces').filter(({ value }) => !ownPlaceIds.includes(value));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const warehouseId = canMove ? (chosenId ?? warehouses[0]?.value) : undefined;
  if (tools.length + bins.length === 0) return null;

  function returnTools(toPlaceId: string) {
    const parts = chunk(tools, MAX_TRANSFER_LINE_COUNT);
    return checkInTools(
      parts.map((part) => ({ placeId: toPlaceId, lines: toToolLines(part) })),
      { successText: t('console.removal.remainders.checkedIn') },
    );
  }

  async function returnStock(toPlaceId: string): Promise<void> {
    // One by one, so that two bins of an item go into the same new bin.
    for (const bin of bins) {
      const successText = bin === bins.at(-1) ? t('console.removal.remainders.stockMoved') : undefined;
      if (!(await moveStock(createStockReturn(view, bin, placeId, toPlaceId), { successText }))) return;
    }
  }

  return (
    <>
      {canMove ? (
        <SearchSelect
          label={t('console.removal.remainders.warehouse')}
          data={warehouses}
          value={warehouseId ?? null}
          onChange={setChosenId}
        />
      ) : (
        <Text size="sm">{t('console.removal.remainders.warehouseOnly')}</Text>
      )}
      <RemainderPanel
        title={t('console.removal.remainders.tools')}
        texts={tools.map(({ assetNo, name, holderUserId }) =>
          [assetNo, name, view.getRecord('users', holderUserId)?.displayName].filter(Boolean).join(' · '),
        )}
        action={
          warehouseId && (
            <Button loading={isCheckingIn} onClick={() => returnTools(warehouseId)}>
              {t('console.removal.remainders.checkIn')}
            </Button>
          )
        }
      />
      <RemainderPanel
        title={t('console.removal.remainders.stock')}
        texts={bins.map((bin) => describeStock(view, bin))}
        action={
          warehouseId && (
            <Button loading={isMovingStock} onClick={() => returnStock(warehouseId)}>
              {t('console.removal.remainders.moveStock')}
            </Button>
          )
        }
      />
    </>
  );
}
