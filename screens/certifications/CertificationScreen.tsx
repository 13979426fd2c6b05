import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { DetailRow } from '@/components/cards/DetailRow';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { getCertificationStatus, needsRenewal } from '@/domain/certifications/certificationStatus';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatReason } from '@/lib/formatMessages';
import type { ScreenProps } from '@/screens/routes';

import { CertificationFace } from './CertificationFace';
import { useCardCorrections } from './useCardCorrections';
import { useCardPhotoSheet } from './useCardPhotoSheet';
import { useCardReview } from './useCardReview';

export function CertificationScreen({ navigation, route }: ScreenProps<'Certification'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const canVerify = useCanSubmit('verifyCertification');
  const canAddCard = useCanSubmit('submitCertification');
  const card = useRecord('certifications', route.params.certificationId);
  const reviewer = useRecord('users', card?.reviewedByUserId);
  const { photoSheet, enlargePhoto } = useCardPhotoSheet();
  const { renderReviewButtons, reasonSheet } = useCardReview();
  const { renderCorrectionButton, correctionSheet } = useCardCorrections();
  if (!card) return <MissingRecordScreen title={t('certifications.card')} />;
  const canReview = card.state === 'pending' && canVerify;
  const needsNewCard = card.state === 'rejected' || needsRenewal(getCertificationStatus(card, today));
  const resubmitButton = needsNewCard && card.userId === user.id && canAddCard && (
    <Button
      icon={Plus}
      label={t('certifications.addCard')}
      onPress={() => navigation.replace('AddCertification')}
    />
  );
  return (
    <Screen title={t('certifications.card')} footer={canReview ? renderReviewButtons(card) : resubmitButton}>
      {card.state === 'rejected' && (
        <Notice tone="danger" title={formatReason(t, card.rejectReasonCode, card.rejectReason)} />
      )}
      <CertificationFace card={card} showsHolder onPressPhoto={enlargePhoto} />
      {reviewer && (
        <RowGroup>
          <DetailRow icon={UserCheck} label={t('certifications.reviewedBy')} value={reviewer.displayName} />
        </RowGroup>
      )}
      {renderCorrectionButton(card)}
      {photoSheet}
      {reasonSheet}
      {correctionSheet}
    </Screen>
  );
}
