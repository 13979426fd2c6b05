import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { CERTIFICATION_TONES } from '@/components/theme/certificationTones';
import { getListedCardStatus } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatExpiry } from '@/lib/formatCards';

import { CertificationPills } from './CertificationPills';

export function CertificationListCard({ card, showsHolder }: { card: Certification; showsHolder?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const holder = useRecord('users', card.userId);
  const status = useRecordSelector((view) => getListedCardStatus(view, card, today));
  const numberText = card.number && t('certifications.numberValue', { number: card.number });
  return (
    <ListCard
      testID={`certification-${card.type}`}
      icon={IdCard}
      tone={CERTIFICATION_TONES[status]}
      title={card.type}
      subtitle={[showsHolder ? holder?.displayName : numberText, formatExpiry(t, card, today)]
        .filter(Boolean)
        .join('\n')}
      pills={<CertificationPills card={card} />}
      onPress={() => navigation.navigate('Certification', { certificationId: card.id })}
    />
  );
}
