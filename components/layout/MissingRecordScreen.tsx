import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RestorationState } from '@/components/feedback/RestorationState';
import type { Restoration } from '@/hooks/useRestoredRecord';

import { Screen } from './Screen';

/** Replaces a screen whose record is not in the view. */
export function MissingRecordScreen({ title, restoration }: { title: string; restoration?: Restoration }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {restoration?.isFetching || restoration?.hasFailed ? (
        <RestorationState {...restoration} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('common.unavailableTitle')}
          message={t('common.unavailableHint')}
        />
      )}
    </Screen>
  );
}
