import { useTranslation } from 'react-i18next';

import { CodeIndex } from '@/domain/codes';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';

import { getToolIndexClass } from './toolSearch';

/** Builds the search indexes behind the page. A search that comes sooner completes the build itself. */
export function SearchIndexPreloader(): null {
  const { i18n } = useTranslation();
  useIndexBuild(CodeIndex);
  useIndexBuild(getToolIndexClass(i18n.language));
  return null;
}
