import type { PropsWithChildren } from 'react';
import { Link } from 'react-router';

import { getRecordPagePath } from '@/console/src/shell/recordPagePaths';
import type { CollectionName } from '@/domain/records/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

export interface RecordLinkTarget {
  collection: CollectionName;
  id: string | null | undefined;
}

/** Links `children` to a record's page. They stay plain text if the record has none. */
export function RecordLink({
  collection,
  id,
  className = 'record-link',
  children,
}: PropsWithChildren<RecordLinkTarget & { className?: string }>) {
  const path = useRecordSelector((view) => (id ? getRecordPagePath(view, { collection, id }) : null));
  if (!path || !children) return children;
  return (
    <Link to={path} className={className}>
      {children}
    </Link>
  );
}
