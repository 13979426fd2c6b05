import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/sheets/ReasonSheet';
import { rejectReasonSchema } from '@/domain/custody/decisions';
import { REJECT_REASON_CODES, type RejectReason } from '@/domain/custody/types';
import { useRecord } from '@/hooks/data/useRecords';
import type { Submission } from '@/sync/Submitter';

interface RejectSheetProps {
  toolIds: readonly string[];
  /** The units of pools that a transfer code names beside `toolIds`. */
  unitCount?: number;
  /** Resolves to null after a failure, which keeps the sheet open with its text. */
  onReject(reason: RejectReason, options: { successText: string }): Promise<Submission | null>;
  onClose(): void;
}

export function RejectSheet({ toolIds, unitCount = 0, onReject, onClose }: RejectSheetProps) {
  const { t } = useTranslation();
  const count = toolIds.length + unitCount;
  const tool = useRecord('tools', count === 1 ? toolIds[0] : null);

  async function confirmRejection(reason: RejectReason): Promise<void> {
    if (await onReject(reason, { successText: t('transfers.results.rejected', { count }) })) onClose();
  }

  return (
    <ReasonSheet
      title={t('transfers.rejectTitle', { count })}
      subtitle={tool && !tool.poolId ? `${tool.name} · ${tool.assetNo}` : t('transfers.toolCount', { count })}
      confirmLabel={t('transfers.confirmReject', { count })}
      schema={rejectReasonSchema}
      reasonCodes={REJECT_REASON_CODES}
      reasonWarnings={{ arrived_damaged: t('transfers.damageWarning', { count }) }}
      onConfirm={confirmRejection}
      onClose={onClose}
    />
  );
}
