import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordSource } from '@/domain/records/RecordStore';
import { useRecordView } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

import type { Column } from './columns';

/** A column may read records of `view`. The search of a table follows changes of their names only. */
export type ColumnFactory<Row> = (t: TFunction, view: RecordSource) => Column<Row>[];

export function useColumns<Row>(createColumns: ColumnFactory<Row>): Column<Row>[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const { hasAllRecords } = useSyncStatus();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Records that load behind the screens can add columns.
  return useMemo(() => createColumns(t, view), [createColumns, t, view, hasAllRecords]);
}

export function getUserName(view: RecordSource, userId: string | null): string {
  return view.getRecord('users', userId)?.displayName ?? '';
}
