import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';

import { Screen } from './Screen';

/** Replaces a screen whose record is not in the view. */
export function MissingRecordScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon={SearchX} title={t('common.unavailableTitle')} message={t('common.unavailableHint')} />
    </Screen>
  );
}
