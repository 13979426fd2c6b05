import { sumBy } from 'es-toolkit';
import { useCallback, useState } from 'react';

import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import type { Tool } from '@/domain/tools/types';

import { useIndexBuild } from './useIndexBuild';
import { useRecordSelector } from './useRecords';

const PAGE_SIZE = 50;

export interface ToolSearchResult {
  tools: Tool[];
  isIndexing: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
}

/**
 * Searches the company's tools, one page at a time. `isIncluded` must keep its identity between renders. Without
 * `isEnabled` it finds nothing and builds no index.
 */
export function useToolSearch(
  query: string,
  isIncluded?: (tool: Tool) => boolean,
  { pageSize = PAGE_SIZE, isEnabled = true } = {},
): ToolSearchResult {
  const canSearch = useIndexBuild(ToolSearchIndex, isEnabled) && isEnabled;
  const [page, setPage] = useState({ query, isIncluded, limit: pageSize });
  const limit = page.query === query && page.isIncluded === isIncluded ? page.limit : pageSize;
  const { tools, hasNextPage } = useRecordSelector(
    useCallback(
      (view) => {
        // The units of a pool share a row, so they must not fill the page.
        const toolLimit = limit + sumBy(view.listRecords('pools'), (pool) => pool.toolIds.length);
        const search = { query, isIncluded, limit: toolLimit + 1 };
        const matches = canSearch ? view.getIndex(ToolSearchIndex).searchTools(search) : [];
        return { tools: matches.slice(0, toolLimit), hasNextPage: matches.length > toolLimit };
      },
      [canSearch, query, isIncluded, limit],
    ),
  );

  function loadNextPage(): void {
    if (hasNextPage) setPage({ query, isIncluded, limit: limit * 2 });
  }

  return { tools, isIndexing: isEnabled && !canSearch, hasNextPage, loadNextPage };
}
