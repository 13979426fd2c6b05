import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/cards/StatusPill';
import type { RecordKey } from '@/domain/records/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** Marks a record that has changes which the server has not confirmed. */
export function UnsyncedMark({ collection, id }: RecordKey) {
  const { t } = useTranslation();
  const isUnsynced = useRecordSelector((view) => view.hasUnsyncedChanges(collection, id));
  return isUnsynced ? <StatusPill tone="neutral" icon={CloudUpload} label={t('sync.unsyncedMark')} /> : null;
}
