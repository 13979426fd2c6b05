import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Sheet } from '@/components/sheets/Sheet';
import { UnitCountQuestion } from '@/components/sheets/UnitCountSheet';
import { POOL_ICON } from '@/components/theme/icons';
import { MAX_MOVED_TOOL_COUNT } from '@/domain/custody/transferParts';
import type { ErrorCode } from '@/domain/operations/errors';
import { assignToolKeys, listGroupKeys } from '@/domain/pools/toolKeys';
import type { Pool } from '@/domain/pools/types';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { findDefaultSource, formatUnitSource, listUnitSources } from './unitSources';

export interface PoolPick {
  /** The number that the list now has from the chosen source. */
  quantity: number;
  addedKeys: string[];
  removedKeys: string[];
}

interface PoolPickSheetProps {
  pool: Pool;
  /** The `UnitGroup` to start from. */
  sourceId?: string;
  /** The keys that are on the list. */
  keys: readonly string[];
  action?: 'add' | 'check';
  isIncoming?: boolean;
  getToolError(tool: Tool): ErrorCode | null;
  /** Runs after `onClose`. */
  onPick(pick: PoolPick): void;
  onClose(): void;
}

/** Asks how many of a pool's units belong on a list and, where that is not clear, where they come from. */
export function PoolPickSheet({
  pool,
  sourceId,
  keys,
  action = 'add',
  isIncoming,
  getToolError,
  onPick,
  onClose,
}: PoolPickSheetProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const sources = useRecordSelector((view) =>
    listUnitSources(view, user, pool.id, isIncoming)
      .filter(({ tool }) => !getToolError(tool))
      .map((group) => ({
        ...group,
        label: formatUnitSource(t, view, group.tool),
        detail: t('tools.toolCount', { count: group.tools.length }),
        listedKeys: listGroupKeys(keys, group.id),
      })),
  );
  const [selectedId, setSelectedId] = useState(sourceId ?? findDefaultSource(sources)?.id);
  const source = sources.find(({ id }) => id === selectedId);

  function renderQuestion({ id, tools, listedKeys }: (typeof sources)[number]) {
    const maximum = Math.min(tools.length, MAX_MOVED_TOOL_COUNT - keys.length + listedKeys.length);
    function confirmQuantity(quantity: number): void {
      const pickedKeys = assignToolKeys(tools.slice(0, quantity)).map((entry) => entry.id);
      onClose();
      onPick({
        quantity,
        addedKeys: difference(pickedKeys, listedKeys),
        removedKeys: difference(listedKeys, pickedKeys),
      });
    }
    return (
      <UnitCountQuestion
        key={id}
        action={action}
        initialQuantity={Math.min(listedKeys.length, maximum) || (isIncoming ? maximum : 1)}
        minimum={listedKeys.length > 0 ? 0 : 1}
        maximum={maximum}
        onConfirm={confirmQuantity}
      />
    );
  }

  return (
    <Sheet
      title={pool.name}
      subtitle={source && t('transfers.fromName', { name: source.label })}
      icon={POOL_ICON}
      onClose={onClose}
    >
      {source ? (
        renderQuestion(source)
      ) : (
        <FieldFrame label={t('pools.chooseSource')}>
          <ChoiceGroup
            label={t('pools.chooseSource')}
            options={sources}
            value={null}
            onChange={setSelectedId}
          />
        </FieldFrame>
      )}
      {source && sources.length > 1 && (
        <Button variant="text" label={t('pools.otherSource')} onPress={() => setSelectedId(undefined)} />
      )}
    </Sheet>
  );
}
