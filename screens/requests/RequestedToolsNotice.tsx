import { compact, unionBy } from 'es-toolkit';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { resolveToolKeys } from '@/domain/pools/toolKeys';
import { countRequestedTools, getRequestLineName, listSentTools } from '@/domain/requests/requestRules';
import type { EquipmentRequest } from '@/domain/requests/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** Compares the tools that `request` asks for with those already sent and those of the draft, `toolKeys`. */
export function RequestedToolsNotice({
  request,
  toolKeys,
}: {
  request: EquipmentRequest;
  toolKeys: readonly string[];
}) {
  const { t } = useTranslation();
  const lines = useRecordSelector((view) => {
    const draftTools = resolveToolKeys(view, toolKeys).map(({ tool }) => tool);
    const tools = unionBy(listSentTools(view, request), draftTools, (tool) => tool.id);
    return request.lines
      .filter((line) => line.category)
      .map((line) => ({
        name: getRequestLineName(view, line),
        toolCount: countRequestedTools(view, line, tools),
        qty: line.qty,
      }));
  });
  const isComplete = lines.every(({ toolCount, qty }) => toolCount >= qty);
  const lineTexts = lines.map((line) => t('requests.lineProgress', line));
  return (
    <Notice
      tone={isComplete ? 'success' : 'info'}
      icon={isComplete ? undefined : ClipboardPen}
      title={lineTexts.join('\n')}
      message={compact([request.note, request.answer]).join('\n')}
    />
  );
}
