import { compact } from 'es-toolkit';
import { Archive, Merge, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import type { OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { canArchiveRecords } from '@/domain/archive/operations';
import type { ArchivableCollection } from '@/domain/archive/types';
import { listJobProjects } from '@/domain/places/jobProjects';
import type { RecordReader } from '@/domain/records/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';

import { MergeDialog } from './MergeDialog';
import { RemovalDialog, type RemovalSubject } from './RemovalDialog';
import { getRemovalKind } from './removalPlan';

/** A job's only project stands for the job. */
function toSubject(reader: RecordReader, collection: ArchivableCollection, ids: string[]): RemovalSubject {
  const placeId =
    collection === 'projects' && ids.length === 1 && reader.getRecord('projects', ids[0])?.jobsitePlaceId;
  return placeId && listJobProjects(reader, placeId).length === 1
    ? { collection: 'places', ids: [placeId] }
    : { collection, ids };
}

/** Returns a function that lists the user's clean-up actions for one record or a selection: merge, archive, delete, close. */
export function useRemovalActions(openDialog: OpenDialog) {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const { isComplete } = useHistoryLoad();
  const [canRemove, canMerge] = [useCanSubmit('removeRecords'), useCanSubmit('mergeTools')];

  return (collection: ArchivableCollection, recordIds: string[]): RowAction[] => {
    const subject = toSubject(
      view,
      collection,
      recordIds.filter((id) => view.getRecord(collection, id)),
    );
    const [id, otherId] = subject.ids;
    if (!id) return [];
    const loadedKind = otherId ? 'mixed' : getRemovalKind(view, subject.collection, id, Date.now());
    // History that has not loaded can still show that the record was used.
    const kind = loadedKind === 'delete' && !isComplete ? 'mixed' : loadedKind;
    return compact([
      collection === 'tools' &&
        canMerge &&
        subject.ids.length <= 2 && {
          label: t(otherId ? 'operations.mergeTools' : 'console.merge.action'),
          icon: Merge,
          onSelect: () => openDialog((props) => <MergeDialog toolId={id} otherToolId={otherId} {...props} />),
        },
      // The warehouse cannot close a job, but brings back what is still out in the same dialog.
      canRemove &&
        (kind === 'closeJob' || canArchiveRecords(user, collection)) && {
          label: t(`console.removal.actions.${kind}`),
          icon: kind === 'delete' ? Trash2 : Archive,
          isDestructive: true,
          onSelect: () => openDialog((props) => <RemovalDialog {...subject} {...props} />),
        },
    ]);
  };
}
