import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RestorationState } from '@/components/feedback/RestorationState';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import type { Restoration } from '@/hooks/useRestoredRecord';

import { Screen } from './Screen';

/** Replaces a screen whose record is not in the view. Without `restoration`, it first waits for history to load. */
export function MissingRecordScreen({ title, restoration }: { title: string; restoration?: Restoration }) {
  const { t } = useTranslation();
  const historyLoad = useHistoryLoad();
  const loadState = restoration ?? historyLoad;
  return (
    <Screen title={title}>
      {loadState.isFetching || loadState.hasFailed ? (
        <RestorationState {...loadState} />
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
