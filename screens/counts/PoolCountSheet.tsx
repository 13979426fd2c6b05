import { useTranslation } from 'react-i18next';

import { UnitCountSheet } from '@/components/sheets/UnitCountSheet';
import type { Tally } from '@/domain/counts/tally';
import { listPoolUnits } from '@/domain/pools/poolRecords';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useAppDispatch } from '@/hooks/useInterfaceStore';
import { setPoolQuantity } from '@/redux/slices/countDraftSlice';

interface PoolCountSheetProps {
  placeId: string;
  poolId: string;
  tally: Tally;
  onClose(): void;
}

/** Asks how many of a pool's units are at the counted place. It starts from the last answer, else from the records. */
export function PoolCountSheet({ placeId, poolId, tally, onClose }: PoolCountSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unitCount = useRecordSelector((view) => listPoolUnits(view, poolId).length);
  const countUnits = (...lists: Tool[][]) => lists.flat().filter((tool) => tool.poolId === poolId).length;
  const expectedCount = countUnits(tally.foundTools, tally.missingTools);
  return (
    <UnitCountSheet
      poolId={poolId}
      action="count"
      label={t('pools.howManyHere')}
      hint={t('pools.expected', { quantity: expectedCount })}
      initialQuantity={countUnits(tally.foundTools, tally.unexpectedTools) || expectedCount}
      minimum={0}
      maximum={unitCount}
      onConfirm={(quantity) => dispatch(setPoolQuantity({ placeId, poolId, quantity, now: Date.now() }))}
      onClose={onClose}
    />
  );
}
