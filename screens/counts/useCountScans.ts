import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMessage, ScanOutcome } from '@/components/scanner/RecordScanner';
import type { CodeMatch } from '@/domain/codes';
import { parseLabelUrl } from '@/domain/codes/labelCodes';
import { listExpectedTools } from '@/domain/counts/tally';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/data/useToaster';
import { useDetectionReporter } from '@/hooks/useDetectionReporter';
import { useAppStore } from '@/hooks/useInterfaceStore';
import { removeSighting, updateCountDraft } from '@/redux/slices/countDraftSlice';
import { findLinkMatch } from '@/screens/tags/linkTargets';
import { useLinkHandler } from '@/screens/tags/useLinks';
import { playFeedback } from '@/services/feedback/playFeedback';
import type { IncomingLink } from '@/services/links/LinkDispatcher';

const TOAST_TONES = { added: 'success', duplicate: 'info', refused: 'warning' } as const;

/** Adds scanned, typed and tapped tools to the draft count of `placeId`. */
export function useCountScans(placeId: string, isActive: boolean) {
  const { t } = useTranslation();
  const store = useAppStore();
  const view = useRecordView();
  const pushToast = useToaster();
  const reportDetection = useDetectionReporter();
  const [scanMessage, setScanMessage] = useState<ScanMessage>();
  const [scannedToolIds, setScannedToolIds] = useState<string[]>([]);

  function addMatch(match: CodeMatch | undefined): ScanMessage {
    const tool = match?.type === 'tool' ? view.getRecord('tools', match.id) : undefined;
    if (!tool) return { outcome: 'refused', text: t(match ? 'counts.scans.notATool' : 'scan.notRegistered') };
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

  function addTappedLink({ url }: IncomingLink): true {
    const match = findLinkMatch(view, url);
    const { outcome, text } = addMatch(match);
    if (match?.type === 'tool') reportDetection({ toolId: match.id });
    playFeedback(outcome);
    pushToast({ tone: TOAST_TONES[outcome], text });
    return true;
  }

  /** Takes back a tool that was scanned or typed by mistake. */
  function removeScannedTool(toolId: string): void {
    store.dispatch(removeSighting({ placeId, toolId }));
    setScannedToolIds((toolIds) => toolIds.filter((id) => id !== toolId));
  }

  // A tag that the phone reads by itself joins the count instead of opening its Tool card.
  useLinkHandler(isActive, (link) => parseLabelUrl(link.url)?.type === 'tool' && addTappedLink(link));

  return { scanMessage, scannedToolIds, addScannedRecord, addTappedLink, removeScannedTool };
}
