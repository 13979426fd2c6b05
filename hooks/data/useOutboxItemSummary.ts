import { compact } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFieldName, formatFieldValue } from '@/lib/formatFields';
import { formatOperationName } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import type { OutboxItem } from '@/sync/outbox/outboxItem';
import { summarizeItem } from '@/sync/outbox/summarizeItem';

import { useRecordSelector } from './useRecords';

/** Returns the texts of the row for `item` in the Sync list, and the records that the row can open. */
export function useOutboxItemSummary(item: OutboxItem) {
  const { t } = useTranslation();
  const { subjectTitles, amount, receiverName, editedFields, linkKeys } = useRecordSelector(
    useCallback((view) => summarizeItem(view, item), [item]),
  );
  const names = subjectTitles.join(', ');
  const hiddenCount = item.subjectCount - subjectTitles.length;
  const detailLines = compact([
    hiddenCount > 0 ? t('sync.moreSubjects', { names, total: hiddenCount }) : names,
    compact([amount, receiverName && t('toolSummary.inTransitTo', { name: receiverName })]).join(' · '),
    ...editedFields.map(
      ({ field, text }) => `${formatFieldName(t, field)}: ${formatFieldValue(t, field, text)}`,
    ),
  ]);
  const time = item.occurredAt > 0 ? formatDateTime(t, item.occurredAt) : undefined;
  return { title: formatOperationName(t, item.op), time, detailLines, linkKeys };
}
