import { Box, Button, Group, Paper, Text } from '@mantine/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/console/src/components/CardGrid';
import { groupBySupplier, type SupplierGroup } from '@/domain/materials/purchaseOrders';
import type { Reorder } from '@/domain/materials/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

interface SupplierCardsProps {
  drafts: readonly Reorder[];
  onOrder(group: SupplierGroup): void;
}

export function SupplierCards({ drafts, onOrder }: SupplierCardsProps) {
  const { t } = useTranslation();
  const groups = useRecordSelector(useCallback((view) => groupBySupplier(view, drafts), [drafts]));
  if (groups.length === 0) return null;
  return (
    <CardGrid>
      {groups.map((group) => {
        const name = group.supplier ?? t('reorders.noSupplier');
        return (
          <Paper key={group.id} withBorder p="md">
            <Group wrap="nowrap" h="100%">
              <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
                <Text fw={600}>{name}</Text>
                <Text size="sm" c="dimmed">
                  {t('console.reorders.itemCount', { count: group.reorders.length })}
                </Text>
              </Box>
              <Button aria-label={`${t('reorders.orderAll')}: ${name}`} onClick={() => onOrder(group)}>
                {t('reorders.orderAll')}
              </Button>
            </Group>
          </Paper>
        );
      })}
    </CardGrid>
  );
}
