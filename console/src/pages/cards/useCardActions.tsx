import { BadgeCheck, Ban, CircleX, Pencil, RotateCcw, Trash2, Undo2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import {
  isCardSubmitter,
  isOfficeCard,
  lacksRequiredPhoto,
  needsOtherManager,
} from '@/domain/certifications/cardRules';
import { cardRejectReasonSchema, cardRevokeReasonSchema } from '@/domain/certifications/operations';
import {
  CARD_REJECT_REASON_CODES,
  CARD_REVOKE_REASON_CODES,
  type Certification,
} from '@/domain/certifications/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { CardDialog } from './CardDialog';
import { CardReasonDialog } from './CardReasonDialog';

/** Returns what a manager can do with `card`: the two answers to a pending card, and everything else. */
export function useCardActions(card: Certification, openDialog: OpenDialog) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isPending = card.state === 'pending';
  const awaitsOtherManager = useRecordSelector(
    (view) => isPending && needsOtherManager(view, user, card.userId),
  );
  const [verifyCard] = useOperation('verifyCertification');
  const [rejectCard] = useOperation('rejectCertification');
  const [revokeCard] = useOperation('revokeCertification');
  const [restoreCard] = useOperation('restoreCertification');
  const [withdrawCard] = useOperation('withdrawCertification');
  const [deleteCard] = useOperation('deleteCertification');
  const payload = { certificationId: card.id };

  const confirmRemoval = (action: 'withdraw' | 'delete', submitOperation: typeof deleteCard) =>
    openDialog((props) => (
      <ConfirmDialog
        title={t(`certifications.${action}Title`)}
        message={t(`certifications.${action}Hint`, { type: card.type })}
        confirmLabel={t(`operations.${action}Certification`)}
        onConfirm={() => submitOperation(payload)}
        {...props}
      />
    ));

  const approveAction: RowAction | false = isPending &&
    !awaitsOtherManager &&
    !lacksRequiredPhoto(card) && {
      label: t('certifications.approve'),
      icon: BadgeCheck,
      onSelect: () => void verifyCard(payload, { successText: t('certifications.approved') }),
    };
  const rejectAction: RowAction | false = isPending && {
    label: t('certifications.reject'),
    icon: CircleX,
    onSelect: () =>
      openDialog((props) => (
        <CardReasonDialog
          action="reject"
          schema={cardRejectReasonSchema}
          reasonCodes={CARD_REJECT_REASON_CODES}
          onSave={(reason, options) => rejectCard({ ...payload, ...reason }, options)}
          {...props}
        />
      )),
  };
  const otherActions: (RowAction | false)[] = [
    isOfficeCard(card) && {
      label: t('common.edit'),
      icon: Pencil,
      onSelect: () => openDialog((props) => <CardDialog card={card} {...props} />),
    },
    card.state === 'rejected' && {
      label: t(card.isRevoked ? 'certifications.restore' : 'certifications.reopen'),
      icon: RotateCcw,
      onSelect: () => void restoreCard(payload, { successText: t('console.common.saved') }),
    },
    card.state === 'verified' && {
      label: t('certifications.revoke'),
      icon: Ban,
      isDestructive: true,
      onSelect: () =>
        openDialog((props) => (
          <CardReasonDialog
            action="revoke"
            schema={cardRevokeReasonSchema}
            reasonCodes={CARD_REVOKE_REASON_CODES}
            onSave={(reason, options) => revokeCard({ ...payload, ...reason }, options)}
            {...props}
          />
        )),
    },
    isOfficeCard(card)
      ? {
          label: t('operations.deleteCertification'),
          icon: Trash2,
          isDestructive: true,
          onSelect: () => confirmRemoval('delete', deleteCard),
        }
      : isPending &&
        isCardSubmitter(user, card) && {
          label: t('certifications.withdraw'),
          icon: Undo2,
          onSelect: () => confirmRemoval('withdraw', withdrawCard),
        },
  ];
  return { approveAction, rejectAction, otherActions, awaitsOtherManager };
}
