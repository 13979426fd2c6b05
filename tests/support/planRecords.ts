import { getCurrentPhotoId } from '@/domain/photos/photoEdits';
import { toPhotoSource } from '@/domain/photos/photos';

import { addPlanSheet } from './fieldRecords';

/** Completes the upload of a sheet's pending image, and returns the sheet. */
export function attachSheetImage(company, sheetId) {
  const [{ photoId }] = company.getRecord('planSheets', sheetId).pendingPhotos;
  const url = `media:/planSheets/${sheetId}/${photoId}`;
  company.runOperation('manager', 'attachPhoto', {
    collection: 'planSheets',
    recordId: sheetId,
    photoId,
    url,
  });
  return company.getRecord('planSheets', sheetId);
}

/** Adds a sheet whose first image was superseded by the image `second`. */
export function addRevisedSheet(company) {
  const { id: sheetId } = attachSheetImage(company, addPlanSheet(company).id);
  company.runOperation('manager', 'updatePlanSheet', {
    sheetId,
    image: { photoId: 'second', width: 800, height: 400 },
  });
  return attachSheetImage(company, sheetId);
}

/** Returns the payload that makes the latest earlier revision of `sheet` current. */
export function createRestorePayload(sheet) {
  const { photoId } = toPhotoSource(sheet.earlierRevisions.at(-1).imageUrl);
  return { sheetId: sheet.id, photoId, seenPhotoId: getCurrentPhotoId(sheet) };
}
