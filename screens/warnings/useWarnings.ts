import { useIsFocused } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMessage } from '@/components/scanner/RecordScanner';
import type { RecordReader } from '@/domain/records/types';
import { listHandoverWarnings } from '@/domain/warnings/handoverWarnings';
import type { AddressedTool, HandoverWarning } from '@/domain/warnings/types';
import { useCurrentUser, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatWarningCause } from '@/lib/formatWarnings';
import { playFeedback } from '@/services/feedback/playFeedback';

export type AddressedToolSelector = (reader: RecordReader) => readonly AddressedTool[];

export function useWarnings(selectTools: AddressedToolSelector): HandoverWarning[] {
  const user = useCurrentUser();
  const today = useToday();
  return useRecordSelector((view) => listHandoverWarnings(view, user, selectTools(view), today));
}

/** As `useWarnings`, and sounds for each new one, also without a scan: from a picker, a selection or a new receiver. */
export function useAudibleWarnings(selectTools: AddressedToolSelector): HandoverWarning[] {
  const warnings = useWarnings(selectTools);
  const isFocused = useIsFocused();
  const knownKeys = useRef(new Set<string>());
  useEffect(() => {
    const keys = warnings.flatMap(({ id, tools }) => tools.map((tool) => id + (tool.poolId ?? tool.id)));
    if (isFocused && keys.some((key) => !knownKeys.current.has(key))) playFeedback('warning');
    knownKeys.current = new Set(keys);
  }, [isFocused, warnings]);
  return warnings;
}

/** Returns a function that makes the message of a scan a warning if `addressedTools` have one. A refusal stays one. */
export function useScanWarning() {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const today = useToday();
  return (message: ScanMessage, addressedTools: readonly AddressedTool[]): ScanMessage => {
    const [warning, ...otherWarnings] = listHandoverWarnings(view, user, addressedTools, today);
    if (!warning || message.outcome === 'refused') return message;
    const texts = [
      message.text,
      formatWarningCause(t, view, user.id, warning.cause),
      otherWarnings.length > 0 && t('warnings.moreWarnings', { count: otherWarnings.length }),
    ];
    return { ...message, outcome: 'warning', text: compact(texts).join(' · ') };
  };
}
