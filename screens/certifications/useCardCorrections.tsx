import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { ReasonSheet } from '@/components/sheets/ReasonSheet';
import { isCardSubmitter } from '@/domain/certifications/cardRules';
import { cardRevokeReasonSchema } from '@/domain/certifications/operations';
import { CARD_REVOKE_REASON_CODES, type Certification } from '@/domain/certifications/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

/** Returns a renderer of the button that takes back a card's last step, and the sheet that it opens. */
export function useCardCorrections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const canReview = useCanSubmit('revokeCertification');
  const [subject, setSubject] = useSheetSubject<Certification>(
    ({ id, state }, view) => view.getRecord('certifications', id)?.state === state,
  );
  const [withdrawCard] = useOperation('withdrawCertification');
  const [revokeCard] = useOperation('revokeCertification');
  const [restoreCard] = useOperation('restoreCertification');

  function renderCorrectionButton(card: Certification) {
    if (card.state === 'pending' ? !isCardSubmitter(user, card) : !canReview) return null;
    if (card.state === 'rejected')
      return (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t(card.isRevoked ? 'certifications.restore' : 'certifications.reopen')}
          onPress={() => restoreCard({ certificationId: card.id })}
        />
      );
    const isPending = card.state === 'pending';
    return (
      <Button
        variant="secondary"
        icon={isPending ? Undo2 : Ban}
        label={t(isPending ? 'certifications.withdraw' : 'certifications.revoke')}
        onPress={() => setSubject(card)}
      />
    );
  }

  function renderSheet({ id: certificationId, state, type }: Certification) {
    if (state === 'verified')
      return (
        <ReasonSheet
          icon={Ban}
          tone="danger"
          title={t('certifications.revokeTitle')}
          subtitle={type}
          schema={cardRevokeReasonSchema}
          reasonCodes={CARD_REVOKE_REASON_CODES}
          confirmLabel={t('certifications.revokeConfirm')}
          onConfirm={(reason) => revokeCard({ certificationId, ...reason })}
          onClose={() => setSubject(null)}
        />
      );
    return (
      <ConfirmSheet
        icon={Undo2}
        title={t('certifications.withdrawTitle')}
        message={t('certifications.withdrawHint', { type })}
        confirmLabel={t('operations.withdrawCertification')}
        isDestructive
        onConfirm={async () => {
          if (await withdrawCard({ certificationId }, { successText: t('certifications.withdrawn') }))
            navigation.goBack();
        }}
        onClose={() => setSubject(null)}
      />
    );
  }

  return { renderCorrectionButton, correctionSheet: subject && renderSheet(subject) };
}
