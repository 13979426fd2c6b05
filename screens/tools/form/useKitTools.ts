import { without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMessage, ScanOutcome } from '@/components/scanner/RecordScanner';
import type { CodeMatch } from '@/domain/codes';
import { MAX_KIT_TOOL_COUNT } from '@/domain/kits/operations';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';

/** The unsaved tool list of a kit, the latest addition first. */
export function useKitTools(kitId: string | undefined, initialToolIds: string[]) {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const [toolIds, setToolIds] = useState(initialToolIds);
  const [scanMessage, setScanMessage] = useState<ScanMessage | null>(null);

  function addTool(tool: Tool | undefined): ScanMessage {
    if (!tool) return { outcome: 'refused', text: t('kits.toolsOnly') };
    const toolName = tool.name;
    if (toolIds.includes(tool.id))
      return { outcome: 'duplicate', text: t('kits.alreadyAdded', { toolName }) };
    if (!isUnretired(tool)) return { outcome: 'refused', text: t('errors.tool_retired') };
    if (tool.poolId) return { outcome: 'refused', text: t('errors.tool_in_pool', { toolName }) };
    if (toolIds.length >= MAX_KIT_TOOL_COUNT) {
      return { outcome: 'refused', text: t('errors.kit_full', { maximum: MAX_KIT_TOOL_COUNT }) };
    }
    const otherKit = tool.kitId !== kitId && view.getRecord('kits', tool.kitId);
    if (otherKit) {
      pushToast({ tone: 'warning', text: t('kits.leavesOtherKit', { toolName, kitName: otherKit.name }) });
    }
    setToolIds((currentIds) => [tool.id, ...without(currentIds, tool.id)]);
    return { outcome: 'added', text: t('kits.added', { toolName }) };
  }

  function addScannedTool({ type, id }: CodeMatch): ScanOutcome {
    const message = addTool(type === 'tool' ? view.getRecord('tools', id) : undefined);
    setScanMessage(message);
    return message.outcome;
  }

  function toggleTool(tool: Tool): void {
    if (toolIds.includes(tool.id)) return setToolIds((currentIds) => without(currentIds, tool.id));
    const { outcome, text } = addTool(tool);
    if (outcome === 'refused') pushToast({ tone: 'danger', text });
  }

  return { toolIds, scanMessage, addScannedTool, toggleTool };
}
