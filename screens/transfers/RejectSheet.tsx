import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/sheets/ReasonSheet';
import { rejectReasonSchema } from '@/domain/custody/decisions';
import { REJECT_REASON_CODES, type RejectReason } from '@/domain/custody/types';
import { useRecord } from '@/hooks/data/useRecords';
import type { Submission } from '@/sync/Submitter';

interface RejectSheetProps {
  toolId: string;
  /** Resolves to null after a refusal, which keeps the sheet open with its text. */
  onReject(reason: RejectReason, options: { successText: string }): Promise<Submission | null>;
  onClose(): void;
}

export function RejectSheet({ toolId, onReject, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const tool = useRecord('tools', toolId);

  async function confirmRejection(reason: RejectReason): Promise<void> {
    if (await onReject(reason, { successText: t('transfers.results.rejected') })) onClose();
  }

  return (
    <ReasonSheet
      title={t('transfers.rejectTitle')}
      subtitle={tool && `${tool.name} · ${tool.assetNo}`}
      confirmLabel={t('transfers.confirmReject')}
      schema={rejectReasonSchema}
      reasonCodes={REJECT_REASON_CODES}
      onConfirm={confirmRejection}
      onClose={onClose}
    />
  );
}
