import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatchesState() {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('common.noMatchesHint')} />;
}
