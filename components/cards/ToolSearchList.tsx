import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { NoMatchesState } from '@/components/feedback/NoMatchesState';
import { CardList } from '@/components/layout/CardList';
import type { Tool } from '@/domain/tools/types';
import { useToolSearch } from '@/hooks/data/useToolSearch';

import { ToolListCard } from './ToolListCard';

interface ToolSearchListProps {
  query: string;
  /** Must keep its identity between renders. */
  isIncluded?(tool: Tool): boolean;
  /** Defaults to a card that opens the Tool card. */
  renderTool?(tool: Tool): ReactElement;
  header?: ReactElement;
  /** Replaces "No matches". */
  emptyState?: ReactElement;
}

/** The virtualised results of a tool search. A new query or filter starts at the top. */
export function ToolSearchList({ query, isIncluded, renderTool, header, emptyState }: ToolSearchListProps) {
  const listRef = useRef<FlashListRef<Tool>>(null);
  // The query is not deferred: FlashList mutates its layout while rendering, so a render must not be abandoned.
  const { tools, isIndexing, loadNextPage } = useToolSearch(query, isIncluded);

  useEffect(() => listRef.current?.scrollToTop(), [query, isIncluded]);

  if (isIndexing) return <LoadingState />;
  return (
    <CardList
      ref={listRef}
      data={tools}
      renderItem={({ item }) => renderTool?.(item) ?? <ToolListCard tool={item} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState ?? <NoMatchesState />}
    />
  );
}
