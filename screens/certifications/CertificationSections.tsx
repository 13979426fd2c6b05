import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PreviewSection } from '@/components/layout/PreviewSection';
import { Section } from '@/components/layout/Section';
import { listAlertedHolders } from '@/domain/certifications/cardHolders';
import { listCardsToRenew } from '@/domain/certifications/personCards';
import { usePendingCards } from '@/hooks/data/usePendingCards';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { CardHolderCard } from './CardHolderCard';
import { CertificationListCard } from './CertificationListCard';
import { useCardHolders } from './useCardHolders';

export function CardsToRenewSection() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const cards = useRecordSelector((view) => listCardsToRenew(view, user.id, today));
  if (cards.length === 0) return null;
  return (
    <Section title={t('certifications.toRenew')} count={cards.length}>
      {cards.map((card) => (
        <CertificationListCard key={card.id} card={card} />
      ))}
    </Section>
  );
}

export function CertificationAlertsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const holders = listAlertedHolders(useCardHolders());
  return (
    <PreviewSection
      title={t('certifications.crewAlerts')}
      rows={holders}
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
      renderRow={(card) => <CertificationListCard card={card} showsHolder />}
      onSeeAll={() => navigation.navigate('VerifyCertifications')}
    />
  );
}
