import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { listExpectedTools } from '@/domain/counts/tally';
import type { Place } from '@/domain/places/types';
import { useCurrentUser, useRecordQuery, useRecordSelector } from '@/hooks/data/useRecords';
import { useAppSelector } from '@/hooks/useInterfaceStore';

function CheckVanCard({ van }: { van: Place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expectedCount = useRecordSelector((view) => listExpectedTools(view, van.id).length);
  const isInProgress = useAppSelector((state) => van.id in state.countDraft);
  if (expectedCount === 0 && !isInProgress) return null;
  return (
    <ListCard
      icon={Truck}
      title={t('counts.checkMyVan')}
      subtitle={`${van.name} · ${t('counts.expectedCount', { count: expectedCount })}`}
      pills={isInProgress && <StatusPill tone="warning" icon={Clock} label={t('counts.notSubmitted')} />}
      onPress={() => navigation.navigate('Count', { placeId: van.id, method: 'ble' })}
    />
  );
}

export function CheckVanSection() {
  return useRecordQuery('places', 'responsibleUserId', useCurrentUser().id)
    .filter((place) => place.type === 'van')
    .map((van) => <CheckVanCard key={van.id} van={van} />);
}
