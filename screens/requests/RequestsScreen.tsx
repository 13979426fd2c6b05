import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRequests } from '@/hooks/data/useRequests';
import type { ScreenProps } from '@/screens/routes';

import { RequestListCard } from './RequestListCard';

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>) {
  const { t } = useTranslation();
  const canRequest = useCanSubmit('submitRequest');
  const requests = useRequests();
  return (
    <Screen
      title={t('requests.title')}
      isScrollable={false}
      footer={
        canRequest && (
          <Button
            icon={Plus}
            label={t('requests.newRequest')}
            onPress={() => navigation.navigate('NewRequest')}
          />
        )
      }
    >
      <CardList
        data={requests}
        renderItem={({ item }) => <RequestListCard request={item} />}
        ListEmptyComponent={
          <EmptyState icon={ClipboardPen} title={t('requests.empty')} message={t('requests.emptyHint')} />
        }
      />
    </Screen>
  );
}
