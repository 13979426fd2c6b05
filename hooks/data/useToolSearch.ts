import { useCallback, useEffect, useState } from 'react';

import type { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import type { Tool } from '@/domain/tools/types';
import { getToolSearchIndex } from '@/sync/view/toolSearchCache';

import { useRecordSelector, useRecordView } from './useRecords';

const PAGE_SIZE = 50;
const BUILD_SLICE_TOOL_COUNT = 2000;

/** Returns the view's index, or null while its first build runs in slices between which the screen responds. */
function useBuiltIndex(): ToolSearchIndex | null {
  const searchIndex = getToolSearchIndex(useRecordView());
  const [builtIndex, setBuiltIndex] = useState(searchIndex.isBuilt ? searchIndex : null);
  useEffect(() => {
    let timer = setTimeout(function buildNextSlice() {
      searchIndex.buildSlice(BUILD_SLICE_TOOL_COUNT);
      if (searchIndex.isBuilt) setBuiltIndex(searchIndex);
      else timer = setTimeout(buildNextSlice);
    });
    return () => clearTimeout(timer);
  }, [searchIndex]);
  return builtIndex === searchIndex ? searchIndex : null;
}

export interface ToolSearchResult {
  tools: Tool[];
  isIndexing: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** Searches the company's tools, one page at a time. `isIncluded` must keep its identity between renders. */
export function useToolSearch(query: string, isIncluded?: (tool: Tool) => boolean): ToolSearchResult {
  const searchIndex = useBuiltIndex();
  const [page, setPage] = useState({ query, isIncluded, limit: PAGE_SIZE });
  const limit = page.query === query && page.isIncluded === isIncluded ? page.limit : PAGE_SIZE;
  const { tools, hasNextPage } = useRecordSelector(
    useCallback(() => {
      const matches = searchIndex?.searchTools({ query, isIncluded, limit: limit + 1 }) ?? [];
      return { tools: matches.slice(0, limit), hasNextPage: matches.length > limit };
    }, [searchIndex, query, isIncluded, limit]),
  );

  function loadNextPage(): void {
    if (hasNextPage) setPage({ query, isIncluded, limit: limit * 2 });
  }

  return { tools, isIndexing: !searchIndex, hasNextPage, loadNextPage };
}
