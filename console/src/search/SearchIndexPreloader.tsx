import { useTranslation } from 'react-i18next';

import { CodeIndex } from '@/domain/codes';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

import { getToolIndexClass } from './toolSearch';

function SearchIndexBuilder(): null {
  const { i18n } = useTranslation();
  useIndexBuild(CodeIndex);
  useIndexBuild(getToolIndexClass(i18n.language));
  return null;
}

/** Builds the search indexes behind the page. A search that comes sooner completes the build itself. */
export function SearchIndexPreloader() {
  // Purchases load last, and each would make the index read its tool again.
  return useSyncStatus().hasAllRecords && <SearchIndexBuilder />;
}
