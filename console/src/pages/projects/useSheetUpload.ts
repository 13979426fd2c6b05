import { useState } from 'react';

import type { SaveOptions } from '@/console/src/forms/FormDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { getCurrentPhotoId } from '@/domain/photos/photoEdits';
import type { OperationPayload } from '@/domain/registry/operations';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';

type EncodedSheetImage = Omit<OperationPayload<'createPlanSheet'>['image'], 'photoId'> & {
  bytes: Uint8Array;
};

/** Returns a function that queues an image as a revision of the sheet with `sheetId`, or else as a new sheet. */
export function useSheetUpload(projectId: string) {
  const { createUuid } = useServices();
  const view = useRecordView();
  const [seenSheets] = useState(() => view.queryRecords('planSheets', 'projectId', projectId));
  const [createPlanSheet] = useOperation('createPlanSheet');
  const [updatePlanSheet] = useOperation('updatePlanSheet');

  return function uploadSheet(
    { sheetId, title }: { sheetId: string | null; title: string },
    { bytes, ...revision }: EncodedSheetImage,
    options: Partial<SaveOptions>,
  ) {
    const image = { ...revision, photoId: createUuid() };
    const uploadOptions = { ...options, photos: [{ photoId: image.photoId, bytes }] };
    if (!sheetId) return createPlanSheet({ projectId, title, image }, uploadOptions);
    const seenSheet = seenSheets.find(({ id }) => id === sheetId);
    return updatePlanSheet(
      { sheetId, image, seenPhotoId: seenSheet && getCurrentPhotoId(seenSheet) },
      uploadOptions,
    );
  };
}
