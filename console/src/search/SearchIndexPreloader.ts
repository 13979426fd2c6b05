import { useTranslation } from 'react-i18next';

import { CodeIndex } from '@/domain/codes';
import { useIndexBuild } from '@/hooks/data/useIndexBuild';

import { getToolIndexClass } from './toolSearch';

const PRELOAD_SLICE_RECORD_COUNT = 1000;

/** Builds the search indexes behind the page. A search that comes sooner completes the build itself. */
export function SearchIndexPreloader(): null {
  const { i18n } = useTranslation();
  useIndexBuild(CodeIndex, PRELOAD_SLICE_RECORD_COUNT);
  useIndexBuild(getToolIndexClass(i18n.language), PRELOAD_SLICE_RECORD_COUNT);
  return null;
}
