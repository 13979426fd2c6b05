import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CollectionName, RecordTypes } from '@/domain/records/types';
import { hasExpired } from '@/domain/registry/retention';
import type { HistoryCollection } from '@/services/backend/fetchHistory';

import { useCurrentUser, useRecord, useRecordSelector, useRecordView } from './data/useRecords';
import { useServices } from './useServices';

export interface Restoration {
  isFetching: boolean;
  hasFailed: boolean;
  retryFetch(): void;
}

/**
 * Returns a record that may have left the replica. It is then read from the server and restored to the view,
 * together with the newest `children.pageSize` records of `children.collection` that belong to it. Without `id`, nothing is read.
 */
export function useRestoredRecord<C extends CollectionName>(
  collection: C,
  id: string | undefined,
  children?: { collection: HistoryCollection; pageSize: number },
): [RecordTypes[C] | undefined, Restoration] {
  const { backend } = useServices();
  const view = useRecordView();
  const user = useCurrentUser();
  const record = useRecord(collection, id);
  // A change brings an expired record back to the replica, but not its children.
  const isExpired = useRecordSelector(
    ({ sequence }) => !record || hasExpired(user, collection, record, sequence.committedAt),
  );
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['record', user.companyId, user.id, collection, id, children],
    queryFn:
      id === undefined
        ? skipToken
        : () =>
            Promise.all([
              backend.fetchRecord(user.companyId, collection, id),
              children ? backend.fetchHistory(user, { ...children, parentId: id, olderThan: null }) : [],
            ]),
    enabled: isExpired,
    retry: false,
    gcTime: 0,
  });
  const [fetchedRecord, childRecords] = data ?? [];
  const childCollection = children?.collection;
  useEffect(() => {
    if (childCollection && childRecords) view.restoreRecords(childCollection, childRecords);
    if (fetchedRecord && !record) view.restoreRecords(collection, [fetchedRecord]);
  }, [childCollection, childRecords, collection, fetchedRecord, record, view]);
  return [
    record ?? fetchedRecord ?? undefined,
    { isFetching, hasFailed: isExpired && isError && !isFetching, retryFetch: () => void refetch() },
  ];
}
