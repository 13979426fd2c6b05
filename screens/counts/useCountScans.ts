import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMessage, ScanOutcome } from '@/components/scanner/RecordScanner';
import type { CodeMatch } from '@/domain/codes';
import { listExpectedTools } from '@/domain/counts/tally';
import { findMatchedPool } from '@/domain/pools/poolLabels';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/interface/useToaster';
import { useAppStore } from '@/hooks/useInterfaceStore';
import { removeSighting, updateCountDraft } from '@/redux/slices/countDraftSlice';
import { useTagTaps } from '@/screens/tags/useLinks';

const TOAST_TONES = { added: 'success', duplicate: 'info', warning: 'warning', refused: 'warning' } as const;

/** Adds scanned, typed and tapped tools to the draft count of `placeId`. */
export function useCountScans(placeId: string, isActive: boolean) {
  const { t } = useTranslation();
  const store = useAppStore();
  const view = useRecordView();
  const pushToast = useToaster();
  const [scanMessage, setScanMessage] = useState<ScanMessage>();
  const [scannedToolIds, setScannedToolIds] = useState<string[]>([]);
  const [countedPoolId, setCountedPoolId] = useState<string | null>(null);

  function addMatch(match: CodeMatch): ScanMessage {
    const pool = findMatchedPool(view, match);
    if (pool?.isDissolved) return { outcome: 'refused', text: t('errors.pool_dissolved') };
    if (pool) {
      setCountedPoolId(pool.id);
      return { outcome: 'added', text: pool.name };
    }
    const tool = match.type === 'tool' ? view.getRecord('tools', match.id) : undefined;
    // Only a retired tool's label matches without its record.
    if (!tool)
      return {
        outcome: 'refused',
        text: t(match.type === 'tool' ? 'errors.tool_retired' : 'counts.scans.notATool'),
      };
    if (store.getState().countDraft[placeId]?.sightings.toolIds.includes(tool.id)) {
      return { outcome: 'duplicate', text: t('counts.scans.duplicate', { toolName: tool.name }) };
    }
    store.dispatch(
      updateCountDraft({ placeId, now: Date.now(), sightings: { toolIds: [tool.id], unknownTagIds: [] } }),
    );
    setScannedToolIds((toolIds) => [...toolIds, tool.id]);
    const isExpected = listExpectedTools(view, placeId).includes(tool);
    return {
      outcome: 'added',
      text: t(isExpected ? 'counts.scans.found' : 'counts.scans.unexpected', { toolName: tool.name }),
    };
  }

  function addScannedRecord(match: CodeMatch): ScanOutcome {
    const message = addMatch(match);
    setScanMessage(message);
    return message.outcome;
  }

  const addTappedLink = useTagTaps(isActive, (match) => {
    const { outcome, text } = addMatch(match);
    pushToast({ tone: TOAST_TONES[outcome], text });
    return outcome;
  });

  /** Takes back a tool that was scanned or typed by mistake. */
  function removeScannedTool(toolId: string): void {
    store.dispatch(removeSighting({ placeId, toolId }));
    setScannedToolIds((toolIds) => toolIds.filter((id) => id !== toolId));
  }

  return {
    scanMessage,
    scannedToolIds,
    addScannedRecord,
    addTappedLink,
    removeScannedTool,
    countedPoolId,
    setCountedPoolId,
  };
}
