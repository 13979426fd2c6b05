import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/layout/AppText';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { TONE_ICONS } from '@/components/theme/icons';
import { listHandoverWarnings } from '@/domain/warnings/handoverWarnings';
import type { AddressedTool, HandoverWarning } from '@/domain/warnings/types';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useToday } from '@/hooks/interface/useToday';
import { playFeedback } from '@/services/feedback/playFeedback';

import { WarningNotices } from './WarningNotices';

interface WarningQuestion {
  addressedTools: readonly AddressedTool[];
  warnings: HandoverWarning[];
  onConfirm(): unknown;
}

/** Asks before tools with a warning are sent or accepted. Render `warningSheet`. */
export function useWarningConfirmation(action: 'send' | 'accept') {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const today = useToday();
  const [question, setQuestion] = useSheetSubject<WarningQuestion>(({ addressedTools }, reader) =>
    addressedTools.every(
      ({ tool }) => reader.getRecord('tools', tool.id)?.custodyOperationId === tool.custodyOperationId,
    ),
  );

  /** With nothing to warn of, calls `onConfirm` at once and returns its value. */
  function confirmWarnings(addressedTools: readonly AddressedTool[], onConfirm: () => unknown): unknown {
    const warnings = listHandoverWarnings(view, user, addressedTools, today);
    if (warnings.length === 0) return onConfirm();
    playFeedback('warning');
    return setQuestion({ addressedTools, warnings, onConfirm });
  }

  const warningSheet = question && (
    <ConfirmSheet
      icon={TONE_ICONS.warning}
      tone="warning"
      title={t(`warnings.${action}.question`)}
      confirmLabel={t(`warnings.${action}.confirm`)}
      onConfirm={question.onConfirm}
      onClose={() => setQuestion(null)}
    >
      <WarningNotices warnings={question.warnings} namesTools />
      <AppText>{t('warnings.recordedHint')}</AppText>
    </ConfirmSheet>
  );
  return { confirmWarnings, warningSheet };
}
