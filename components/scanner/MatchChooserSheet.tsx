import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/sheets/PickerSheet';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import type { CodeMatch } from '@/domain/codes';
import { getToolLocationName } from '@/domain/custody/destinations';
import { sortByText } from '@/domain/text';
import { getDisplayStatus, isOnRent } from '@/domain/tools/toolStatus';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';

interface MatchChooserSheetProps {
  matches: readonly CodeMatch[];
  onSelect(match: CodeMatch): void;
  onClose(): void;
}

/** Asks which of the tools, or of the items, that share a code was scanned. The user's own tools come first. */
export function MatchChooserSheet({ matches, onSelect, onClose }: MatchChooserSheetProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const userId = useCurrentUser().id;
  const type = matches[0]?.type === 'item' ? 'item' : 'tool';
  const options = useMemo(() => {
    if (type === 'item') {
      const items = matches.flatMap((match) => view.getRecord('items', match.id) ?? []);
      return sortByText(items, (item) => item.name).map(({ id, name, sku }) => ({
        id,
        label: name,
        detail: sku,
      }));
    }
    const tools = matches.flatMap((match) => view.getRecord('tools', match.id) ?? []);
    const sortedTools = sortByText(tools, (tool) => tool.assetNo);
    return partition(sortedTools, (tool) => tool.holderUserId === userId)
      .flat()
      .map((tool) => ({ tool, status: getDisplayStatus(view, tool) }))
      .map(({ tool, status }) => ({
        id: tool.id,
        icon: TOOL_STATUS_ICONS[status],
        label: `${tool.assetNo} · ${tool.name}`,
        detail: [
          t(`toolStatuses.${status}`),
          tool.isDamaged && status !== 'damaged' && t('toolStatuses.damaged'),
          isOnRent(tool) && t('rentals.rented'),
          getToolLocationName(view, tool),
        ]
          .filter(Boolean)
          .join(' · '),
      }));
  }, [matches, t, type, userId, view]);
  return (
    <PickerSheet
      title={t(type === 'item' ? 'materials.chooseItem' : 'scan.chooseTool')}
      options={options}
      onSelect={(id) => onSelect({ type, id })}
      onClose={onClose}
    />
  );
}
