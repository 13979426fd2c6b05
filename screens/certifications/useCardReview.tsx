import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { ReasonSheet } from '@/components/sheets/ReasonSheet';
import { lacksRequiredPhoto, needsOtherManager } from '@/domain/certifications/cardRules';
import { cardRejectReasonSchema } from '@/domain/certifications/operations';
import { CARD_REJECT_REASON_CODES, type Certification } from '@/domain/certifications/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';

/** Returns a renderer of a pending card's Reject and Approve buttons, and the sheet that asks for the reason. */
export function useCardReview() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasOtherManager = useRecordSelector((view) => needsOtherManager(view, user, user.id));
  const [rejectedCard, setRejectedCard] = useSheetSubject<Certification>(
    ({ id }, view) => view.getRecord('certifications', id)?.state === 'pending',
  );
  const [verifyCard] = useOperation('verifyCertification');
  const [rejectCard] = useOperation('rejectCertification');

  function renderReviewButtons(card: Certification) {
    if (card.userId === user.id && hasOtherManager)
      return <Notice tone="info" message={t('certifications.needsOtherManager')} />;
    const successText = t('certifications.approved');
    return (
      <Grid>
        <Button variant="danger" label={t('certifications.reject')} onPress={() => setRejectedCard(card)} />
        <Button
          label={t('certifications.approve')}
          isDisabled={lacksRequiredPhoto(card)}
          onPress={() => verifyCard({ certificationId: card.id }, { successText })}
        />
      </Grid>
    );
  }

  const reasonSheet = rejectedCard && (
    <ReasonSheet
      icon={CircleX}
      tone="danger"
      title={t('certifications.rejectTitle')}
      subtitle={rejectedCard.type}
      schema={cardRejectReasonSchema}
      reasonCodes={CARD_REJECT_REASON_CODES}
      confirmLabel={t('certifications.rejectConfirm')}
      onConfirm={async (reason) => {
        if (await rejectCard({ certificationId: rejectedCard.id, ...reason })) setRejectedCard(null);
      }}
      onClose={() => setRejectedCard(null)}
    />
  );
  return { renderReviewButtons, reasonSheet };
}
