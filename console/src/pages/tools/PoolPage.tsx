import { Paper, Stack } from '@mantine/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { WarehouseRoleButton } from '@/console/src/custody/WarehouseRoleButton';
import { isToolEvent } from '@/console/src/history/custodyHistory';
import { EventTimeline } from '@/console/src/history/EventTimeline';
import { OlderHistoryButton } from '@/console/src/history/OlderHistoryButton';
import { useCustodyHistory } from '@/console/src/history/useCustodyHistory';
import { useDialog } from '@/console/src/hooks/useDialog';
import { RecordPage } from '@/console/src/records/RecordPage';
import { RecordRoute } from '@/console/src/records/RecordRoute';
import { RecordTabs } from '@/console/src/records/RecordTabs';
import { useHoldings } from '@/console/src/records/useHoldings';
import { groupPoolEvents } from '@/domain/pools/poolHistory';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import type { Pool } from '@/domain/pools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { ToolPicture } from './ToolPicture';
import { useDayRateFact } from './useToolFacts';
import { useToolMenus } from './useToolMenus';

function PoolHistory({ toolIds }: { toolIds: readonly string[] }) {
  const { records, ...pager } = useCustodyHistory(useMemo(() => ({ type: 'pool', ids: toolIds }), [toolIds]));
  return (
    <Paper withBorder p="lg">
      <Stack>
        <EventTimeline entries={groupPoolEvents(records.filter(isToolEvent))} />
        <OlderHistoryButton {...pager} />
      </Stack>
    </Paper>
  );
}

function PoolContent({ pool }: { pool: Pool }) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const { listPoolMenu } = useToolMenus(openDialog);
  const units = useRecordSelector(useCallback((view) => listPoolUnits(view, pool.id), [pool.id]));
  const holdings = useHoldings(pool.name, units);
  const [firstUnit] = units;
  const availableCount = units.filter((unit) => unit.status === 'available').length;
  return (
    <RecordPage
      title={pool.name}
      description={`${t('pools.title')} · ${t('pools.availability', { availableCount, total: units.length })}`}
      parentSection="tools"
      mainButton={<WarehouseRoleButton />}
      actions={pool.isDissolved ? [] : listPoolMenu(pool.id, units)}
      maxButtonCount={2}
      notices={pool.isDissolved && <Notice tone="info" text={t('pools.dissolved')} />}
      picture={firstUnit && <ToolPicture tool={firstUnit} size={48} />}
      facts={[...holdings.facts, useDayRateFact(firstUnit)]}
    >
      <RecordTabs
        tabs={[
          ...holdings.tabs,
          { name: 'history', label: t('toolCard.history'), content: <PoolHistory toolIds={pool.toolIds} /> },
        ]}
      />
      {dialog}
    </RecordPage>
  );
}

export function PoolPage() {
  return (
    <RecordRoute collection="pools" parentSection="tools">
      {(pool) => <PoolContent pool={pool} />}
    </RecordRoute>
  );
}
