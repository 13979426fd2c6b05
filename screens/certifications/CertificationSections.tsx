import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PreviewSection } from '@/components/layout/PreviewSection';
import { listAlertedHolders } from '@/domain/certifications/cardHolders';

import { CardHolderCard } from './CardHolderCard';
import { CertificationListCard } from './CertificationListCard';
import { useCardHolders } from './useCardHolders';
import { usePendingCards } from './usePendingCards';

export function CertificationAlertsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const holders = listAlertedHolders(useCardHolders());
  return (
    <PreviewSection
      title={t('certifications.crewAlerts')}
      rows={holders}
      emptyText={t('certifications.noAlerts')}
      renderRow={(holder) => <CardHolderCard holder={holder} />}
      onSeeAll={() => navigation.navigate('CrewCertifications')}
    />
  );
}

export function PendingCardsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cards = usePendingCards();
  return (
    <PreviewSection
      title={t('certifications.toVerify')}
      rows={cards}
      emptyText={t('certifications.noneToVerify')}
      renderRow={(card) => <CertificationListCard card={card} showsHolder />}
      onSeeAll={() => navigation.navigate('VerifyCertifications')}
    />
  );
}
