import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/forms/IconButton';
import { useRecordList } from '@/hooks/data/useRecords';

export function MessageHeaderButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useRecordList('notifications').filter((notification) => !notification.read).length;
  return (
    <IconButton
      variant="onBrand"
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
