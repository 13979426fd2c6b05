import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { usePendingCards } from '@/hooks/data/usePendingCards';

import { CertificationFace } from './CertificationFace';
import { useCardPhotoSheet } from './useCardPhotoSheet';
import { useCardReview } from './useCardReview';

export function VerifyCertificationsScreen() {
  const { t } = useTranslation();
  const cards = usePendingCards();
  const { photoSheet, enlargePhoto } = useCardPhotoSheet();
  const { renderReviewButtons, reasonSheet } = useCardReview();
  return (
    <Screen title={t('certifications.verify')} isScrollable={false}>
      <CardList
        data={cards}
        renderItem={({ item }) => (
          <CertificationFace card={item} showsHolder onPressPhoto={enlargePhoto}>
            {renderReviewButtons(item)}
          </CertificationFace>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={BadgeCheck}
            title={t('certifications.noneToVerify')}
            message={t('certifications.noneToVerifyHint')}
          />
        }
      />
      {photoSheet}
      {reasonSheet}
    </Screen>
  );
}
