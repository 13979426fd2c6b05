import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { CERTIFICATION_TONES } from '@/components/theme/certificationTones';
import type { CardHolder } from '@/domain/certifications/cardHolders';
import { isCertificationValid } from '@/domain/certifications/certificationStatus';
import { useToday } from '@/hooks/interface/useToday';

/** A person with their expired cards in red and those due soon in amber. */
export function CardHolderCard({ holder: { user, cards, alerts } }: { holder: CardHolder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const count = cards.filter((card) => isCertificationValid(card, today)).length;
  return (
    <ListCard
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={count > 0 ? t('certifications.validCount', { count }) : t('certifications.noValidCards')}
      pills={
        alerts.length > 0 &&
        alerts.map(({ card, status }) => (
          <StatusPill
            key={card.id}
            tone={CERTIFICATION_TONES[status]}
            label={`${card.type} · ${t(`certifications.statuses.${status}`)}`}
          />
        ))
      }
      onPress={() => navigation.navigate('Certifications', { userId: user.id })}
    />
  );
}
