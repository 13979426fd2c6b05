import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowSelection } from '@/components/cards/selectableRows';
import { resolveSelection, updateSelection, type ToolSelection } from '@/domain/custody/toolSelection';
import { MAX_MOVED_TOOL_COUNT } from '@/domain/custody/transferParts';
import { assignToolKeys } from '@/domain/pools/toolKeys';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';

interface SelectMode {
  selection: ToolSelection;
  /** How many tools were selected when a transfer was started from them. */
  draftedCount?: number;
}

/** The select mode of a list. `rowSelection` is null while it is off. */
export function useToolSelection(startsSelecting: boolean) {
  const { t } = useTranslation();
  const pushToast = useToaster();
  const [mode, setMode] = useState<SelectMode | null>(startsSelecting ? { selection: new Map() } : null);
  const selection = mode?.selection;
  const entries = useRecordSelector(
    useCallback((view) => (selection ? resolveSelection(view, selection) : []), [selection]),
  );
  const selectedKeys = useMemo(() => new Set(entries.map(({ id }) => id)), [entries]);
  // The selection outlasts a transfer that the user backs out of, and ends once its tools have moved.
  if (entries.length < (mode?.draftedCount ?? 0)) setMode(null);

  const rowSelection: RowSelection | null = mode && {
    areSelected: (tools) => assignToolKeys(tools).every(({ id }) => selectedKeys.has(id)),
    setSelected(tools, isSelected) {
      const updatedSelection = updateSelection(mode.selection, tools, isSelected);
      if (updatedSelection.size <= MAX_MOVED_TOOL_COUNT) setMode({ selection: updatedSelection });
      else
        pushToast({ tone: 'warning', text: t('toolSelection.tooMany', { maximum: MAX_MOVED_TOOL_COUNT }) });
    },
  };
  return {
    rowSelection,
    selectedTools: useMemo(() => entries.map(({ tool }) => tool), [entries]),
    resetSelection: () => setMode({ selection: new Map() }),
    endSelection: () => setMode(null),
    markDrafted: () => setMode(mode && { ...mode, draftedCount: entries.length }),
  };
}
