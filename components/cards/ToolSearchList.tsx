import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { CardList } from '@/components/layout/CardList';
import { groupUnits } from '@/domain/pools/unitGroups';
import { sortTools } from '@/domain/search/toolOrder';
import type { Tool } from '@/domain/tools/types';
import { useToolSearch } from '@/hooks/data/useToolSearch';

export interface ToolSearchListProps {
  query: string;
  /** Must keep its identity between renders. */
  isIncluded?(tool: Tool): boolean;
  /** The rows are dense `ListCard` elements. */
  isDense?: boolean;
  header?: ReactElement;
  /** Replaces "No matches". */
  emptyState?: ReactElement;
}

interface ToolRowsProps<Row> extends ToolSearchListProps {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  onEndReached(): void;
}

/** Virtualised rows. A new query or filter starts at the top. */
export function ToolRows<Row extends { id: string }>({
  query,
  isIncluded,
  isDense,
  header,
  emptyState,
  rows,
  renderRow,
  onEndReached,
}: ToolRowsProps<Row>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query, isIncluded]);
  const renderItem = useCallback(({ item }: { item: Row }) => renderRow(item), [renderRow]);
  return (
    <CardList
      ref={listRef}
      isDense={isDense}
      data={rows}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState ?? <NoMatchesState />}
    />
  );
}

interface SearchResultProps extends ToolSearchListProps {
  /** Every tool that `isIncluded` can accept, if they are few. Listing them then needs no search index. */
  candidateTools?: readonly Tool[] | null;
  renderTool(tool: Tool, rowTools: Tool[]): ReactElement;
}

/** The results of a tool search, one row for each tool, and for the units of a pool that are together. */
export function ToolSearchList({ candidateTools, renderTool, ...listProps }: SearchResultProps) {
  const { query, isIncluded } = listProps;
  const listedTools = query.trim() ? null : candidateTools;
  // The query is not deferred: FlashList mutates its layout while rendering, so a render must not be abandoned.
  const { tools, isIndexing, loadNextPage } = useToolSearch(query, isIncluded, { isEnabled: !listedTools });
  const rows = useMemo(
    () => groupUnits(listedTools ? sortTools(listedTools.filter(isIncluded ?? Boolean)) : tools),
    [isIncluded, listedTools, tools],
  );
  if (isIndexing) return <LoadingState />;
  return (
    <ToolRows
      {...listProps}
      rows={rows}
      renderRow={(row) => renderTool(row.tool, row.tools)}
      onEndReached={loadNextPage}
    />
  );
}
