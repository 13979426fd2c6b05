import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { PreviewSection } from '@/components/layout/PreviewSection';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRequests } from '@/hooks/data/useRequests';

import { RequestListCard } from './RequestListCard';

export function OpenRequestsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRequest = useCanSubmit('submitRequest');
  const openRequests = useRequests().filter((request) => request.closedAt === null);
  return (
    <PreviewSection
      title={t('requests.open')}
      rows={openRequests}
      renderRow={(request) => <RequestListCard request={request} />}
      onSeeAll={() => navigation.navigate('Requests')}
    >
      {canRequest && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('requests.newRequest')}
          onPress={() => navigation.navigate('NewRequest')}
        />
      )}
    </PreviewSection>
  );
}
