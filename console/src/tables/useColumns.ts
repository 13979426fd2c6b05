import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordSource } from '@/domain/records/RecordStore';
import { useRecordView } from '@/hooks/data/useRecords';

import type { Column } from './columns';

/** A column may look up names in `view`. Any other value belongs in the row, or its changes are not shown. */
export type ColumnFactory<Row> = (t: TFunction, view: RecordSource) => Column<Row>[];

export function useColumns<Row>(createColumns: ColumnFactory<Row>): Column<Row>[] {
  const { t } = useTranslation();
  const view = useRecordView();
  return useMemo(() => createColumns(t, view), [createColumns, t, view]);
}

export function getUserName(view: RecordSource, userId: string | null): string {
  return view.getRecord('users', userId)?.displayName ?? '';
}
