import { Box, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { WarehouseRoleButton } from '@/console/src/custody/WarehouseRoleButton';
import { listPlaceRemainders } from '@/domain/archive/removalBlockers';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { describeStock, shortenList } from './removalEffects';
import { StockReturnControls } from './StockReturnControls';
import { TextList } from './TextList';

const MAX_REMAINDER_COUNT = 300;

function RemainderPanel({ title, texts, children }: PropsWithChildren<{ title: string; texts: string[] }>) {
  const { t } = useTranslation();
  if (texts.length === 0) return null;
  return (
    <Paper component="section" aria-label={title} withBorder p="sm">
      <Stack gap="xs" align="flex-start">
        <Text fw={600}>{title}</Text>
        <Box mah={108} w="100%" tabIndex={0} style={{ overflowY: 'auto' }}>
          <TextList texts={shortenList(t, texts, MAX_REMAINDER_COUNT)} />
        </Box>
        {children}
      </Stack>
    </Paper>
  );
}

/** Shows the tools and stock that are still at a place, and lets the warehouse move them. */
export function PlaceRemainders({
  placeId,
  onMoveTools,
}: {
  placeId: string;
  onMoveTools(tools: Tool[]): void;
}) {
  const { t } = useTranslation();
  const view = useRecordView();
  const canMove = useCanSubmit('moveStock');
  const { tools, bins } = useRecordSelector(
    useCallback((source) => listPlaceRemainders(source, placeId), [placeId]),
  );
  const describeTool = ({ assetNo, name, holderUserId, status }: Tool) =>
    compact([
      assetNo,
      name,
      view.getRecord('users', holderUserId)?.displayName,
      status === 'in_transit' && t('toolStatuses.in_transit'),
    ]).join(' · ');
  return (
    <>
      <RemainderPanel title={t('console.removal.remainders.tools')} texts={tools.map(describeTool)}>
        {canMove && <Button onClick={() => onMoveTools(tools)}>{t('console.custody.moveEverything')}</Button>}
      </RemainderPanel>
      <RemainderPanel
        title={t('console.removal.remainders.stock')}
        texts={bins.map((bin) => describeStock(view, bin))}
      >
        {canMove && <StockReturnControls placeId={placeId} bins={bins} />}
      </RemainderPanel>
      {!canMove && tools.length + bins.length > 0 && (
        <Group justify="space-between">
          <Text size="sm">{t('console.removal.remainders.warehouseOnly')}</Text>
          <WarehouseRoleButton />
        </Group>
      )}
    </>
  );
}
