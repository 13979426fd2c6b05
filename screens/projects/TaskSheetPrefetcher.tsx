import { uniq } from 'es-toolkit';

import { PhotoPrefetcher } from '@/components/cards/PhotoPrefetcher';
import { getSheetImage } from '@/domain/projects/projects';
import { listAssignedOpenTasks } from '@/domain/projects/taskRules';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

/** Keeps the sheets of the user's unfinished tasks on the phone. */
export function TaskSheetPrefetcher() {
  const user = useCurrentUser();
  const sources = useRecordSelector((view) =>
    uniq(listAssignedOpenTasks(view, user.id).map((task) => task.sheetId))
      .flatMap((sheetId) => view.getRecord('planSheets', sheetId) ?? [])
      .flatMap((sheet) => getSheetImage(sheet) ?? []),
  );
  return <PhotoPrefetcher sources={sources} />;
}
