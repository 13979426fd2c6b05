import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { listCurrentCertifications } from '@/domain/certifications/certificationStatus';
import { listPersonCards } from '@/domain/certifications/personCards';
import { sortByText } from '@/domain/text';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { CertificationListCard } from './CertificationListCard';

export function CertificationsScreen({ navigation, route }: ScreenProps<'Certifications'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canAddCard = useCanSubmit('submitCertification');
  const holder = useRecord('users', route.params?.userId) ?? user;
  const isOwnList = holder.id === user.id;
  const showsSuperseded = useCanSubmit('revokeCertification') || isOwnList;
  const cards = useRecordSelector((view) =>
    showsSuperseded
      ? listPersonCards(view, holder.id)
      : sortByText(listCurrentCertifications(view, holder.id), (card) => card.type),
  );
  const hasCards = cards.some((card) => card.state !== 'rejected');

  return (
    <Screen
      title={isOwnList ? t('certifications.mine') : holder.displayName}
      isScrollable={false}
      footer={
        isOwnList &&
        (canAddCard || hasCards) && (
          <>
            {canAddCard && (
              <Button
                variant={hasCards ? 'secondary' : 'primary'}
                icon={Plus}
                label={t('certifications.addCard')}
                isCompact={hasCards}
                onPress={() => navigation.navigate('AddCertification')}
              />
            )}
            {hasCards && (
              <Button
                icon={Sun}
                label={t('certifications.inspectorMode')}
                onPress={() => navigation.navigate('Inspector')}
              />
            )}
          </>
        )
      }
    >
      <CardList
        data={cards}
        renderItem={({ item }) => <CertificationListCard card={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={ShieldCheck}
            title={t(isOwnList ? 'certifications.empty' : 'certifications.noCards')}
          />
        }
      />
    </Screen>
  );
}
