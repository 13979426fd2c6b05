import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { CardList } from '@/components/layout/CardList';
import { groupUnits } from '@/domain/pools/unitGroups';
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
  return (
    <CardList
      ref={listRef}
      isDense={isDense}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState ?? <NoMatchesState />}
    />
  );
}

/** The results of a tool search, one row for each tool, and for the units of a pool that are together. */
export function ToolSearchList({
  renderTool,
  ...listProps
}: ToolSearchListProps & { renderTool(tool: Tool, rowTools: Tool[]): ReactElement }) {
  // The query is not deferred: FlashList mutates its layout while rendering, so a render must not be abandoned.
  const { tools, isIndexing, loadNextPage } = useToolSearch(listProps.query, listProps.isIncluded);
  const rows = useMemo(() => groupUnits(tools), [tools]);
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
