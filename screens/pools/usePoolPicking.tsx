import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMessage } from '@/components/scanner/RecordScanner';
import { MAX_MOVED_TOOL_COUNT } from '@/domain/custody/transferParts';
import { createFailure, type ErrorCode } from '@/domain/operations/errors';
import type { Pool } from '@/domain/pools/types';
import { getUnitGroupId } from '@/domain/pools/unitGroups';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { formatFailure } from '@/lib/formatMessages';

import { PoolPickSheet, type PoolPick } from './PoolPickSheet';
import { listUnitSources } from './unitSources';

interface PoolPickingOptions {
  keys: readonly string[];
  action?: 'add' | 'check';
  isIncoming?: boolean;
  getToolError(tool: Tool): ErrorCode | null;
  onPick(pick: PoolPick, message: ScanMessage): void;
}

/** Puts a number of a pool's units on a list of tool keys. Render `poolSheet`. */
export function usePoolPicking({ onPick, ...sheetProps }: PoolPickingOptions) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const [subject, setSubject] = useState<{ pool: Pool; sourceId?: string } | null>(null);

  function getPoolError(pool: Pool): ErrorCode | null {
    if (pool.isDissolved) return 'pool_dissolved';
    if (sheetProps.keys.length >= MAX_MOVED_TOOL_COUNT) return 'transfer_full';
    const errorCodes = listUnitSources(view, user, pool.id).map(({ tool }) => sheetProps.getToolError(tool));
    return errorCodes.includes(null) ? null : (errorCodes[0] ?? 'tool_retired');
  }

  /** Opens the sheet for a scanned pool, unless none of its units can go on the list. */
  function askForPool(pool: Pool): ScanMessage {
    const errorCode = getPoolError(pool);
    if (errorCode)
      return { outcome: 'refused', text: `${pool.name}: ${formatFailure(t, createFailure(errorCode))}` };
    setSubject({ pool });
    return { outcome: 'added', text: pool.name };
  }

  /** Opens the sheet for the source of `unit`. */
  function askForUnits(unit: Tool): void {
    const pool = view.getRecord('pools', unit.poolId);
    if (pool) setSubject({ pool, sourceId: getUnitGroupId(unit) });
  }

  const poolSheet = subject && (
    <PoolPickSheet
      {...sheetProps}
      {...subject}
      onPick={(pick) =>
        onPick(pick, {
          outcome: 'added',
          text: t('pools.unitCount', { quantity: pick.quantity, name: subject.pool.name }),
        })
      }
      onClose={() => setSubject(null)}
    />
  );
  return { askForPool, askForUnits, poolSheet };
}
