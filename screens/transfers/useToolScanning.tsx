import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ScanMessage, ScanOutcome } from '@/components/scanner/RecordScanner';
import type { CodeMatch } from '@/domain/codes';
import { listMatchedTools, partitionScannedTools, type SkippedTool } from '@/domain/custody/scannedTools';
import { createFailure, type ErrorCode } from '@/domain/operations/errors';
import { findMatchedPool } from '@/domain/pools/poolLabels';
import type { Tool } from '@/domain/tools/types';
import type { AddressedTool } from '@/domain/warnings/types';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { formatFailure } from '@/lib/formatMessages';
import { usePoolPicking } from '@/screens/pools/usePoolPicking';
import { ReportFoundSheet } from '@/screens/tools/sheets/ReportFoundSheet';
import { useScanWarning } from '@/screens/warnings/useWarnings';

const SCANNER_HEIGHT_FRACTION = 0.28;
const MIN_SCANNER_HEIGHT = 176;

export interface ToolScanningOptions {
  /** Tool keys, as are the arguments of `onAdd` and `onRemove`. */
  toolIds: readonly string[];
  /** The user is taking the tools in, which decides where a pool's units come from by default. */
  isIncoming: boolean;
  /** Selects the wording: tools are added to a draft, or checked against the inbox. */
  stringPrefix: 'transfers.batch' | 'inbox.receive';
  getToolError(tool: Tool): ErrorCode | null;
  onAdd(toolIds: string[]): void;
  onRemove(toolIds: string[]): void;
  /** Says where scanned tools are going. Without it, no scan warns. */
  listAddressedTools?(tools: Tool[]): AddressedTool[];
  /** Without it, a badge is refused. */
  onBadge?(userId: string): ScanMessage;
}

/** Continuous scanning of tools, kits and pools into a list, with a message and an undo for each scan. */
export function useToolScanning({
  toolIds,
  isIncoming,
  stringPrefix,
  getToolError,
  onAdd,
  onRemove,
  listAddressedTools,
  onBadge,
}: ToolScanningOptions) {
  const { t } = useTranslation();
  const view = useRecordView();
  const addWarning = useScanWarning();
  const { height: windowHeight } = useWindowDimensions();
  const [message, setMessage] = useState<ScanMessage | null>(null);
  const [skippedKitTools, setSkippedKitTools] = useState<SkippedTool[]>([]);
  const [missingToolId, setMissingToolId] = useSheetSubject<string>(
    (id, reader) => reader.getRecord('tools', id)?.status === 'missing',
  );
  const missingTool = useRecord('tools', missingToolId);

  const { askForPool, askForUnits, poolSheet } = usePoolPicking({
    keys: toolIds,
    action: stringPrefix === 'inbox.receive' ? 'check' : 'add',
    isIncoming,
    getToolError,
    onPick({ addedKeys, removedKeys }, pickMessage) {
      onRemove(removedKeys);
      onAdd(addedKeys);
      setMessage(pickMessage);
    },
  });

  function describeSkippedTool({ tool, errorCode }: SkippedTool): ScanMessage {
    const reportFoundAction = {
      label: t('operations.reportFound'),
      onPress: () => setMissingToolId(tool.id),
    };
    return {
      outcome: 'refused',
      text: `${tool.assetNo}: ${formatFailure(t, createFailure(errorCode))}`,
      action: errorCode === 'tool_missing' ? reportFoundAction : undefined,
    };
  }

  function applyMatch(match: CodeMatch): ScanMessage {
    if (match.type === 'user' && onBadge) return onBadge(match.id);
    if (match.type === 'user' || match.type === 'bin' || match.type === 'item') {
      return { outcome: 'refused', text: t(`transfers.batch.wrongLabel.${match.type}`) };
    }
    const pool = findMatchedPool(view, match);
    if (pool) return askForPool(pool);
    const tools = listMatchedTools(view, match);
    // Only a retired tool's label matches without its record.
    if (tools.length === 0)
      return {
        outcome: 'refused',
        text: t(match.type === 'tool' ? 'errors.tool_retired' : 'transfers.batch.emptyKit'),
      };
    const { addedTools, skippedTools } = partitionScannedTools(tools, toolIds, getToolError);
    if (match.type === 'tool' && skippedTools[0]) return describeSkippedTool(skippedTools[0]);
    if (addedTools.length + skippedTools.length === 0)
      return { outcome: 'duplicate', text: t(`${stringPrefix}.duplicate`) };

    const addedIds = addedTools.map((tool) => tool.id);
    onAdd(addedIds);
    setSkippedKitTools((previous) => [
      ...skippedTools,
      ...previous.filter(({ tool }) => !tools.some(({ id }) => id === tool.id)),
    ]);
    const texts = [
      addedIds.length > 0 &&
        t(`${stringPrefix}.added`, { count: addedIds.length, name: addedTools[0]?.name }),
      skippedTools.length > 0 && t('transfers.batch.refused', { count: skippedTools.length }),
    ];
    const addedMessage: ScanMessage = {
      // A partly refused kit sounds refused, so that the user looks at the screen.
      outcome: skippedTools.length > 0 ? 'refused' : 'added',
      text: texts.filter(Boolean).join(' · '),
      action:
        addedIds.length > 0 ? { label: t('common.undo'), onPress: () => onRemove(addedIds) } : undefined,
    };
    return addWarning(addedMessage, listAddressedTools?.(addedTools) ?? []);
  }

  function handleMatch(match: CodeMatch): ScanOutcome {
    const nextMessage = applyMatch(match);
    setMessage(nextMessage);
    return nextMessage.outcome;
  }

  /** A tool that was reported found joins the list without a second scan. */
  function closeFoundSheet(id: string): void {
    setMissingToolId(null);
    if (view.getRecord('tools', id)?.status !== 'missing') handleMatch({ type: 'tool', id });
  }

  const style = { height: Math.max(MIN_SCANNER_HEIGHT, windowHeight * SCANNER_HEIGHT_FRACTION) };
  return {
    scannerProps: { message, style, onMatch: handleMatch },
    askForUnits,
    poolSheet,
    foundSheet: missingTool && (
      <ReportFoundSheet tool={missingTool} onClose={() => closeFoundSheet(missingTool.id)} />
    ),
    noticeProps: { skippedTools: skippedKitTools, onDismiss: () => setSkippedKitTools([]) },
  };
}
