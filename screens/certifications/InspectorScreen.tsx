import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/cards/Avatar';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { listCurrentCertifications } from '@/domain/certifications/certificationStatus';
import { sortByText } from '@/domain/text';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatCalendarDate } from '@/lib/formatTime';

import { CertificationFace } from './CertificationFace';
import { InspectorDisplay } from './InspectorDisplay';
import { useCardPhotoSheet } from './useCardPhotoSheet';

export function InspectorScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const user = useCurrentUser();
  const company = useCompany();
  const today = useToday();
  const cards = useRecordSelector((view) =>
    listCurrentCertifications(view, user.id).filter((card) => card.state !== 'rejected'),
  );
  const { photoSheet, enlargePhoto } = useCardPhotoSheet();
  return (
    <Screen
      title={t('certifications.inspectorMode')}
      subtitle={t('certifications.inspectorDate', { date: formatCalendarDate(t, today) })}
      isScrollable={false}
    >
      {isFocused && <InspectorDisplay />}
      <CardList
        data={sortByText(cards, (card) => card.type)}
        ListHeaderComponent={
          <Row gap="md">
            <Avatar name={user.displayName} size={56} />
            <Column gap="none" isFlexible>
              <AppText variant="headline" numberOfLines={3}>
                {user.displayName}
              </AppText>
              <AppText numberOfLines={2}>{company.name}</AppText>
            </Column>
          </Row>
        }
        renderItem={({ item }) => <CertificationFace card={item} onPressPhoto={enlargePhoto} />}
      />
      {photoSheet}
    </Screen>
  );
}
