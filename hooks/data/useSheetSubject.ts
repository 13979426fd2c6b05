import { useState } from 'react';

import type { RecordView } from '@/sync/view/OptimisticView';

import { useRecordSelector } from './useRecords';

/**
 * The state of a sheet that asks about records, which anyone can change while it is open. The subject is null while
 * the sheet is closed, and becomes null as soon as the pure `isCurrent` no longer holds for it.
 */
export function useSheetSubject<Subject>(isCurrent: (subject: Subject, view: RecordView) => boolean) {
  const [subject, setSubject] = useState<Subject | null>(null);
  const isOutdated = useRecordSelector((view) => subject !== null && !isCurrent(subject, view));
  if (isOutdated) setSubject(null);
  return [isOutdated ? null : subject, setSubject] as const;
}
