import { useHistoryLoad, type LoadStatus } from './data/useHistoryLoad';
import { useRestoredRecord } from './useRestoredRecord';

/**
 * Returns `complete` once the view has the purchase of `toolId`, or it is known that there is none. Until history has
 * loaded it also reads that record from the server, so that a form does not wait for the whole backfill.
 */
export function usePurchaseLoad(toolId: string | undefined): LoadStatus {
  const { status } = useHistoryLoad();
  const awaitedId = status === 'complete' ? undefined : toolId;
  const [purchase, { isFetching, hasFailed }] = useRestoredRecord('toolPurchases', awaitedId);
  const isKnownAbsent = status === 'fetching' && !isFetching && !hasFailed;
  return !awaitedId || purchase || isKnownAbsent ? 'complete' : status;
}
